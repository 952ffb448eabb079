import { Notice } from '../../../components/feedback/Notice';
import { calculateFullMonth, type ExampleInput } from '../../../domain/revisions/payExamples';
import { describeSalaryLine } from '../../../i18n/describeSalaryLine';
import { useLocalization } from '../../../i18n/LocalizationProvider';

interface ContributionExampleProps {
  contribution: 'pf' | 'esic';
  exampleInput: ExampleInput;
}

export function ContributionExample({ contribution, exampleInput }: ContributionExampleProps) {
  const localization = useLocalization();
  const { t, formatMoney } = localization;
  // In a full month both eligibility bases compare the same wage.
  const breakdown = calculateFullMonth(exampleInput, { esicEligibilityBasis: 'fullMonthWage' });
  const aboveLimitLine = breakdown.deductionLines.find(({ type }) => type === 'esicAboveLimit');
  const message =
    contribution === 'esic' && aboveLimitLine
      ? describeSalaryLine(aboveLimitLine, localization).formula
      : t('payExamples.fullMonth');

  return <Notice tone="info" message={message} figure={formatMoney(breakdown[contribution])} />;
}
