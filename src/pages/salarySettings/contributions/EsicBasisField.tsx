import { Field } from '../../../components/fields/Field';
import { RadioRow } from '../../../components/rows/RadioRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { calculateFullMonth, calculateMissedDayMonth } from '../../../domain/revisions/payExamples';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { ESIC_ELIGIBILITY_BASES } from '../../../models/SalaryProfile';
import type { SalarySettingsFieldsProps } from '../useSalarySettingsForm';

export function EsicBasisField({ form, exampleInput }: SalarySettingsFieldsProps) {
  const { t, formatMoney } = useLocalization();
  const eligibilityWages = {
    earnedGross: calculateMissedDayMonth(exampleInput).gross,
    fullMonthWage: calculateFullMonth(exampleInput).gross,
  };

  return (
    <Field label={t('contributions.esicBasis')}>
      <RowGroup isPlain>
        {ESIC_ELIGIBILITY_BASES.map((basis) => (
          <RadioRow
            key={basis}
            title={t(`contributions.esicBases.${basis}`)}
            subtitle={t('contributions.esicBasisExample', {
              amount: formatMoney(eligibilityWages[basis]),
            })}
            isSelected={basis === form.values.esicEligibilityBasis}
            onSelect={() => form.setValue('esicEligibilityBasis', basis)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
