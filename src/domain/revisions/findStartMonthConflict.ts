import type { IsoMonth } from '../../models/fieldSchemas';
import { getStartMonth, type RevisionSpan } from './getRevisionSpan';

interface StartMonthConflict {
  type: 'tooEarly' | 'tooLate';
  /** The start month of the adjacent revision. */
  limitMonth: IsoMonth;
}

/** A revision's start can move only between the starts of its adjacent revisions. */
export function findStartMonthConflict(
  { previous, next }: RevisionSpan,
  startMonth: IsoMonth,
): StartMonthConflict | null {
  if (previous && startMonth <= getStartMonth(previous)) {
    return { type: 'tooEarly', limitMonth: getStartMonth(previous) };
  }
  if (next && startMonth >= getStartMonth(next)) {
    return { type: 'tooLate', limitMonth: getStartMonth(next) };
  }
  return null;
}
