import '../../../test/setup/mockNotificationModules';
import { DEFAULT_ACTION_IDENTIFIER } from 'expo-notifications';
import { buildAttendanceDay } from '../../../test/builders';
import { createTestLocalization } from '../../../test/createTestLocalization';
import { createTestServices } from '../../../test/createTestServices';
import {
  fireReminder,
  notifyListeners,
  pressAction,
  notificationSystem,
  waitForHandler,
} from '../../../test/fakes/fakeNotificationSystem';
import { listStoredRecords } from '../../../test/queries/listStoredRecords';
import { buildReminderContent } from '../../i18n/buildReminderContent';
import { createDeviceReminderScheduler } from './createDeviceReminderScheduler';
import { registerReminderActions } from './registerReminderActions';

const DUE_TIME = '2027-01-31T23:59';

async function startEntryPoint({ attendance = [], flags } = {}) {
  const reminderScheduler = createDeviceReminderScheduler();
  const services = await createTestServices({
    today: '2027-01-31',
    records: { attendance },
    flags,
    reminderScheduler,
  });
  await reminderScheduler.schedule(
    { enabled: true, time: '23:59', weekdays: [0, 1, 2, 3, 4, 5, 6] },
    buildReminderContent(createTestLocalization().t),
  );
  registerReminderActions(services);
  return services;
}

async function relaunchWithResponse(services, response) {
  notificationSystem.responseListeners = [];
  notificationSystem.lastResponse = response;
  registerReminderActions(services);
  await waitForHandler();
}

test.each(['present', 'absent', 'half'])('writes %s with source notification', async (status) => {
  const services = await startEntryPoint();

  await pressAction(fireReminder(DUE_TIME), status);

  expect(await listStoredRecords(services, 'attendance')).toMatchObject([
    { status, source: 'notification' },
  ]);
});

test('marks 31 January for a reminder fired at 23:59 and answered at 00:05', async () => {
  const services = await startEntryPoint();
  const notification = fireReminder('2027-01-31T23:59');
  services.clock.now = new Date('2027-02-01T00:05');

  await pressAction(notification, 'present');

  expect(await listStoredRecords(services, 'attendance')).toMatchObject([{ date: '2027-01-31' }]);
});

test('marks the scheduled day when delivery is delayed past midnight', async () => {
  const services = await startEntryPoint();

  await pressAction(fireReminder('2027-01-31T23:59', 20 * 60_000), 'present');

  expect(await listStoredRecords(services, 'attendance')).toMatchObject([{ date: '2027-01-31' }]);
});

test('overwrites the status and keeps the overtime and note', async () => {
  const day = { date: '2027-01-31', otHours: 2.5, note: 'Stocktaking' };
  const services = await startEntryPoint({
    attendance: [buildAttendanceDay({ ...day, status: 'leave', leaveType: 'unpaid' })],
  });

  await pressAction(fireReminder(DUE_TIME), 'half');

  expect(await listStoredRecords(services, 'attendance')).toMatchObject([
    { ...day, status: 'half', leaveType: null },
  ]);
});

test('writes once when one response is delivered three times', async () => {
  const services = await startEntryPoint();
  const notification = fireReminder(DUE_TIME);
  const response = { actionIdentifier: 'half', notification };

  await Promise.all([pressAction(notification, 'half'), notifyListeners(response)]);
  await relaunchWithResponse(services, response);

  expect(services.telemetry.events).toEqual([{ name: 'reminder_answered' }]);
});

test('keeps a manual edit when the response is replayed at the next launch', async () => {
  const services = await startEntryPoint();
  const notification = fireReminder(DUE_TIME);
  await pressAction(notification, 'half');
  const editedDay = buildAttendanceDay({ date: '2027-01-31', status: 'absent' });
  await services.repository.write((tables) => tables.attendance.upsert([editedDay]));

  await relaunchWithResponse(services, { actionIdentifier: 'half', notification });

  expect(await listStoredRecords(services, 'attendance')).toEqual([editedDay]);
});

test('writes a response that arrived before the listener was added', async () => {
  const services = await startEntryPoint();
  const notification = fireReminder(DUE_TIME);

  await relaunchWithResponse(services, { actionIdentifier: 'absent', notification });

  expect(await listStoredRecords(services, 'attendance')).toMatchObject([{ status: 'absent' }]);
});

test('clears the last response after reading it', async () => {
  await startEntryPoint();

  await notifyListeners({ actionIdentifier: 'absent', notification: fireReminder(DUE_TIME) });

  expect(notificationSystem.lastResponse).toBeNull();
});

test('writes the same action again a week later', async () => {
  const services = await startEntryPoint();
  await pressAction(fireReminder('2027-01-24T23:59'), 'present');

  await pressAction(fireReminder('2027-01-31T23:59'), 'present');

  expect(await listStoredRecords(services, 'attendance')).toMatchObject([
    { date: '2027-01-24' },
    { date: '2027-01-31' },
  ]);
});

test('keeps the later of two buttons pressed on one notification', async () => {
  const services = await startEntryPoint();
  const notification = fireReminder(DUE_TIME);

  await Promise.all([pressAction(notification, 'absent'), pressAction(notification, 'present')]);

  expect(await listStoredRecords(services, 'attendance')).toMatchObject([{ status: 'present' }]);
});

test('marks nothing for a tap on the body', async () => {
  const services = await startEntryPoint();
  const notification = fireReminder(DUE_TIME);

  await notifyListeners({ actionIdentifier: DEFAULT_ACTION_IDENTIFIER, notification });

  expect(await listStoredRecords(services, 'attendance')).toEqual([]);
});

test.each([
  { order: 'before', resetTime: '2027-02-01T00:01', expectedCount: 0 },
  { order: 'after', resetTime: '2027-01-31T23:58', expectedCount: 1 },
])(
  'writes $expectedCount rows for a notification delivered $order dataResetAt',
  async ({ resetTime, expectedCount }) => {
    const flags = { dataResetAt: new Date(resetTime).toISOString() };
    const services = await startEntryPoint({ flags });

    await pressAction(fireReminder(DUE_TIME), 'present');

    expect(await listStoredRecords(services, 'attendance')).toHaveLength(expectedCount);
  },
);

test('dismisses the notification only after the write', async () => {
  const services = await startEntryPoint();
  let releaseDatabase;
  void services.repository.read(() => new Promise((resolve) => (releaseDatabase = resolve)));

  void pressAction(fireReminder(DUE_TIME), 'present');
  await waitForHandler();
  const countBeforeWrite = notificationSystem.presentedNotifications.size;
  releaseDatabase();
  await waitForHandler();

  expect([countBeforeWrite, notificationSystem.presentedNotifications.size]).toEqual([1, 0]);
});

test('keeps the notification when the write fails', async () => {
  const services = await startEntryPoint();
  services.database.failStatement(1);

  await pressAction(fireReminder(DUE_TIME), 'present');

  expect(notificationSystem.presentedNotifications.size).toBe(1);
});

test.each([1, 2, 3, 4, 5])('accepts the same answer after statement %i failed', async (number) => {
  const services = await startEntryPoint();
  const notification = fireReminder(DUE_TIME);
  services.database.failStatement(number);
  await pressAction(notification, 'present');

  await pressAction(notification, 'present');

  expect(services.telemetry.errors).toHaveLength(1);
  expect(await listStoredRecords(services, 'attendance')).toMatchObject([{ status: 'present' }]);
});

test('shows a reminder that fires while the app is open', async () => {
  await startEntryPoint();

  const behavior = await notificationSystem.foregroundHandler.handleNotification(
    fireReminder(DUE_TIME),
  );

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});
