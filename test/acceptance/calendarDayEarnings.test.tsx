import { screen } from '@testing-library/react-native';
import { openDay, renderCalendar } from '../actions/calendarActions';
import { fillField, pressButton, pressControl } from '../actions/userActions';
import { buildAttendanceDay } from '../builders';

test('shows what a day earns before it is saved', async () => {
  await renderCalendar();
  await openDay('1 September');

  await fillField('Overtime hours', '3');

  expect(screen.getByText('₹1,450.00')).toBeVisible();
});

test('shows only the overtime of a day in fixed mode', async () => {
  await renderCalendar({ profile: { mode: 'fixed' } });
  await openDay('1 September');

  await fillField('Overtime hours', '3');

  expect(screen.getByText('Estimated overtime for this day')).toBeVisible();
  expect(screen.getByText('₹450.00')).toBeVisible();
});

test('prices the first record of a month before the first revision', async () => {
  await renderCalendar();
  await pressButton('Previous month');
  await openDay('3 August');

  await pressControl('radio', 'Half Day');

  expect(screen.getByText('₹500.00')).toBeVisible();
});

test.each([
  ['a working day', '2 September', '₹150 an hour'],
  ['an off day', '6 September', '₹300 an hour'],
  ['a holiday', '1 September', '₹300 an hour'],
])('shows the overtime rate of %s', async (_name, dayMonth, expectedRate) => {
  await renderCalendar({
    profile: { offDayOtRatePerHour: 300_00 },
    attendance: [buildAttendanceDay({ status: 'leave', leaveType: 'holiday' })],
  });

  await openDay(dayMonth);

  expect(screen.getByText(expectedRate)).toBeVisible();
});

test('says that leave on an off day adds no pay', async () => {
  await renderCalendar();
  await openDay('6 September');

  await pressControl('radio', 'Leave');

  expect(screen.getByText('Leave on an off day adds no pay.')).toBeVisible();
});

test('shows no pay without a profile', async () => {
  await renderCalendar({ revisions: [] });
  await openDay('1 September');

  await fillField('Overtime hours', '3');

  expect(screen.queryByText(/₹/)).toBeNull();
});
