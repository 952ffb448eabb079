import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';

export function SetupScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')} />;
}
