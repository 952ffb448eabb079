import type { DateRange, IsoDate, IsoMonth } from '../../models/fieldSchemas';
import { getDayOfMonth } from './isoDates';
import { getDateInMonth, getMonthOfDate, getMonthRange, shiftMonth } from './isoMonths';

export type PeriodPhase = 'past' | 'running' | 'future';

/** A pay period belongs to the month in which it ends. */
export function getPayPeriod(month: IsoMonth, payCycleStartDay: number): DateRange {
  if (payCycleStartDay === 1) return getMonthRange(month);
  return {
    start: getDateInMonth(shiftMonth(month, -1), payCycleStartDay),
    end: getDateInMonth(month, payCycleStartDay - 1),
  };
}

/** The month whose pay period contains `date`. */
export function getPayMonthOfDate(date: IsoDate, payCycleStartDay: number): IsoMonth {
  const calendarMonth = getMonthOfDate(date);
  const isInNextPeriod = payCycleStartDay > 1 && getDayOfMonth(date) >= payCycleStartDay;
  return isInNextPeriod ? shiftMonth(calendarMonth, 1) : calendarMonth;
}

export function getPeriodPhase(period: DateRange, today: IsoDate): PeriodPhase {
  if (today > period.end) return 'past';
  return today < period.start ? 'future' : 'running';
}
