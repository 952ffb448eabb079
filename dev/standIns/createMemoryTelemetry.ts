import type { Telemetry } from '../../src/services/Telemetry';

export function createMemoryTelemetry(): Telemetry {
  return { track: () => undefined, recordError: (error) => console.warn(error) };
}
