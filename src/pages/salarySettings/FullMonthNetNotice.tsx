import { Notice } from '../../components/feedback/Notice';
import { calculateFullMonth, type ExampleInput } from '../../domain/revisions/payExamples';
import { useLocalization } from '../../i18n/LocalizationProvider';

export function FullMonthNetNotice({ exampleInput }: { exampleInput: ExampleInput }) {
  const { t, formatMoney } = useLocalization();
  const { net } = calculateFullMonth(exampleInput);
  return (
    <Notice tone="success" message={t('payExamples.fullMonthNet')} figure={formatMoney(net)} />
  );
}
