import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { toggleNumber } from '../../../components/controls/toggleNumber';
import { WeekdayPicker } from '../../../components/controls/WeekdayPicker';
import { Notice } from '../../../components/feedback/Notice';
import { Field } from '../../../components/fields/Field';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { calculateFullMonth } from '../../../domain/revisions/payExamples';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { MAX_ALTERNATE_OFF_COUNT } from '../../../models/SalaryProfile';
import { FieldGroup } from '../FieldGroup';
import type { EmployerRulesFieldsProps } from './useEmployerRulesForm';

const OCCURRENCES = [1, 2, 3, 4, 5] as const;

function AlternateOffFields({ form, exampleInput }: EmployerRulesFieldsProps) {
  const { t, formatMonth } = useLocalization();
  const { occurrences } = form.values;
  const occurrencesError = form.getError('occurrences');

  return (
    <FieldGroup>
      <Field
        label={t('employerRules.alternateWeekday')}
        hint={t('employerRules.alternateWeekdayHint')}
      >
        <WeekdayPicker
          role="radio"
          selectedWeekdays={[form.values.weekday]}
          disabledWeekdays={exampleInput.profile.weeklyOffs}
          onSelect={(weekday) => form.setValue('weekday', weekday)}
        />
      </Field>
      <Field
        label={t('employerRules.occurrences')}
        hint={t('employerRules.occurrencesLimit', { limit: MAX_ALTERNATE_OFF_COUNT })}
        error={occurrencesError}
      >
        <View style={styles.chips}>
          {OCCURRENCES.map((occurrence) => (
            <Chip
              key={occurrence}
              role="checkbox"
              text={t(`employerRules.occurrenceNames.${occurrence}`)}
              label={t(`employerRules.occurrenceNames.${occurrence}`)}
              isSelected={occurrences.includes(occurrence)}
              onPress={() => form.setValue('occurrences', toggleNumber(occurrences, occurrence))}
            />
          ))}
        </View>
      </Field>
      {occurrencesError === undefined && (
        <Notice
          tone="success"
          message={t('employerRules.alternateOffsExample', {
            month: formatMonth(exampleInput.month, 'month'),
            dayCount: calculateFullMonth(exampleInput).workingDayCount,
            otherDayCount: calculateFullMonth(exampleInput, { alternateOffDayRule: null })
              .workingDayCount,
          })}
        />
      )}
    </FieldGroup>
  );
}

export function AlternateOffsCard({ form, exampleInput }: EmployerRulesFieldsProps) {
  const { t } = useLocalization();
  return (
    <RowGroup>
      <View>
        <SwitchRow
          title={t('employerRules.alternateOffs')}
          subtitle={t('employerRules.alternateOffsHint')}
          isOn={form.values.hasAlternateOffs}
          onChange={(isOn) => form.setValue('hasAlternateOffs', isOn)}
        />
        {form.values.hasAlternateOffs && (
          <AlternateOffFields form={form} exampleInput={exampleInput} />
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: 4 },
});
