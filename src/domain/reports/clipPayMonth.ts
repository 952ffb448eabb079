import type { DateRange, IsoDate } from '../../models/fieldSchemas';
import { countDays } from '../attendance/countDays';
import { isDateInRange } from '../dates/isoDates';
import { getPeriodPhase } from '../dates/payPeriods';
import type { PayMonth } from '../salary/summarizePayMonth';

/** The part of `payMonth` inside `range`. Pay is per whole period, so a part has no estimate. */
export function clipPayMonth(payMonth: PayMonth, range: DateRange, today: IsoDate): PayMonth {
  const days = payMonth.days.filter(({ date }) => isDateInRange(date, range));
  if (days.length === payMonth.days.length) return payMonth;

  const period = {
    start: range.start > payMonth.period.start ? range.start : payMonth.period.start,
    end: range.end < payMonth.period.end ? range.end : payMonth.period.end,
  };
  return {
    ...payMonth,
    period,
    phase: getPeriodPhase(period, today),
    attendance: days.flatMap(({ record }) => record ?? []),
    days,
    counts: countDays(days),
    estimate: null,
  };
}
