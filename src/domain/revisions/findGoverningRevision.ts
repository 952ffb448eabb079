import type { IsoMonth } from '../../models/fieldSchemas';
import type { SalaryRevision } from '../../models/SalaryRevision';
import { findRevisionInForce } from '../salary/findRevisionInForce';

/** The revision in force in `month`, or the first revision for a month that precedes it. */
export function findGoverningRevision(
  revisions: SalaryRevision[],
  month: IsoMonth,
): SalaryRevision | undefined {
  return findRevisionInForce(revisions, month) ?? revisions[0];
}
