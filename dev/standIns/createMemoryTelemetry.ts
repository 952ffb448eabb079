import type { Telemetry } from '../../src/services/Telemetry';

/** Records events in memory and sends nothing. A debugger shows them as `telemetryEvents`. */
export function createMemoryTelemetry(): Telemetry {
  const events: object[] = [];
  let isOptedOut = false;
  Object.assign(globalThis, { telemetryEvents: events });

  function clearQueue() {
    events.length = 0;
    return Promise.resolve();
  }

  return {
    track(name: string, props?: object) {
      if (!isOptedOut) events.push({ name, ...props });
    },
    recordError: (error) => console.warn(error),
    setEnabled(isEnabled) {
      isOptedOut = !isEnabled;
      if (isOptedOut) void clearQueue();
    },
    clearQueue,
  };
}
