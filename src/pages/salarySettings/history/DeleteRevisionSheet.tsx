import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { Notice } from '../../../components/feedback/Notice';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { RevisionSpan } from '../../../domain/revisions/getRevisionSpan';
import { useOfferUndo } from '../../../hooks/useOfferUndo';
import { useWrite } from '../../../hooks/useWrite';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { addRevision, deleteRevision } from '../../../redux/thunks/revisionThunks';
import { describeAffectedMonths, describeRate } from '../describeRevision';

export function DeleteRevisionSheet({ span }: { span: RevisionSpan }) {
  const localization = useLocalization();
  const { t } = localization;
  const runWrite = useWrite();
  const offerUndo = useOfferUndo();
  const { revision, previous, next } = span;

  function describeReplacement(): string {
    if (previous) {
      return t('payHistory.deleteUsesPrevious', { rate: describeRate(previous, localization) });
    }
    if (next) return t('payHistory.deleteUsesNext', { rate: describeRate(next, localization) });
    return t('payHistory.deleteLast');
  }

  async function deleteWithUndo() {
    const { ok } = await runWrite(deleteRevision(revision));
    if (ok) offerUndo(t('payHistory.deleted'), addRevision(revision));
  }

  return (
    <ConfirmSheet
      title={t('payHistory.deleteTitle')}
      message={describeReplacement()}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => void deleteWithUndo()}
    >
      {(previous ?? next) && (
        <Notice
          tone="warning"
          icon={Warning2}
          message={describeAffectedMonths(span, localization)}
        />
      )}
    </ConfirmSheet>
  );
}
