import { createQueuedTelemetry } from '../src/infrastructure/telemetry/createQueuedTelemetry';
import { createMemoryStorage } from './fakes/createMemoryStorage';

/** The real telemetry on memory storage. It is offline, and so sends nothing, until `goOnline`. */
export function createTestTelemetry({ storage = createMemoryStorage(), ...overrides } = {}) {
  let isOnline = false;
  let onlineListener;
  const telemetry = createQueuedTelemetry({
    endpointUrl: 'unused:',
    storage,
    client: { appVersion: '1.0.0', platform: 'android' },
    connectivity: {
      isOnline: async () => isOnline,
      addOnlineListener: (listener) => (onlineListener = listener),
    },
    ...overrides,
  });

  return {
    ...telemetry,
    storage,
    goOnline() {
      isOnline = true;
      onlineListener();
    },
    async listQueuedEvents() {
      await telemetry.waitForWrites();
      return JSON.parse(await storage.getItem('telemetryQueue')) ?? [];
    },
  };
}
