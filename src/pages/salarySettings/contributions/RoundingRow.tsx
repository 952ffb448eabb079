import { SwitchRow } from '../../../components/rows/SwitchRow';
import { calculateMissedDayMonth } from '../../../domain/revisions/payExamples';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import type { SalarySettingsFieldsProps } from '../useSalarySettingsForm';

export function RoundingRow({ form, exampleInput }: SalarySettingsFieldsProps) {
  const { t, formatMoney } = useLocalization();

  function formatContributions(contributionRoundingEnabled: boolean): string {
    const { pf, esic } = calculateMissedDayMonth(exampleInput, { contributionRoundingEnabled });
    return formatMoney(pf + esic, { decimals: 'auto' });
  }

  const amount = formatContributions(true);
  const otherAmount = formatContributions(false);
  return (
    <SwitchRow
      title={t('contributions.rounding')}
      subtitle={
        amount === otherAmount
          ? t('contributions.roundingHint')
          : t('payExamples.missedDay', { amount, otherAmount })
      }
      isOn={form.values.contributionRoundingEnabled}
      onChange={(isOn) => form.setValue('contributionRoundingEnabled', isOn)}
    />
  );
}
