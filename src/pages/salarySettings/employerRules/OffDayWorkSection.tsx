import { StyleSheet, View } from 'react-native';
import { AmountField } from '../../../components/fields/AmountField';
import { Section } from '../../../components/layout/Section';
import { RadioRow } from '../../../components/rows/RadioRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import {
  calculateHolidayOtPay,
  calculateOffDayPay,
  EXAMPLE_OT_HOURS,
} from '../../../domain/revisions/payExamples';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { OFF_DAY_WORK_POLICIES, type SalaryProfile } from '../../../models/SalaryProfile';
import type { EmployerRulesFieldsProps } from './useEmployerRulesForm';

export function OffDayWorkSection({ form, exampleInput }: EmployerRulesFieldsProps) {
  const { t, formatMoney } = useLocalization();

  function describePolicy(offDayWorkPolicy: SalaryProfile['offDayWorkPolicy']) {
    const pay = calculateOffDayPay(exampleInput, { offDayWorkPolicy });
    if (pay === null) return undefined;
    const amount = formatMoney(pay, { decimals: 'auto' });
    return t('employerRules.offDayWorkExample', { hours: EXAMPLE_OT_HOURS, amount });
  }

  return (
    <Section title={t('employerRules.offDayWork')}>
      <RowGroup>
        {exampleInput.profile.mode !== 'fixed' &&
          OFF_DAY_WORK_POLICIES.map((policy) => (
            <RadioRow
              key={policy}
              title={t(`employerRules.offDayWorkPolicies.${policy}`)}
              subtitle={describePolicy(policy)}
              isSelected={policy === form.values.offDayWorkPolicy}
              onSelect={() => form.setValue('offDayWorkPolicy', policy)}
            />
          ))}
        <View style={styles.rateField}>
          <AmountField
            {...form.bindTextField('offDayOtRatePerHour')}
            label={t('employerRules.offDayOtRate')}
            placeholder={t('employerRules.usualRate')}
            suffix={t('payProfile.perHour')}
            hint={t('employerRules.offDayOtExample', {
              hours: EXAMPLE_OT_HOURS,
              amount: formatMoney(calculateHolidayOtPay(exampleInput), { decimals: 'auto' }),
            })}
          />
        </View>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  rateField: { paddingVertical: 14 },
});
