import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';

export function EmployerRulesScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')} />;
}
