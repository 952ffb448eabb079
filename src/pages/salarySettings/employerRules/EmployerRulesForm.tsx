import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { PayTermsScreen } from '../editor/PayTermsScreen';
import type { EditTarget } from '../editor/useEditTarget';
import { AlternateOffsCard } from './AlternateOffsCard';
import { DayRateSection } from './DayRateSection';
import { JoinDateSection } from './JoinDateSection';
import { OffDayWorkSection } from './OffDayWorkSection';
import { PayCycleSection } from './PayCycleSection';
import { useEmployerRulesForm } from './useEmployerRulesForm';

export function EmployerRulesForm({ target }: { target: EditTarget }) {
  const { t } = useTranslation();
  const { form, exampleInput } = useEmployerRulesForm(target);

  return (
    <PayTermsScreen
      title={t('employerRules.title')}
      target={target}
      isSaving={form.isSubmitting}
      onSave={form.submit}
    >
      <AppText isSecondary style={styles.introduction}>
        {t('employerRules.introduction')}
      </AppText>
      <PayCycleSection month={target.month} />
      {exampleInput.profile.mode === 'monthly' && (
        <DayRateSection form={form} exampleInput={exampleInput} />
      )}
      <AlternateOffsCard form={form} exampleInput={exampleInput} />
      <OffDayWorkSection form={form} exampleInput={exampleInput} />
      <JoinDateSection form={form} exampleInput={exampleInput} />
    </PayTermsScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 4 },
});
