import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseIsoDate } from '../../src/domain/dates/isoDates';
import type { IsoDate } from '../../src/models/fieldSchemas';
import type { Clock } from '../../src/services/Clock';

/** A running clock at the real time of day, moved to `today` if that is given. */
export function createPreviewClock(today: IsoDate | undefined): Clock {
  const dayOffset = today ? differenceInCalendarDays(parseIsoDate(today), new Date()) : 0;
  return { getNow: () => addDays(new Date(), dayOffset) };
}
