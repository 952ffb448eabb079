import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { LinkButton } from '../../components/controls/LinkButton';
import { Screen } from '../../components/layout/Screen';
import { FirstProfileFields } from '../../components/payProfile/FirstProfileFields';
import { useFirstProfileForm } from '../../components/payProfile/useFirstProfileForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useWrite } from '../../hooks/useWrite';
import { listStarterCategories } from '../../i18n/listStarterCategories';
import type { SalaryProfile } from '../../models/SalaryProfile';
import { finishSetup } from '../../redux/thunks/setupThunks';

export function SetupScreen() {
  const { t } = useTranslation();
  const runWrite = useWrite();

  /** The navigator leaves the first run by itself once this succeeds. */
  async function saveSetup(profile: SalaryProfile | null) {
    const { ok } = await runWrite(finishSetup(profile, listStarterCategories(t)));
    return ok;
  }

  const form = useFirstProfileForm(saveSetup);
  useDiscardGuard(form.isDirty);

  return (
    <Screen
      title={t('setup.title')}
      action={
        <LinkButton label={t('setup.skip')} isCentered onPress={() => void saveSetup(null)} />
      }
      footer={<Button label={t('setup.save')} isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <FirstProfileFields form={form} />
    </Screen>
  );
}
