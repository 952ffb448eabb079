export function createFakeTelemetry() {
  const events = [];
  const errors = [];
  return {
    events,
    errors,
    track: (name) => events.push({ name }),
    recordError: (error) => errors.push(error),
  };
}
