import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { getDayCell, renderCalendar, toggleDay } from '../actions/calendarActions';
import { openTab, pressButton, pressControl } from '../actions/userActions';
import { buildAttendanceDay, buildRevision } from '../builders';
import { listStoredRecords } from '../queries/listStoredRecords';
import { renderApp } from '../renderApp';

const DETAILED_DAY = buildAttendanceDay({ otHours: 2, note: 'Audit', source: 'notification' });

async function selectDays(...dayMonths) {
  await pressButton('Select days');
  for (const dayMonth of dayMonths) await toggleDay(dayMonth);
}

test('catches up a month from Home on the 20th in three taps', async () => {
  await renderApp({ today: '2026-10-20', records: { revisions: [buildRevision()] } });

  await pressControl('radio', 'Present');
  await pressButton(/^16 days aren’t marked/);
  await pressButton('Present');

  expect(screen.getByLabelText('Payable days, 17 of 27')).toBeVisible();
});

test('selects the unmarked days from Home while the calendar is on another month', async () => {
  await renderCalendar();
  await pressButton('Previous month');
  await openTab('Home');

  await pressButton(/^17 days aren’t marked/);

  expect(screen.getByText('17 days selected')).toBeVisible();
});

test('selects only past working days since joining that have no record', async () => {
  await renderCalendar({
    profile: { joinDate: '2026-09-18' },
    attendance: [buildAttendanceDay({ date: '2026-09-18' })],
  });
  await selectDays();

  await pressButton('Select unmarked');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/19 September/);
});

test('marks the selected days, and keeps their overtime and notes', async () => {
  const services = await renderCalendar({ attendance: [DETAILED_DAY] });
  await selectDays('1 September', '3 September');

  await pressButton('Half Day');

  expect(await listStoredRecords(services, 'attendance')).toMatchObject([
    { date: '2026-09-01', status: 'half', otHours: 2, note: 'Audit' },
    { date: '2026-09-03', status: 'half' },
  ]);
});

test('clears the selected days', async () => {
  const services = await renderCalendar({ attendance: [DETAILED_DAY] });
  await selectDays('1 September');

  await pressButton('Clear marks');

  expect(await listStoredRecords(services, 'attendance')).toEqual([]);
});

test.each(['Absent', 'Clear marks'])(
  'restores the earlier records on Undo after a double tap on %s',
  async (name) => {
    const services = await renderCalendar({ attendance: [DETAILED_DAY] });
    await selectDays('1 September', '3 September');
    fireEvent.press(screen.getByRole('button', { name }));
    await pressButton(name);

    await pressButton('Undo');

    expect(await listStoredRecords(services, 'attendance')).toEqual([DETAILED_DAY]);
  },
);

test('hides Undo when a new selection starts', async () => {
  await renderCalendar();
  await selectDays('1 September');
  await pressButton('Present');

  await pressButton('Select days');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('offers only Leave while a future day is selected', async () => {
  await renderCalendar();

  await selectDays('21 September', '22 September');

  expect(screen.getAllByRole('button', { disabled: true })).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Leave' })).toBeEnabled();
});

test('deselects a day on a second tap', async () => {
  await renderCalendar();
  await selectDays('1 September');

  await toggleDay('1 September');

  expect(getDayCell('1 September', 'checkbox')).not.toBeChecked();
});

test('starts a selection with a long press', async () => {
  await renderCalendar();

  fireEvent(getDayCell('2 September'), 'longPress');

  expect(getDayCell('2 September', 'checkbox')).toBeChecked();
});

test('does not mark a selected day of a month that is not shown', async () => {
  const services = await renderCalendar();
  await selectDays('1 September');
  await pressButton('Previous month');
  await toggleDay('31 August');

  await pressButton('Present');

  expect(await listStoredRecords(services, 'attendance')).toMatchObject([{ date: '2026-08-31' }]);
});

test('ends the selection on Android back', async () => {
  await renderCalendar();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await selectDays('1 September');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(() => void handleBackPress());

  expect(screen.getByRole('button', { name: 'Select days' })).toBeVisible();
});

test('ends the selection when another tab opens', async () => {
  await renderCalendar();
  await selectDays('1 September');

  await openTab('Home');
  await openTab('Calendar');

  expect(screen.getByRole('button', { name: 'Select days' })).toBeVisible();
});

test('keeps the selection and the stored days when the write fails', async () => {
  const services = await renderCalendar({ attendance: [DETAILED_DAY] });
  await selectDays('1 September', '3 September');
  services.database.failStatement(3);

  await pressButton('Absent');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('2 days selected')).toBeVisible();
  expect(await listStoredRecords(services, 'attendance')).toEqual([DETAILED_DAY]);
});
