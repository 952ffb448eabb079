import { Button } from '../../components/controls/Button';
import { showToast } from '../../components/feedback/showToast';
import { Screen } from '../../components/layout/Screen';
import { FirstProfileFields } from '../../components/payProfile/FirstProfileFields';
import { useFirstProfileForm } from '../../components/payProfile/useFirstProfileForm';
import { getDateInMonth } from '../../domain/dates/isoMonths';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useWrite } from '../../hooks/useWrite';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { IsoMonth } from '../../models/fieldSchemas';
import type { SalaryProfile } from '../../models/SalaryProfile';
import { useAppSelector } from '../../redux/hooks';
import { selectCurrentMonth } from '../../redux/selectors/payMonthSelectors';
import { addRevision } from '../../redux/thunks/revisionThunks';

/** Setup for a user who skipped it. The revision covers both `month` and the current month. */
export function FirstRevisionForm({ month }: { month?: IsoMonth }) {
  const { t, formatMonth } = useLocalization();
  const runWrite = useWrite();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const startMonth = month && month < currentMonth ? month : currentMonth;
  const form = useFirstProfileForm(saveProfile);
  const leaveScreen = useDiscardGuard(form.isDirty);

  async function saveProfile(profile: SalaryProfile): Promise<boolean> {
    const effectiveFrom = getDateInMonth(startMonth, 1);
    const { ok } = await runWrite(addRevision({ effectiveFrom, profile, components: [] }));
    if (ok) {
      showToast({ type: 'success', message: t('salarySettings.saved') });
      leaveScreen();
    }
    return ok;
  }

  return (
    <Screen
      title={t('pay.setUpSalary')}
      overline={t('startMonth.from', { month: formatMonth(startMonth) })}
      footer={<Button label={t('common.save')} isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <FirstProfileFields form={form} />
    </Screen>
  );
}
