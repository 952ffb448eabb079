import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { IsoDate } from '../../models/fieldSchemas';
import { parseIsoDate } from '../dates/isoDates';

/** Counts local calendar days. A `timestamp` that a clock change put after `today` gives 0. */
export function countDaysSince(timestamp: string, today: IsoDate): number {
  return Math.max(0, differenceInCalendarDays(parseIsoDate(today), new Date(timestamp)));
}
