import Coffee from 'iconsax-react-nativejs/dist/esm/Coffee';
import { View } from 'react-native';
import { BasicPayCard } from '../../components/payProfile/BasicPayCard';
import { DayWorthNotice } from '../../components/payProfile/DayWorthNotice';
import { PayrollModeSection } from '../../components/payProfile/PayrollModeSection';
import { RowGroup } from '../../components/rows/RowGroup';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { isAlternateOffOnWeeklyOff } from '../../domain/revisions/alternateOffs';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { ContributionsSection } from './contributions/ContributionsSection';
import { PayTermsScreen } from './editor/PayTermsScreen';
import type { EditTarget } from './editor/useEditTarget';
import { FullMonthNetNotice } from './FullMonthNetNotice';
import { PayComponentSection } from './payComponents/PayComponentSection';
import { RelatedScreensSection } from './RelatedScreensSection';
import { useSalarySettingsForm } from './useSalarySettingsForm';
import { useSectionScroll, type SalarySettingsSection } from './useSectionScroll';

interface SalarySettingsFormProps {
  target: EditTarget;
  initialSection?: SalarySettingsSection;
}

export function SalarySettingsForm({ target, initialSection }: SalarySettingsFormProps) {
  const { t, formatWeekday } = useLocalization();
  const { form, exampleInput, isBasicPayValid, changeMode } = useSalarySettingsForm(target);
  const { scrollRef, scrollIfPending } = useSectionScroll(initialSection);
  const { mode, paidLeave } = form.values;

  const alternateOffs = exampleInput.profile.alternateOffDayRule;
  const weeklyOffsHint =
    alternateOffs && isAlternateOffOnWeeklyOff(exampleInput.profile)
      ? t('salarySettings.replacesAlternateOffs', {
          weekday: formatWeekday(alternateOffs.weekday, 'long'),
        })
      : undefined;

  return (
    <PayTermsScreen
      title={t(target.isCorrection ? 'payHistory.correct' : 'settings.salarySettings')}
      target={target}
      scrollRef={scrollRef}
      isSaving={form.isSubmitting}
      onSave={form.submit}
    >
      <PayrollModeSection mode={mode} onChange={changeMode} />
      <BasicPayCard form={form} weeklyOffsHint={weeklyOffsHint} />
      {isBasicPayValid && <DayWorthNotice exampleInput={exampleInput} />}
      <View onLayout={(event) => scrollIfPending('leave', event)}>
        <RowGroup>
          <SwitchRow
            icon={Coffee}
            tone="violet"
            title={t('salarySettings.paidLeave')}
            subtitle={t(paidLeave ? 'salarySettings.paidLeaveOn' : 'salarySettings.paidLeaveOff')}
            isOn={paidLeave}
            onChange={(isOn) => form.setValue('paidLeave', isOn)}
          />
        </RowGroup>
      </View>
      <View onLayout={(event) => scrollIfPending('components', event)}>
        <PayComponentSection kind="allowance" form={form} exampleInput={exampleInput} />
      </View>
      <PayComponentSection kind="deduction" form={form} exampleInput={exampleInput} />
      <View onLayout={(event) => scrollIfPending('contributions', event)}>
        <ContributionsSection form={form} exampleInput={exampleInput} />
      </View>
      {isBasicPayValid && <FullMonthNetNotice exampleInput={exampleInput} />}
      <RelatedScreensSection target={target} isDirty={form.isDirty} />
    </PayTermsScreen>
  );
}
