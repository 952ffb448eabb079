import type { IsoDate, IsoMonth } from '../../models/fieldSchemas';
import type { SalaryRevision } from '../../models/SalaryRevision';
import { getDateInMonth, shiftMonth } from '../dates/isoMonths';
import { findRevisionInForce } from '../salary/findRevisionInForce';
import { findGoverningRevision } from './findGoverningRevision';
import {
  applyChanges,
  diffPayTerms,
  hasChanges,
  omitChanges,
  type PayTermChanges,
} from './payTermChanges';

export interface RevisionEdit {
  /** Identifies the revision that the form showed. */
  effectiveFrom: IsoDate;
  changes: PayTermChanges;
}

/** Makes a revision start in `month`, with the terms that already govern that month. */
function splitAtMonth(revisions: SalaryRevision[], month: IsoMonth): SalaryRevision[] {
  const governingRevision = findGoverningRevision(revisions, month);
  if (!governingRevision) throw new Error('revisions must not be empty');
  const effectiveFrom = getDateInMonth(month, 1);
  return [
    ...revisions.filter((revision) => revision.effectiveFrom < effectiveFrom),
    { ...governingRevision, effectiveFrom },
    ...revisions.filter((revision) => revision.effectiveFrom > effectiveFrom),
  ];
}

function removeRepeatedTerms(revisions: SalaryRevision[]): SalaryRevision[] {
  return revisions.filter((revision, index) => {
    const previous = revisions[index - 1];
    return !previous || hasChanges(diffPayTerms(previous, revision));
  });
}

/**
 * Applies `edit` from `startMonth`, and leaves the terms of earlier months as they are. A change
 * carries into later revisions until one of them sets the same field or component itself.
 */
export function reviseFromMonth(
  revisions: SalaryRevision[],
  edit: RevisionEdit,
  startMonth: IsoMonth,
  hasEarlierAttendance: boolean,
): SalaryRevision[] {
  // Earlier attendance that relies on the first revision needs its own copy of the old terms.
  const previousMonth = shiftMonth(startMonth, -1);
  const needsCopy = hasEarlierAttendance && !findRevisionInForce(revisions, previousMonth);
  const splitRevisions = splitAtMonth(
    needsCopy ? splitAtMonth(revisions, previousMonth) : revisions,
    startMonth,
  );

  const startDate = getDateInMonth(startMonth, 1);
  let { changes } = edit;
  const changedRevisions = splitRevisions.map((revision, index) => {
    if (revision.effectiveFrom < startDate) return revision;
    const previous = splitRevisions[index - 1];
    const isLater =
      revision.effectiveFrom > startDate && revision.effectiveFrom > edit.effectiveFrom;
    if (previous && isLater) changes = omitChanges(changes, diffPayTerms(previous, revision));
    return applyChanges(revision, changes);
  });
  return removeRepeatedTerms(changedRevisions);
}
