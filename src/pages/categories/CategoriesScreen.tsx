import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';

export function CategoriesScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')} />;
}
