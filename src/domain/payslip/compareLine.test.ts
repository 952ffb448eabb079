import { buildAttendance, buildSalaryInput, buildSalaryProfile } from '../../../test/builders';
import { calculateSalary } from '../salary/calculateSalary';
import { compareLine } from './compareLine';

/** 21 payable days, which the calendar-day basis pays as 25. */
const breakdown = calculateSalary(
  buildSalaryInput({
    profile: buildSalaryProfile({ dayRateBasis: 'calendarDays' }),
    attendance: buildAttendance({ present: 21 }),
  }),
);

test.each([
  [21, 21],
  [20, 21],
  [24, 25],
  [25, 25],
])('compares %d days on a payslip with %d', (dayCount, expectedDayCount) => {
  expect(compareLine('payableDayCount', dayCount, breakdown).estimatedValue).toBe(expectedDayCount);
});

test('allows no tolerance for days', () => {
  expect(compareLine('payableDayCount', 20.5, breakdown).isMatch).toBe(false);
});

test('gives a difference in days without floating-point error', () => {
  expect(compareLine('payableDayCount', 21.1, breakdown).difference).toBe(0.1);
});
