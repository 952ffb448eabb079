import type { FormikValues } from 'formik';
import type * as z from 'zod';
import { showToast } from '../../../components/feedback/showToast';
import { useOpenSheet } from '../../../components/sheets/sheetContexts';
import { diffPayTerms, hasChanges } from '../../../domain/revisions/payTermChanges';
import type { PayTerms } from '../../../domain/revisions/PayTerms';
import type { RevisionEdit } from '../../../domain/revisions/reviseFromMonth';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSchemaForm, type SchemaForm } from '../../../hooks/useSchemaForm';
import { useWrite } from '../../../hooks/useWrite';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import type { IsoMonth } from '../../../models/fieldSchemas';
import {
  checkStartMonthRequired,
  correctRevision,
  saveEditFromMonth,
} from '../../../redux/thunks/revisionThunks';
import { StartMonthSheet } from './StartMonthSheet';
import type { EditTarget } from './useEditTarget';

/**
 * A form for some of a revision's terms. It saves only what the user changed, asks for a start month
 * where that matters, and then leaves the screen.
 */
export function usePayTermsForm<Values extends FormikValues>(
  target: EditTarget,
  initialValues: Values,
  schema: z.ZodType<PayTerms>,
): SchemaForm<Values> {
  const { t, formatMonth } = useLocalization();
  const openSheet = useOpenSheet();
  const runWrite = useWrite();
  const form = useSchemaForm({
    initialValues,
    schema,
    enableReinitialize: true,
    onSubmit: submitTerms,
  });
  const leaveScreen = useDiscardGuard(form.isDirty);

  /** A null `startMonth` corrects the revision. */
  async function saveEdit(edit: RevisionEdit, startMonth: IsoMonth | null): Promise<boolean> {
    const { ok } = await runWrite(
      startMonth ? saveEditFromMonth(edit, startMonth) : correctRevision(edit),
    );
    if (!ok) return false;
    const message = startMonth
      ? t('salarySettings.savedFrom', { month: formatMonth(startMonth) })
      : t('salarySettings.saved');
    showToast({ type: 'success', message });
    leaveScreen();
    return true;
  }

  async function submitTerms(terms: PayTerms): Promise<boolean> {
    const { revision, month, firstMonth, isCorrection } = target;
    const edit = { effectiveFrom: revision.effectiveFrom, changes: diffPayTerms(revision, terms) };
    // For a month before the first revision, saving unchanged terms extends them to that month.
    if (!hasChanges(edit.changes) && month >= firstMonth) {
      leaveScreen();
      return true;
    }
    if (isCorrection) return saveEdit(edit, null);

    const check = await runWrite(checkStartMonthRequired(revision));
    if (!check.ok) return false;
    const isStartMonthRequired = check.value || month !== firstMonth;
    if (!isStartMonthRequired) return saveEdit(edit, month);

    openSheet(
      <StartMonthSheet
        target={target}
        edit={edit}
        onSave={(startMonth) => saveEdit(edit, startMonth)}
      />,
    );
    return false;
  }

  return form;
}
