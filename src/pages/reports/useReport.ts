import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { REPORT_TYPES, type ReportRequest, type ReportType } from '../../models/ReportRequest';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSettings } from '../../redux/selectors/configurationSelectors';
import { selectPayContext } from '../../redux/selectors/payMonthSelectors';
import { fetchReportRecords, type ReportError } from '../../redux/thunks/reportThunks';
import { renderReport } from '../../reports/renderReport';
import type { CachedFile } from '../../services/FileService';
import type { TelemetryAction } from '../../services/Telemetry';

type ReportState =
  | { status: 'loading' }
  | { status: 'unavailable'; error: ReportError }
  | { status: 'failed' }
  /** `file` is null while it is being created. */
  | { status: 'rendered'; previewHtml: string; file: CachedFile | null };

function getTelemetryAction(type: ReportType): TelemetryAction {
  if (type === 'salarySlip') return 'slip_generated';
  return REPORT_TYPES[type].format === 'pdf' ? 'report_generated' : 'csv_generated';
}

/** Generates the report, and does so again when the names on it or the pay terms change. */
export function useReport(request: ReportRequest) {
  const dispatch = useAppDispatch();
  const services = useServices();
  const localization = useLocalization();
  const payContext = useAppSelector(selectPayContext);
  const { employeeName, employerName } = useAppSelector(selectSettings);
  const [report, setReport] = useState<ReportState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;

    function updateReport(nextReport: ReportState) {
      if (!signal.aborted) setReport(nextReport);
    }

    async function generateReport() {
      updateReport({ status: 'loading' });
      const records = await dispatch(fetchReportRecords(request, payContext));
      if (!records.ok) {
        updateReport({ status: 'unavailable', error: records.error });
        return;
      }

      const context = { localization, today: payContext.today, employeeName, employerName };
      const { previewHtml, createFile } = await renderReport(
        request,
        records.value,
        context,
        services,
      );
      if (signal.aborted) return;
      updateReport({ status: 'rendered', previewHtml, file: null });
      updateReport({ status: 'rendered', previewHtml, file: await createFile() });
      services.telemetry.track(getTelemetryAction(request.type));
    }

    generateReport().catch((error: unknown) => {
      services.telemetry.recordError(error);
      updateReport({ status: 'failed' });
    });
    return () => abortController.abort();
  }, [
    dispatch,
    services,
    request,
    localization,
    payContext,
    employeeName,
    employerName,
    retryCount,
  ]);

  return { report, retryReport: () => setRetryCount(retryCount + 1) };
}
