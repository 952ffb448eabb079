import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Screen } from '../../../components/layout/Screen';
import type { ScreenBodyProps } from '../../../components/layout/ScreenBody';
import { getStartMonth } from '../../../domain/revisions/getRevisionSpan';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { describeAffectedMonths, describeSpan } from '../describeRevision';
import type { EditTarget } from './useEditTarget';

interface PayTermsScreenProps extends Omit<ScreenBodyProps, 'footer'> {
  title: string;
  target: EditTarget;
  isSaving: boolean;
  onSave: () => void;
}

/** The frame of a form that edits a revision. */
export function PayTermsScreen({
  target,
  isSaving,
  onSave,
  children,
  ...screenProps
}: PayTermsScreenProps) {
  const localization = useLocalization();
  const { t, formatMonth } = localization;
  // Otherwise the latest revision's "From March" would read as the start month of the edit.
  const isSpanVisible = target.isCorrection || target.lastMonth !== null;

  return (
    <Screen
      {...screenProps}
      overline={isSpanVisible ? describeSpan(target, localization) : undefined}
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={onSave} />}
    >
      {target.isCorrection && (
        <Notice
          tone="warning"
          icon={Warning2}
          message={describeAffectedMonths(target, localization)}
        />
      )}
      {!target.isCorrection && target.next && (
        <Notice
          tone="info"
          icon={InfoCircle}
          message={t('payHistory.laterChange', { month: formatMonth(getStartMonth(target.next)) })}
        />
      )}
      {children}
    </Screen>
  );
}
