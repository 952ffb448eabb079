import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import type { IsoMonth } from '../../models/fieldSchemas';

type EmployerRulesScreenProps = StaticScreenProps<{ month?: IsoMonth } | undefined>;

export function EmployerRulesScreen({ route }: EmployerRulesScreenProps) {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')} overline={route.params?.month} />;
}
