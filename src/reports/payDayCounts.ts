import { groupPayableDays } from '../domain/salary/groupPayableDays';
import type { PayMonth } from '../domain/salary/summarizePayMonth';

function countUnpaidLeaveDays({ days }: PayMonth): number {
  return groupPayableDays(days).find(({ type }) => type === 'unpaidLeave')?.dayCount ?? 0;
}

/** The day counts behind a period's pay, on a slip and in the salary CSV. */
export const PAY_DAY_COUNTS = [
  { labelKey: 'pay.workingDays', getDayCount: ({ counts }) => counts.workingDayCount },
  { labelKey: 'status.present', getDayCount: ({ counts }) => counts.presentDayCount },
  { labelKey: 'reportFile.halfDays', getDayCount: ({ counts }) => counts.halfDayCount },
  { labelKey: 'reportFile.paidLeave', getDayCount: ({ counts }) => counts.paidLeaveDayCount },
  { labelKey: 'reportFile.unpaidLeave', getDayCount: countUnpaidLeaveDays },
  { labelKey: 'status.absent', getDayCount: ({ counts }) => counts.absentDayCount },
  { labelKey: 'reportFile.unmarked', getDayCount: ({ counts }) => counts.unmarkedDayCount },
  { labelKey: 'pay.payableDays', getDayCount: ({ counts }) => counts.payableDayCount },
] as const satisfies { labelKey: string; getDayCount: (payMonth: PayMonth) => number }[];
