import { screen, within } from '@testing-library/react-native';
import * as dayCellDescription from '../../src/pages/calendar/describeDayCell';
import { getDayCell, openDay, renderCalendar } from '../actions/calendarActions';
import { fillField, pressButton, pressControl } from '../actions/userActions';
import { buildAttendance, buildAttendanceDay } from '../builders';

test('acceptance check 4: 2.5 hours at 150 add 375 of overtime pay and a badge', async () => {
  await renderCalendar({ attendance: [buildAttendanceDay({ otHours: 2 })] });
  expect(screen.getByLabelText('Overtime estimate, 2 hours, ₹300.00')).toBeVisible();

  await openDay('10 September');
  await fillField('Overtime hours', '2.5');
  await pressButton('Save');

  expect(screen.getByLabelText('Overtime estimate, 4.5 hours, ₹675.00')).toBeVisible();
  expect(within(getDayCell('10 September')).getByText('+2.5h')).toBeVisible();
});

describe('grid', () => {
  test.each([
    ['present', 'P'],
    ['absent', 'A'],
    ['half', 'H'],
    ['leave', 'L'],
  ])('shows the status %s as %s', async (status, expectedLetter) => {
    await renderCalendar({ attendance: [buildAttendanceDay({ status })] });

    expect(within(getDayCell('1 September')).getByText(expectedLetter)).toBeVisible();
  });

  test('labels a cell with its date, status, overtime and note', async () => {
    await renderCalendar({ attendance: [buildAttendanceDay({ otHours: 2.5, note: 'Audit' })] });

    expect(getDayCell('1 September')).toHaveAccessibleName(
      'Tuesday, 1 September, Present, 2.5 hours of overtime, Has a note',
    );
  });

  test('leaves an unmarked day blank', async () => {
    await renderCalendar();

    expect(getDayCell('2 September')).toHaveTextContent('2');
  });

  test('shows weekly and alternate off days', async () => {
    await renderCalendar({ profile: { alternateOffDayRule: { weekday: 6, occurrences: [2, 4] } } });

    expect(screen.getAllByRole('button', { name: /Off day/ })).toHaveLength(6);
  });

  test('starts the week on the first weekday of the device', async () => {
    await renderCalendar({}, { deviceLocale: { firstWeekday: 6 } });

    const [firstHeader] = screen.getAllByText(/^(Sat|Sun|Mon)$/, { includeHiddenElements: true });

    expect(firstHeader).toHaveTextContent('Sat');
  });

  test('shows the records of the previous month', async () => {
    await renderCalendar({ attendance: [buildAttendanceDay({ date: '2026-08-31' })] });

    await pressButton('Previous month');

    expect(getDayCell('31 August')).toHaveAccessibleName('Monday, 31 August, Present');
  });

  test('renders exactly one cell when a day is marked', async () => {
    await renderCalendar({ attendance: buildAttendance({ present: 5 }) });
    // A cell builds its label once in each render.
    const describeDayCell = jest.spyOn(dayCellDescription, 'describeDayCell');

    await openDay('10 September');
    await pressControl('radio', 'Present');
    await pressButton('Save');

    expect(describeDayCell.mock.calls.map(([cell]) => cell.date)).toEqual(['2026-09-10']);
  });

  test('shows the month after a failed load is retried', async () => {
    const { database } = await renderCalendar();
    database.failStatement(1);
    await pressButton('Previous month');

    await pressButton('Retry');

    expect(getDayCell('31 August')).toBeVisible();
  });
});

describe('totals', () => {
  test('count each status', async () => {
    await renderCalendar({
      attendance: buildAttendance({ present: 10, absent: 3, half: 1, leave: 2 }),
    });

    expect(screen.getByLabelText('Present, 10 days')).toBeVisible();
    expect(screen.getByLabelText('Absent, 3 days')).toBeVisible();
    expect(screen.getByLabelText('Half Day, 1 day')).toBeVisible();
    expect(screen.getByLabelText('Leave, 2 days')).toBeVisible();
  });

  test('say that unmarked days count as absent', async () => {
    await renderCalendar({ attendance: buildAttendance({ present: 14, half: 1 }) });

    expect(
      screen.getByLabelText('Payable days, 2 unmarked days count as absent, 14.5 of 26'),
    ).toBeVisible();
  });

  test('say that unmarked days do not change fixed pay', async () => {
    await renderCalendar({ profile: { mode: 'fixed' } });

    expect(
      screen.getByLabelText('Not marked, Your fixed pay stays the same, 17 days'),
    ).toBeVisible();
    expect(screen.queryByText(/as absent/)).toBeNull();
  });

  test('replace pay with an invitation when there is no profile', async () => {
    await renderCalendar({ revisions: [], attendance: [buildAttendanceDay({ otHours: 2 })] });

    expect(screen.getByRole('button', { name: /^Set up salary/ })).toBeVisible();
    expect(screen.queryByText(/₹|Payable|as absent/)).toBeNull();
  });
});

describe('a pay cycle from the 26th', () => {
  const records = { settings: { payCycleStartDay: 26 } };

  test('shows the days from the 26th to the 25th', async () => {
    await renderCalendar(records);

    const cells = screen.getAllByRole('button', { name: /day, \d+ \w+/ });

    expect(cells.at(0)).toHaveAccessibleName('Wednesday, 26 August, Not marked');
    expect(cells.at(-1)).toHaveAccessibleName('Friday, 25 September');
  });

  test('titles the days of each calendar month', async () => {
    await renderCalendar(records);

    expect(screen.getByRole('heading', { name: 'August' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'September' })).toBeVisible();
  });
});
