import type { IsoMonth } from '../../models/fieldSchemas';
import type { SalaryRevision } from '../../models/SalaryRevision';
import { getMonthOfDate } from '../dates/isoMonths';

/** The latest revision that starts in or before `month`. `revisions` is in ascending order. */
export function findRevisionInForce(
  revisions: SalaryRevision[],
  month: IsoMonth,
): SalaryRevision | undefined {
  return revisions.findLast((revision) => getMonthOfDate(revision.effectiveFrom) <= month);
}
