import '../../../test/setup/mockNotificationModules';
import { AndroidImportance } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createTestLocalization } from '../../../test/createTestLocalization';
import { fireReminder, notificationSystem } from '../../../test/fakes/fakeNotificationSystem';
import { buildReminderContent } from '../../i18n/buildReminderContent';
import { createDeviceReminderScheduler } from './createDeviceReminderScheduler';

const CONTENT = buildReminderContent(createTestLocalization().t);
const REMINDER = { enabled: true, time: '08:05', weekdays: [0, 6] };

function listTriggers() {
  return [...notificationSystem.scheduledRequests.values()].map(({ trigger }) => trigger);
}

function listActions(notification) {
  return notificationSystem.categories.get(notification.request.content.categoryIdentifier);
}

afterEach(() => jest.restoreAllMocks());

test('schedules one weekly request per weekday, numbered from 1', async () => {
  await createDeviceReminderScheduler().schedule(REMINDER, CONTENT);

  expect(listTriggers()).toEqual([
    { type: 'weekly', channelId: 'reminders', weekday: 1, hour: 8, minute: 5 },
    { type: 'weekly', channelId: 'reminders', weekday: 7, hour: 8, minute: 5 },
  ]);
});

test('adds no request when the same reminder is scheduled again', async () => {
  await createDeviceReminderScheduler().schedule(REMINDER, CONTENT);

  await createDeviceReminderScheduler().schedule(REMINDER, CONTENT);

  expect(listTriggers()).toHaveLength(2);
});

test('keeps only the later of two overlapping schedules', async () => {
  const scheduler = createDeviceReminderScheduler();

  await Promise.all([
    scheduler.schedule(REMINDER, CONTENT),
    scheduler.schedule({ enabled: true, time: '19:00', weekdays: [6] }, CONTENT),
  ]);

  expect(listTriggers()).toMatchObject([{ weekday: 7, hour: 19, minute: 0 }]);
});

test('leaves no request when cancelAll overlaps a schedule', async () => {
  const scheduler = createDeviceReminderScheduler();

  await Promise.all([scheduler.schedule(REMINDER, CONTENT), scheduler.cancelAll()]);

  expect(listTriggers()).toEqual([]);
});

test('dismisses a presented reminder in cancelAll', async () => {
  const scheduler = createDeviceReminderScheduler();
  await scheduler.schedule(REMINDER, CONTENT);
  fireReminder('2027-01-31T08:05');

  await scheduler.cancelAll();

  expect(notificationSystem.presentedNotifications.size).toBe(0);
});

test('has three buttons, which open the app only on iOS', async () => {
  await createDeviceReminderScheduler().schedule(REMINDER, CONTENT);

  const options = { opensAppToForeground: Platform.select({ ios: true, android: false }) };
  expect(listActions(fireReminder('2027-01-31T08:05'))).toEqual([
    { identifier: 'present', buttonTitle: 'Present', options },
    { identifier: 'absent', buttonTitle: 'Absent', options },
    { identifier: 'half', buttonTitle: 'Half Day', options },
  ]);
});

test('replaces the stored title and button labels', async () => {
  const scheduler = createDeviceReminderScheduler();
  await scheduler.schedule(REMINDER, CONTENT);
  const actionLabels = { present: 'Presente', absent: 'Ausente', half: 'Medio día' };

  await scheduler.schedule(REMINDER, { ...CONTENT, title: '¿Trabajaste hoy?', actionLabels });

  const notification = fireReminder('2027-01-31T08:05');
  expect(notification.request.content.title).toBe('¿Trabajaste hoy?');
  expect(listActions(notification)[2].buttonTitle).toBe('Medio día');
});

test.each([
  { status: 'granted', granted: true, expected: true },
  { status: 'undetermined', granted: false, expected: false },
  { status: 'denied', granted: true, expected: false },
])(
  'hasPermission is $expected for status $status and granted $granted',
  async ({ expected, ...permissions }) => {
    notificationSystem.permissions = permissions;

    expect(await createDeviceReminderScheduler().hasPermission()).toBe(expected);
  },
);

if (Platform.OS === 'android') {
  test('creates the channel before prompting', async () => {
    await createDeviceReminderScheduler().requestPermission(CONTENT);

    expect(notificationSystem.channelCountAtPrompt).toBe(1);
  });

  test('has no permission when the user has blocked the channel', async () => {
    notificationSystem.channels.set('reminders', { importance: AndroidImportance.NONE });

    expect(await createDeviceReminderScheduler().hasPermission()).toBe(false);
  });

  test('opens the exact alarm setting on Android 12', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);

    await createDeviceReminderScheduler().openExactAlarmSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  test('has no exact alarm setting on Android 11', () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);

    expect(createDeviceReminderScheduler().openExactAlarmSettings).toBeNull();
  });
} else {
  test('has no exact alarm setting on iOS', () => {
    expect(createDeviceReminderScheduler().openExactAlarmSettings).toBeNull();
  });
}

describe('rescheduling on a Saturday after 08:05', () => {
  afterEach(() => jest.useRealTimers());

  async function isSaturdayRequestReplaced(now, reminder) {
    jest.useFakeTimers({ now: new Date(now) });
    await createDeviceReminderScheduler().schedule(REMINDER, CONTENT);
    const firstRequest = notificationSystem.scheduledRequests.get('attendance-reminder-6');
    await createDeviceReminderScheduler().schedule(reminder, CONTENT);
    return notificationSystem.scheduledRequests.get('attendance-reminder-6') !== firstRequest;
  }

  test('keeps the request only on Android, where its alarm can still be pending', async () => {
    expect(await isSaturdayRequestReplaced('2027-01-09T08:10', REMINDER)).toBe(
      Platform.OS === 'ios',
    );
  });

  test('replaces the request once its alarm cannot be pending', async () => {
    expect(await isSaturdayRequestReplaced('2027-01-09T10:10', REMINDER)).toBe(true);
  });

  test('replaces the request if its time changed', async () => {
    expect(
      await isSaturdayRequestReplaced('2027-01-09T08:10', { ...REMINDER, time: '08:00' }),
    ).toBe(true);
  });
});
