import { getPeriodPhase } from '../../domain/dates/payPeriods';
import type { DateRange } from '../../models/fieldSchemas';
import type { ReportContext } from '../ReportContext';

/** The dates of `period`, with a remark if it has not ended. */
export function describePeriod(
  period: DateRange,
  { today, localization }: ReportContext,
): string[] {
  const { t, formatDate, formatDateRange } = localization;
  const dates = formatDateRange(period, 'dayMonthYear');
  switch (getPeriodPhase(period, today)) {
    case 'past':
      return [dates];
    case 'running':
      return [dates, t('reportPdf.runningPeriod', { today: formatDate(today, 'dayMonth') })];
    case 'future':
      return [dates, t('reportFile.phase.future')];
  }
}
