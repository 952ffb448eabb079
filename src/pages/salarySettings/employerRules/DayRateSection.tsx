import { Section } from '../../../components/layout/Section';
import { RadioRow } from '../../../components/rows/RadioRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { calculateDayRate } from '../../../domain/revisions/payExamples';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { DAY_RATE_BASES, type SalaryProfile } from '../../../models/SalaryProfile';
import type { EmployerRulesFieldsProps } from './useEmployerRulesForm';

export function DayRateSection({ form, exampleInput }: EmployerRulesFieldsProps) {
  const { t, formatMoney, formatMonth } = useLocalization();

  function describeDayRate(dayRateBasis: SalaryProfile['dayRateBasis']): string {
    const { amount, divisor } = calculateDayRate(exampleInput, { dayRateBasis });
    const basic = formatMoney(exampleInput.profile.basicMonthly, { decimals: 'auto' });
    return t('employerRules.dayRateExample', { basic, divisor, amount: formatMoney(amount) });
  }

  return (
    <Section
      title={t('employerRules.dayRate')}
      footnote={t('employerRules.examplesMonth', { month: formatMonth(exampleInput.month) })}
    >
      <RowGroup>
        {DAY_RATE_BASES.map((basis) => (
          <RadioRow
            key={basis}
            title={t(`dayRateBasis.${basis}`)}
            subtitle={describeDayRate(basis)}
            isSelected={basis === form.values.dayRateBasis}
            onSelect={() => form.setValue('dayRateBasis', basis)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
