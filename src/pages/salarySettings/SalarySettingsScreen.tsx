import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import type { IsoMonth } from '../../models/fieldSchemas';

type SalarySettingsScreenProps = StaticScreenProps<
  { month?: IsoMonth; section?: 'leave' | 'contributions' | 'components' } | undefined
>;

export function SalarySettingsScreen({ route }: SalarySettingsScreenProps) {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')} overline={route.params?.month} />;
}
