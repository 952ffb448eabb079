import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../redux/hooks';
import {
  selectCurrentMonth,
  selectPayCycleStartDay,
} from '../../redux/selectors/payMonthSelectors';
import { Footnote } from '../text/Footnote';
import { BasicPayCard } from './BasicPayCard';
import { DayWorthNotice } from './DayWorthNotice';
import { PayrollModeSection } from './PayrollModeSection';
import type { FirstProfileForm } from './useFirstProfileForm';

/** The few questions that a user without a profile answers. */
export function FirstProfileFields({ form }: { form: FirstProfileForm }) {
  const { t } = useTranslation();
  const month = useAppSelector(selectCurrentMonth);
  const payCycleStartDay = useAppSelector(selectPayCycleStartDay);
  const profile = form.draftProfile;

  return (
    <>
      <PayrollModeSection
        mode={form.values.mode}
        onChange={(mode) => form.setValue('mode', mode)}
      />
      <BasicPayCard form={form} />
      {profile && (
        <DayWorthNotice exampleInput={{ month, payCycleStartDay, profile, components: [] }} />
      )}
      <Footnote>{t('payProfile.moreLater')}</Footnote>
    </>
  );
}
