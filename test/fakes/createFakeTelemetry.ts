/** Records every call, whatever the user's choice. `clearQueue` empties `events` and `errors`. */
export function createFakeTelemetry() {
  const telemetry = {
    events: [],
    errors: [],
    isEnabled: null,
    track: (name, props) => telemetry.events.push({ name, ...props }),
    recordError: (error) => telemetry.errors.push(error),
    setEnabled(isEnabled) {
      telemetry.isEnabled = isEnabled;
    },
    async clearQueue() {
      telemetry.events.length = 0;
      telemetry.errors.length = 0;
    },
  };
  return telemetry;
}
