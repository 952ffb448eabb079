import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';

export function SalarySettingsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')} />;
}
