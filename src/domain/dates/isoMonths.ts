import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { DateRange, IsoDate, IsoMonth } from '../../models/fieldSchemas';
import { isDateInRange, parseIsoDate } from './isoDates';

export const MONTHS_PER_YEAR = 12;

export function getMonthOfDate(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getYearOfMonth(month: IsoMonth): number {
  return Number(month.slice(0, 4));
}

export function getDateInMonth(month: IsoMonth, dayOfMonth: number): IsoDate {
  return `${month}-${String(dayOfMonth).padStart(2, '0')}`;
}

/** Months since January of year 0. */
function getMonthIndex(month: IsoMonth): number {
  return getYearOfMonth(month) * MONTHS_PER_YEAR + Number(month.slice(5)) - 1;
}

export function shiftMonth(month: IsoMonth, monthCount: number): IsoMonth {
  const index = getMonthIndex(month) + monthCount;
  const year = String(Math.floor(index / MONTHS_PER_YEAR)).padStart(4, '0');
  const monthOfYear = String((index % MONTHS_PER_YEAR) + 1).padStart(2, '0');
  return `${year}-${monthOfYear}`;
}

function countDaysInMonth(month: IsoMonth): number {
  return getDaysInMonth(parseIsoDate(getDateInMonth(month, 1)));
}

export function getMonthRange(month: IsoMonth): DateRange {
  return { start: getDateInMonth(month, 1), end: getDateInMonth(month, countDaysInMonth(month)) };
}

/** Both ends are inclusive. */
export function listMonths(firstMonth: IsoMonth, lastMonth: IsoMonth): IsoMonth[] {
  const length = getMonthIndex(lastMonth) - getMonthIndex(firstMonth) + 1;
  return Array.from({ length }, (_, index) => shiftMonth(firstMonth, index));
}

function listDatesInMonth(month: IsoMonth): IsoDate[] {
  return Array.from({ length: countDaysInMonth(month) }, (_, index) =>
    getDateInMonth(month, index + 1),
  );
}

export function listDates(range: DateRange): IsoDate[] {
  return listMonths(getMonthOfDate(range.start), getMonthOfDate(range.end))
    .flatMap(listDatesInMonth)
    .filter((date) => isDateInRange(date, range));
}
