import { groupPayableDays, type DayGroup } from '../domain/salary/groupPayableDays';
import type { PayMonth } from '../domain/salary/summarizePayMonth';

/** The day counts behind a period's pay, on a slip and in the salary CSV. */
export const PAY_DAY_COUNTS = [
  { type: 'working', labelKey: 'pay.workingDays' },
  { type: 'present', labelKey: 'status.present' },
  { type: 'half', labelKey: 'reportFile.halfDays' },
  { type: 'paidLeave', labelKey: 'reportFile.paidLeave' },
  { type: 'unpaidLeave', labelKey: 'reportFile.unpaidLeave' },
  { type: 'absent', labelKey: 'status.absent' },
  { type: 'unmarked', labelKey: 'reportFile.unmarked' },
  { type: 'beforeJoining', labelKey: 'salary.days.beforeJoining' },
  { type: 'offDayWork', labelKey: 'salary.days.offDayWork' },
  { type: 'payable', labelKey: 'pay.payableDays' },
] as const;

/** Days are grouped as on the Salary screen, so work on an off day is not among the present days. */
export function countPayDays(
  { days, counts }: PayMonth,
  type: DayGroup['type'] | 'working' | 'payable',
): number {
  if (type === 'working') return counts.workingDayCount;
  if (type === 'payable') return counts.payableDayCount;
  return groupPayableDays(days).find((group) => group.type === type)?.dayCount ?? 0;
}
