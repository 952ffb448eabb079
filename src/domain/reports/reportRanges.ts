import type { DateRange } from '../../models/fieldSchemas';
import {
  MAX_REPORT_MONTH_COUNTS,
  REPORT_TYPES,
  type ReportFormat,
  type ReportRequest,
} from '../../models/ReportRequest';
import { getDayOfMonth } from '../dates/isoDates';
import { getDateInMonth, getMonthOfDate, getMonthRange, shiftMonth } from '../dates/isoMonths';
import { getPayPeriod } from '../dates/payPeriods';

export type ReportRangeError = 'reversedRange' | `${ReportFormat}RangeTooLong`;

/** A month means its pay period, except for expenses, which follow the calendar. */
export function getReportRange(
  { type, period }: ReportRequest,
  payCycleStartDay: number,
): DateRange {
  if (!('month' in period)) return period;
  return REPORT_TYPES[type].subject === 'expenses'
    ? getMonthRange(period.month)
    : getPayPeriod(period.month, payCycleStartDay);
}

export function findRangeError(
  { start, end }: DateRange,
  format: ReportFormat,
): ReportRangeError | null {
  if (end < start) return 'reversedRange';
  const limitMonth = shiftMonth(getMonthOfDate(start), MAX_REPORT_MONTH_COUNTS[format]);
  const firstDatePastLimit = getDateInMonth(limitMonth, getDayOfMonth(start));
  return end >= firstDatePastLimit ? `${format}RangeTooLong` : null;
}
