import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { DateRange, IsoDate } from '../../models/fieldSchemas';

export const DAYS_PER_WEEK = 7;

/** The local calendar day of `instant`. */
export function toIsoDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

/** The first local instant of `date`. */
export function parseIsoDate(date: IsoDate): Date {
  return parseISO(date);
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseIsoDate(date), dayCount));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

/** 0 is Sunday. */
export function getWeekday(date: IsoDate): number {
  return parseIsoDate(date).getDay();
}

export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

export function isDateInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}
