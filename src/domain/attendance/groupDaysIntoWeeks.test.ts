import { buildSalaryProfile } from '../../../test/builders';
import { getDayOfMonth } from '../dates/isoDates';
import { getMonthRange } from '../dates/isoMonths';
import { classifyDays } from './classifyDays';
import { groupDaysIntoWeeks } from './groupDaysIntoWeeks';

function buildDayNumberGrid(month, firstWeekday) {
  const days = classifyDays(getMonthRange(month), [], buildSalaryProfile(), '2026-09-30');
  return groupDaysIntoWeeks(days, firstWeekday).map((week) =>
    week.map((day) => day && getDayOfMonth(day.date)),
  );
}

test.each([
  ['Sunday', 0, [null, null, 1, 2, 3, 4, 5]],
  ['Monday', 1, [null, 1, 2, 3, 4, 5, 6]],
  ['Saturday', 6, [null, null, null, 1, 2, 3, 4]],
])('pads the first row when the week starts on %s', (_name, firstWeekday, expectedRow) => {
  expect(buildDayNumberGrid('2026-09', firstWeekday)[0]).toEqual(expectedRow);
});

test('pads the last row to seven cells', () => {
  expect(buildDayNumberGrid('2026-09', 1).at(-1)).toEqual([28, 29, 30, null, null, null, null]);
});

test.each([
  ['2027-02', 4],
  ['2026-09', 5],
  ['2026-08', 6],
])('lays out %s in %i rows', (month, expectedRowCount) => {
  expect(buildDayNumberGrid(month, 1)).toHaveLength(expectedRowCount);
});

test('returns no rows for no days', () => {
  expect(groupDaysIntoWeeks([], 1)).toEqual([]);
});
