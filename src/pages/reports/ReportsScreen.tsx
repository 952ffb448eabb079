import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import type { ReportType } from '../../models/ReportRequest';
import { CsvSection } from './CsvSection';
import { DisclaimerNote } from './DisclaimerNote';
import { PdfSection } from './PdfSection';
import { PeriodCard } from './PeriodCard';
import { usePeriodSelection } from './usePeriodSelection';

export function ReportsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = usePeriodSelection();

  function openPreview(type: ReportType) {
    navigation.navigate('ReportPreview', { type, period: selection.period });
  }

  return (
    <Screen title={t('tabs.Reports')}>
      <PeriodCard selection={selection} />
      <PdfSection onSelect={openPreview} />
      <CsvSection onSelect={openPreview} />
      <DisclaimerNote />
    </Screen>
  );
}
