import type { Telemetry } from '../../services/Telemetry';

export function createDeviceTelemetry(): Telemetry {
  return {
    track: () => undefined,
    recordError: () => undefined,
    setEnabled: () => Promise.resolve(),
    clearQueue: () => Promise.resolve(),
  };
}
