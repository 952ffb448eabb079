import { createTestTelemetry } from '../../../test/createTestTelemetry';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

function createEnabledTelemetry(overrides) {
  const telemetry = createTestTelemetry(overrides);
  telemetry.setEnabled(true);
  return telemetry;
}

function silenceWarnings() {
  return jest.spyOn(console, 'warn').mockImplementation(() => {});
}

test('queues nothing before the choice is known', async () => {
  const telemetry = createTestTelemetry();

  telemetry.track('expense_saved');
  telemetry.recordError(new Error('Failed'));

  expect(await telemetry.listQueuedEvents()).toEqual([]);
});

test('schedules no upload of stored events before the choice is known', async () => {
  const telemetry = createTestTelemetry();
  await telemetry.storage.setItem('telemetryQueue', '[{"name":"expense_saved"}]');

  telemetry.goOnline();

  expect(jest.getTimerCount()).toBe(0);
});

test.each([undefined, ''])('queues and sends nothing with endpointUrl %p', async (endpointUrl) => {
  const telemetry = createEnabledTelemetry({ endpointUrl });

  telemetry.track('expense_saved');

  expect(await telemetry.listQueuedEvents()).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

test('keeps no event from before or after an opt-out', async () => {
  const telemetry = createEnabledTelemetry();
  telemetry.track('expense_saved');

  telemetry.setEnabled(false);
  telemetry.track('expense_deleted');

  expect(await telemetry.listQueuedEvents()).toEqual([]);
});

test('queues again after an opt-in', async () => {
  const telemetry = createEnabledTelemetry();
  telemetry.setEnabled(false);

  telemetry.setEnabled(true);
  telemetry.track('expense_deleted');

  expect(await telemetry.listQueuedEvents()).toEqual([{ name: 'expense_deleted' }]);
});

test('keeps the newest 200 events', async () => {
  const telemetry = createEnabledTelemetry();
  telemetry.track('setup_completed');

  for (let index = 0; index < 200; index += 1) telemetry.track('expense_saved');

  expect(await telemetry.listQueuedEvents()).toEqual(Array(200).fill({ name: 'expense_saved' }));
});

test('removes properties that bypassed the type check', async () => {
  const telemetry = createEnabledTelemetry();

  telemetry.track('screen_viewed', { screen: 'Home', note: 'Rent' });

  expect(await telemetry.listQueuedEvents()).toEqual([{ name: 'screen_viewed', screen: 'Home' }]);
});

test('drops a name that bypassed the type check', async () => {
  silenceWarnings();
  const telemetry = createEnabledTelemetry();

  telemetry.track('Rent');

  expect(await telemetry.listQueuedEvents()).toEqual([]);
});

test.each(['{"truncated', '{}', '[{"name":"Rent"}]'])(
  'replaces the stored queue %s',
  async (json) => {
    silenceWarnings();
    const telemetry = createEnabledTelemetry();
    await telemetry.storage.setItem('telemetryQueue', json);

    telemetry.track('expense_saved');

    expect(await telemetry.listQueuedEvents()).toEqual([{ name: 'expense_saved' }]);
  },
);

test('stores an event with the next one after a storage failure', async () => {
  silenceWarnings();
  const telemetry = createEnabledTelemetry();
  jest.spyOn(telemetry.storage, 'setItem').mockRejectedValueOnce(new Error('Storage is full'));

  telemetry.track('expense_saved');
  telemetry.track('expense_deleted');

  expect(await telemetry.listQueuedEvents()).toEqual([
    { name: 'expense_saved' },
    { name: 'expense_deleted' },
  ]);
});
