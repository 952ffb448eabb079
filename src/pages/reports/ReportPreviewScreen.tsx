import type { StaticScreenProps } from '@react-navigation/native';
import UserEdit from 'iconsax-react-nativejs/dist/esm/UserEdit';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { REPORT_TYPES, type ReportRequest } from '../../models/ReportRequest';
import { NamesSheet } from './NamesSheet';
import { ReportProgress } from './ReportProgress';
import { ReportViewer } from './ReportViewer';
import { UnavailableReport } from './UnavailableReport';
import { useReport } from './useReport';

export function ReportPreviewScreen({ route }: StaticScreenProps<ReportRequest>) {
  const { type, period } = route.params;
  const { subject, format } = REPORT_TYPES[type];
  const { t, formatMonthTitle, formatDateRange } = useLocalization();
  const openSheet = useOpenSheet();
  const { report, retryReport } = useReport(route.params);
  const isRendered = report.status === 'rendered';

  return (
    <Screen
      title={t(`reports.titles.${format}.${subject}`)}
      overline={
        'month' in period ? formatMonthTitle(period.month) : formatDateRange(period, 'numeric')
      }
      hasCustomBody={isRendered}
      action={
        isRendered &&
        format === 'pdf' && (
          <IconButton
            label={t('reportNames.title')}
            icon={UserEdit}
            onPress={() => openSheet(<NamesSheet />)}
          />
        )
      }
    >
      {report.status === 'loading' && <ReportProgress />}
      {report.status === 'unavailable' && <UnavailableReport error={report.error} />}
      {report.status === 'failed' && (
        <EmptyState
          icon={Warning2}
          tone="danger"
          title={t('reportPreview.failedTitle')}
          message={t('reportPreview.failedMessage')}
        >
          <Button label={t('common.retry')} onPress={retryReport} />
        </EmptyState>
      )}
      {isRendered && <ReportViewer html={report.previewHtml} file={report.file} />}
    </Screen>
  );
}
