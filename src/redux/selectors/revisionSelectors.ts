import { createSelector } from '@reduxjs/toolkit';
import { findGoverningRevision } from '../../domain/revisions/findGoverningRevision';
import { getRevisionSpan } from '../../domain/revisions/getRevisionSpan';
import type { IsoMonth } from '../../models/fieldSchemas';
import type { RootState } from '../createStore';
import { selectRevisions } from './configurationSelectors';

/** In descending order of start month. */
export const selectRevisionSpans = createSelector([selectRevisions], (revisions) =>
  revisions.map((revision) => getRevisionSpan(revisions, revision)).reverse(),
);

/** Null without a profile. */
export const selectGoverningSpan = createSelector(
  [selectRevisions, (_state: RootState, month: IsoMonth) => month],
  (revisions, month) => {
    const revision = findGoverningRevision(revisions, month);
    return revision ? getRevisionSpan(revisions, revision) : null;
  },
);
