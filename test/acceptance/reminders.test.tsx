import { act, screen } from '@testing-library/react-native';
import { returnToForeground } from '../actions/returnToForeground';
import { openTab, pressButton, pressControl } from '../actions/userActions';
import { buildRevision } from '../builders';
import { createFakeReminderScheduler } from '../fakes/createFakeReminderScheduler';
import { renderApp } from '../renderApp';

// The clock stands at 10:00 on Wednesday 30 September 2026.
const REMINDER = { enabled: true, time: '19:00', weekdays: [1, 2, 3, 4, 5] };

async function openReminders(records = {}, schedulerOverrides = {}) {
  const reminderScheduler = createFakeReminderScheduler(schedulerOverrides);
  const services = await renderApp({ records, reminderScheduler });
  await openTab('Settings');
  await pressButton(/^Reminders/);
  return services;
}

function getSwitch() {
  return screen.getByRole('switch', { name: 'Daily reminder' });
}

function pressSwitch() {
  return pressControl('switch', 'Daily reminder');
}

describe('the setting', () => {
  test('schedules the working days at first switch-on', async () => {
    const { reminderScheduler } = await openReminders({
      revisions: [buildRevision({ weeklyOffs: [5, 6] })],
    });

    await pressSwitch();

    expect(getSwitch()).toBeChecked();
    expect(reminderScheduler.scheduled.reminder).toEqual({
      enabled: true,
      time: '19:00',
      weekdays: [0, 1, 2, 3, 4],
    });
  });

  test('reschedules after a change of time', async () => {
    const { reminderScheduler, dateTimePicker } = await openReminders({ reminder: REMINDER });
    dateTimePicker.nextValue = new Date('2026-09-30T08:05');

    await pressButton('Time, 7:00 pm');

    expect(screen.getByRole('button', { name: 'Time, 8:05 am' })).toBeOnTheScreen();
    expect(reminderScheduler.scheduled.reminder.time).toBe('08:05');
  });

  test('reschedules after a change of weekdays', async () => {
    const { reminderScheduler } = await openReminders({ reminder: REMINDER });

    await pressControl('checkbox', 'Friday');

    expect(reminderScheduler.scheduled.reminder.weekdays).toEqual([1, 2, 3, 4]);
  });

  test('cancels the schedule when switched off', async () => {
    const { reminderScheduler } = await openReminders({ reminder: REMINDER });

    await pressSwitch();

    expect(reminderScheduler.scheduled).toBeNull();
  });

  test('asks for a weekday when none is selected', async () => {
    await openReminders({ reminder: { ...REMINDER, weekdays: [1] } });

    await pressControl('checkbox', 'Monday');

    expect(screen.getByText('Choose at least one day to get reminders.')).toBeOnTheScreen();
  });

  test('stays off and shows a toast when the write fails', async () => {
    const { database } = await openReminders();
    database.failStatement(1);

    await pressSwitch();

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  test('shows the notification’s title and buttons', async () => {
    await openReminders();

    expect(screen.getByText('Did you work today?')).toBeOnTheScreen();
    expect(screen.getAllByText(/^(Present|Absent|Half Day)$/)).toHaveLength(3);
  });

  test.each([
    ['Next reminder: today', {}],
    ['Next reminder: tomorrow', { time: '09:00' }],
    ['Next reminder: Monday, 5 October', { weekdays: [1] }],
    ['No reminder is due', { weekdays: [] }],
    ['The reminder is off', { enabled: false }],
  ])('shows "%s" for %j', async (expectedCaption, overrides) => {
    await openReminders({ reminder: { ...REMINDER, ...overrides } });

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  test('moves to tomorrow when today’s reminder fires', async () => {
    const { clock } = await openReminders({ reminder: { ...REMINDER, time: '10:01' } });

    clock.now = new Date('2026-09-30T10:01');
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('Next reminder: tomorrow')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('is not requested before the first switch-on', async () => {
    const { reminderScheduler } = await openReminders({}, { permission: 'undetermined' });

    await pressControl('checkbox', 'Sunday');

    expect(reminderScheduler.promptCount).toBe(0);
    expect(screen.queryByText('Notifications are turned off')).not.toBeOnTheScreen();
  });

  test('is requested at the first switch-on', async () => {
    const { reminderScheduler } = await openReminders({}, { permission: 'undetermined' });

    await pressSwitch();

    expect(reminderScheduler.promptCount).toBe(1);
    expect(getSwitch()).toBeChecked();
  });

  test('when denied, leaves the switch off', async () => {
    const { reminderScheduler } = await openReminders(
      {},
      { permission: 'undetermined', promptAnswer: 'denied' },
    );

    await pressSwitch();

    expect(getSwitch()).not.toBeChecked();
    expect(reminderScheduler.scheduled).toBeNull();
  });

  test('when denied, offers a button that opens system settings', async () => {
    const openSystemSettings = jest.fn().mockResolvedValue();
    await openReminders({}, { permission: 'denied', openSystemSettings });
    await pressSwitch();

    await pressButton('Open phone settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('when revoked while the app was closed, switches the reminder off', async () => {
    await openReminders({ reminder: REMINDER }, { permission: 'denied' });

    expect(getSwitch()).not.toBeChecked();
  });

  test('when revoked while the app was closed, offers the system settings', async () => {
    await openReminders({ reminder: REMINDER }, { permission: 'denied' });

    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });

  test('when revoked in the background, cancels the schedule', async () => {
    const { reminderScheduler } = await openReminders({ reminder: REMINDER });
    reminderScheduler.permission = 'denied';

    await returnToForeground();

    expect(reminderScheduler.scheduled).toBeNull();
  });

  test('when revoked in the background, says that the reminder is off', async () => {
    const { reminderScheduler } = await openReminders({ reminder: REMINDER });
    reminderScheduler.permission = 'denied';

    await returnToForeground();

    expect(screen.getByText(/^Your reminder is now off/)).toBeOnTheScreen();
  });

  test('when granted in system settings, removes the button', async () => {
    const { reminderScheduler } = await openReminders({}, { permission: 'denied' });
    await pressSwitch();
    reminderScheduler.permission = 'granted';

    await returnToForeground();

    expect(screen.queryByRole('button', { name: 'Open phone settings' })).not.toBeOnTheScreen();
  });

  test('links to the exact alarm setting where the system has one', async () => {
    const openExactAlarmSettings = jest.fn().mockResolvedValue();
    await openReminders({ reminder: REMINDER }, { openExactAlarmSettings });

    await pressButton(/^Reminder arriving late/);

    expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });
});
