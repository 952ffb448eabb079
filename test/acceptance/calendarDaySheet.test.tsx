import { screen } from '@testing-library/react-native';
import { getDayCell, openDay, renderCalendar } from '../actions/calendarActions';
import { fillField, pressButton, pressControl } from '../actions/userActions';
import { buildAttendanceDay } from '../builders';
import { listStoredRecords } from '../queries/listStoredRecords';

async function openFirstDay(storedDay) {
  const services = await renderCalendar({
    attendance: storedDay ? [buildAttendanceDay(storedDay)] : [],
  });
  await openDay('1 September');
  return services;
}

test('saves the status, overtime and trimmed note', async () => {
  const services = await openFirstDay();

  await pressControl('radio', 'Half Day');
  await pressButton('Half an hour more');
  await fillField('Note', ' Dentist ');
  await pressButton('Save');

  expect(await listStoredRecords(services, 'attendance')).toMatchObject([
    { date: '2026-09-01', status: 'half', otHours: 0.5, note: 'Dentist' },
  ]);
});

test('asks for a status before it saves', async () => {
  await openFirstDay();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose one of these to save the day');
});

test('selects Present when overtime is added to a day without a status', async () => {
  await openFirstDay();
  await pressButton('Save');

  await pressButton('Half an hour more');

  expect(screen.getByRole('radio', { name: 'Present' })).toBeChecked();
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  [0, 'Half an hour less'],
  [24, 'Half an hour more'],
])('does not step overtime past %i', async (otHours, buttonName) => {
  await openFirstDay({ otHours });

  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

test.each([
  ['2,5', 2.5],
  [' ٣ ', 3],
  ['', 0],
])('reads the overtime text "%s" as %d hours', async (text, expectedHours) => {
  const services = await openFirstDay({ otHours: 1 });

  await fillField('Overtime hours', text);
  await pressButton('Save');

  expect(await listStoredRecords(services, 'attendance')).toMatchObject([
    { otHours: expectedHours },
  ]);
});

test.each([
  ['24.5', 'The most you can enter is 24'],
  ['2.3', 'Use whole or half hours, like 2.5'],
  ['-1', 'This can’t be negative'],
])('refuses the overtime text "%s"', async (text, expectedError) => {
  await openFirstDay();

  await fillField('Overtime hours', text);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

test('refuses a note of 201 characters', async () => {
  await openFirstDay({ status: 'present' });

  await fillField('Note', 'a'.repeat(201));
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Too long. The character limit is 200');
});

test('offers only Leave on a future date', async () => {
  await renderCalendar();

  await openDay('22 September');

  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(3);
  expect(screen.getByRole('radio', { name: 'Leave' })).toBeEnabled();
});

test('offers no overtime on a future date', async () => {
  await renderCalendar();

  await openDay('22 September');

  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Overtime hours')).toBeNull();
});

test.each([
  [true, 'Paid'],
  [false, 'Unpaid'],
])('with paidLeave %s, shows an untouched leave type as %s', async (paidLeave, expectedName) => {
  await renderCalendar({ profile: { paidLeave } });

  await openDay('22 September');

  expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
});

test('stores an untouched leave type as null', async () => {
  const services = await openFirstDay();

  await pressControl('radio', 'Leave');
  await pressButton('Save');

  expect(await listStoredRecords(services, 'attendance')).toMatchObject([
    { status: 'leave', leaveType: null },
  ]);
});

test('marks a paid holiday', async () => {
  await openFirstDay({ status: 'leave' });

  await pressControl('radio', 'Holiday');
  await pressButton('Save');

  expect(getDayCell('1 September')).toHaveAccessibleName('Tuesday, 1 September, Holiday');
});

test('clears a day', async () => {
  await openFirstDay({ otHours: 2 });

  await pressButton('Clear day');

  expect(getDayCell('1 September')).toHaveAccessibleName('Tuesday, 1 September, Not marked');
});

test('restores a cleared day on Undo', async () => {
  const storedDay = buildAttendanceDay({ otHours: 2, note: 'Audit', source: 'notification' });
  const services = await openFirstDay(storedDay);
  await pressButton('Clear day');

  await pressButton('Undo');

  expect(await listStoredRecords(services, 'attendance')).toEqual([storedDay]);
});

test('asks before it discards a typed note', async () => {
  await openFirstDay();
  await fillField('Note', 'Audit');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
});

test('keeps the input and the stored day when the write fails', async () => {
  const services = await openFirstDay({ note: 'Audit' });
  await fillField('Note', 'Stock count');
  services.database.failStatement(2);

  await pressButton('Save');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Stock count');
  expect(await listStoredRecords(services, 'attendance')).toMatchObject([{ note: 'Audit' }]);
});
