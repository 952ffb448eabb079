import { screen } from '@testing-library/react-native';
import { serializeBackup } from '../../src/domain/backup/serializeBackup';
import { openBackupScreen, pickBackupFile } from '../actions/backupActions';
import { returnToForeground } from '../actions/returnToForeground';
import { openTab, pressButton, pressControl } from '../actions/userActions';
import { buildAppRecords } from '../builders';
import { createFakeReminderScheduler } from '../fakes/createFakeReminderScheduler';
import { renderApp } from '../renderApp';

const REMINDER = { enabled: true, time: '19:00', weekdays: [1, 2, 3, 4, 5] };

async function renderWithScheduleSpy() {
  const services = await renderApp({ records: { reminder: REMINDER } });
  return { ...services, schedule: jest.spyOn(services.reminderScheduler, 'schedule') };
}

async function restoreReminder(services) {
  const json = serializeBackup(buildAppRecords({ reminder: REMINDER }), services.clock.now);
  await openBackupScreen();
  await pickBackupFile(services, JSON.parse(json));
  await pressButton('Replace all data');
}

test('schedules the stored reminder at launch', async () => {
  const { reminderScheduler } = await renderApp({ records: { reminder: REMINDER } });

  expect(reminderScheduler.scheduled).toEqual({
    reminder: REMINDER,
    content: {
      title: 'Did you work today?',
      body: 'Mark your day in one tap.',
      actionLabels: { present: 'Present', absent: 'Absent', half: 'Half Day' },
      channelName: 'Attendance reminders',
    },
  });
});

test('reschedules with translated text after a change of language', async () => {
  const { reminderScheduler } = await renderApp({ records: { reminder: REMINDER } });
  await openTab('Settings');
  await pressButton(/^Language/);

  await pressControl('radio', /Español/);

  expect(reminderScheduler.scheduled.content.title).toBe('¿Trabajaste hoy?');
});

test('reschedules when a reload finds another time zone', async () => {
  const { schedule, deviceSettings } = await renderWithScheduleSpy();
  deviceSettings.locale = { ...deviceSettings.locale, timeZone: 'Asia/Dubai' };

  await pressControl('radio', 'Present');

  expect(schedule).toHaveBeenCalledTimes(1);
});

test('does not reschedule after an unrelated write', async () => {
  const { schedule } = await renderWithScheduleSpy();

  await pressControl('radio', 'Present');

  expect(schedule).not.toHaveBeenCalled();
});

test('reschedules on return to the foreground', async () => {
  const { schedule } = await renderWithScheduleSpy();

  await returnToForeground();

  expect(schedule).toHaveBeenCalledTimes(1);
});

test('shows a toast when scheduling fails', async () => {
  const { schedule } = await renderWithScheduleSpy();
  schedule.mockRejectedValueOnce(new Error('Injected failure in schedule'));

  await returnToForeground();

  expect(screen.getByText(/^Couldn’t update your reminder/)).toBeOnTheScreen();
});

test('requests permission for a restored reminder, and schedules it', async () => {
  const reminderScheduler = createFakeReminderScheduler({ permission: 'undetermined' });
  const services = await renderApp({ records: {}, reminderScheduler });

  await restoreReminder(services);

  expect(reminderScheduler.scheduled.reminder).toEqual(REMINDER);
});

test('switches off a restored reminder that has no permission', async () => {
  const reminderScheduler = createFakeReminderScheduler({ permission: 'denied' });
  const services = await renderApp({ records: {}, reminderScheduler });

  await restoreReminder(services);

  const storedReminder = await services.repository.read((tables) => tables.reminder.get());
  expect(storedReminder).toEqual({ ...REMINDER, enabled: false });
});

test.each([
  ['has never been asked', 1, {}],
  ['granted permission earlier', 0, { notificationsBlocked: false }],
])('at launch on a phone that %s, shows %i prompts', async (_description, expectedCount, flags) => {
  const reminderScheduler = createFakeReminderScheduler({ permission: 'undetermined' });

  await renderApp({ records: { reminder: REMINDER }, flags, reminderScheduler });

  expect(reminderScheduler.promptCount).toBe(expectedCount);
});
