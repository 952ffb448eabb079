import '../setup/mockNotificationModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDeviceServices } from '../../src/infrastructure/createDeviceServices';
import { createTestServices } from '../createTestServices';
import { pressAction } from '../fakes/fakeNotificationSystem';
import { listStoredRecords } from '../queries/listStoredRecords';

jest.mock('../../src/infrastructure/createDeviceServices', () => ({
  createDeviceServices: jest.fn(),
}));
jest.mock('../../src/App', () => ({}));
jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: false }),
  addNetworkStateListener: jest.fn(),
}));

describe('an answer that reaches the entry module before the app mounts', () => {
  let services;

  // The entry module registers its handlers only when it first loads.
  beforeAll(async () => {
    services = await createTestServices({ records: {} });
    createDeviceServices.mockImplementation((telemetry) => Object.assign(services, { telemetry }));
    process.env.EXPO_PUBLIC_TELEMETRY_URL = 'unused:';
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    const request = { identifier: 'attendance-reminder-3' };

    jest.requireActual('../../index');
    await pressAction({ date: services.clock.now.getTime(), request }, 'half');
    await services.telemetry.waitForWrites();
  });

  test('is written', async () => {
    expect(await listStoredRecords(services, 'attendance')).toMatchObject([
      { date: '2026-09-30', status: 'half' },
    ]);
  });

  test('is queued for telemetry', async () => {
    expect(await AsyncStorage.getItem('telemetryQueue')).toBe('[{"name":"reminder_answered"}]');
  });
});
