import '../setup/mockNotificationModules';
import { act, screen, within } from '@testing-library/react-native';
import { createDeviceReminderScheduler } from '../../src/infrastructure/notifications/createDeviceReminderScheduler';
import { registerReminderActions } from '../../src/infrastructure/notifications/registerReminderActions';
import { flushAsyncWork, openTab, pressButton, pressControl } from '../actions/userActions';
import { createTestServices } from '../createTestServices';
import { fireReminder, notifyListeners, pressAction } from '../fakes/fakeNotificationSystem';
import { launchApp } from '../renderApp';

/** Starts as index.ts does, at 10:00, and sets a reminder for 10:01 through the screen. */
async function setReminderOneMinuteAhead() {
  const reminderScheduler = createDeviceReminderScheduler();
  const services = await createTestServices({ records: {}, reminderScheduler });
  services.dateTimePicker.nextValue = new Date('2026-09-30T10:01');
  registerReminderActions(services);
  await launchApp(services);
  await openTab('Settings');
  await pressButton(/^Reminders/);
  await pressControl('switch', 'Daily reminder');
  await pressButton(/^Time/);
  await pressButton('Back');
  return services;
}

function getTodayCell() {
  return screen.getByRole('button', { name: /^Wednesday, 30 September, Today/ });
}

test('acceptance check 7: Half Day pressed while the app is closed shows today as H', async () => {
  const services = await setReminderOneMinuteAhead();
  screen.unmount();

  await pressAction(fireReminder('2026-09-30T10:01'), 'half');
  await launchApp(services);
  await openTab('Calendar');

  expect(within(getTodayCell()).getByText('H')).toBeOnTheScreen();
});

test('updates an open calendar', async () => {
  await setReminderOneMinuteAhead();
  await openTab('Calendar');
  const notification = fireReminder('2026-09-30T10:01');

  await act(() => notifyListeners({ actionIdentifier: 'absent', notification }));
  await flushAsyncWork();

  expect(within(getTodayCell()).getByText('A')).toBeOnTheScreen();
});

test('confirms an answer that was written before the screens mounted', async () => {
  const services = await setReminderOneMinuteAhead();
  screen.unmount();

  await pressAction(fireReminder('2026-09-30T10:01'), 'half');
  await launchApp(services);

  expect(screen.getByText('Marked 30 September: Half Day')).toBeOnTheScreen();
});

test('names the day of an answer that could not be written', async () => {
  const services = await setReminderOneMinuteAhead();
  screen.unmount();
  services.database.failStatement(1);

  await pressAction(fireReminder('2026-09-30T10:01'), 'half');
  await launchApp(services);

  expect(screen.getByText(/^Couldn’t save your answer for 30 September/)).toBeOnTheScreen();
});
