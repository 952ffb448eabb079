import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';

export function ReportPreviewScreen({
  route,
}: StaticScreenProps<{ type: 'salarySlip'; period: { month: string } }>) {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')} overline={route.params.period.month} />;
}
