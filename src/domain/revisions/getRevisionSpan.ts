import type { IsoMonth } from '../../models/fieldSchemas';
import type { SalaryRevision } from '../../models/SalaryRevision';
import { getMonthOfDate, shiftMonth } from '../dates/isoMonths';

/** A revision with its months and its adjacent revisions. */
export interface RevisionSpan {
  revision: SalaryRevision;
  previous: SalaryRevision | undefined;
  next: SalaryRevision | undefined;
  firstMonth: IsoMonth;
  /** Null for the latest revision. */
  lastMonth: IsoMonth | null;
}

export function getStartMonth(revision: SalaryRevision): IsoMonth {
  return getMonthOfDate(revision.effectiveFrom);
}

/** `revisions` is in ascending order. */
export function getRevisionSpan(
  revisions: SalaryRevision[],
  revision: SalaryRevision,
): RevisionSpan {
  const next = revisions.find(({ effectiveFrom }) => effectiveFrom > revision.effectiveFrom);
  return {
    revision,
    previous: revisions.findLast(({ effectiveFrom }) => effectiveFrom < revision.effectiveFrom),
    next,
    firstMonth: getStartMonth(revision),
    lastMonth: next ? shiftMonth(getStartMonth(next), -1) : null,
  };
}
