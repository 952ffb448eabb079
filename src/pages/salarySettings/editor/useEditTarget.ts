import type { RevisionSpan } from '../../../domain/revisions/getRevisionSpan';
import type { IsoMonth } from '../../../models/fieldSchemas';
import { useAppSelector } from '../../../redux/hooks';
import { selectCurrentMonth } from '../../../redux/selectors/payMonthSelectors';
import { selectGoverningSpan } from '../../../redux/selectors/revisionSelectors';

export interface EditParams {
  /** Selects the revision that governs this month. Defaults to the current pay month. */
  month?: IsoMonth;
  /** Saves to all of that revision's months, without asking for a start month. */
  isCorrection?: boolean;
}

export type EditTarget = RevisionSpan & Required<EditParams>;

/** The revision that a screen's `params` select. Null without a profile. */
export function useEditTarget(params: EditParams = {}): EditTarget | null {
  const currentMonth = useAppSelector(selectCurrentMonth);
  const { month = currentMonth, isCorrection = false } = params;
  const span = useAppSelector((state) => selectGoverningSpan(state, month));
  return span && { ...span, month, isCorrection };
}
