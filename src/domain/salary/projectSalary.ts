import { classifyDays } from '../attendance/classifyDays';
import { createMark } from '../attendance/createMark';
import { getPayPeriod } from '../dates/payPeriods';
import { calculateSalary } from './calculateSalary';
import type { SalaryBreakdown } from './SalaryBreakdown';
import type { SalaryInput } from './SalaryInput';

/** The estimate at the period's end, if each remaining working day without a record is worked. */
export function projectSalary(input: SalaryInput): SalaryBreakdown {
  const period = getPayPeriod(input.month, input.payCycleStartDay);
  if (input.today > period.end) return calculateSalary(input);

  const assumedMarks = classifyDays(period, input.attendance, input.profile, input.today)
    .filter(
      (day) => day.date >= input.today && !day.record && !day.isOffDay && !day.isBeforeJoining,
    )
    .map(({ date }) => createMark(date, 'present'));

  return calculateSalary({
    ...input,
    today: period.end,
    attendance: [...input.attendance, ...assumedMarks],
  });
}
