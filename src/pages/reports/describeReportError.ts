import type { TFunction } from 'i18next';
import { MONTHS_PER_YEAR } from '../../domain/dates/isoMonths';
import { MAX_PDF_EXPENSE_COUNT, MAX_REPORT_MONTH_COUNTS } from '../../models/ReportRequest';
import type { ReportError } from '../../redux/thunks/reportThunks';

function describeSolution(error: ReportError, t: TFunction): string {
  switch (error) {
    case 'pdfRangeTooLong':
      return t('reportErrors.pdfRangeTooLong.message', { limit: MAX_REPORT_MONTH_COUNTS.pdf });
    case 'csvRangeTooLong':
      return t('reportErrors.csvRangeTooLong.message', {
        limit: MAX_REPORT_MONTH_COUNTS.csv / MONTHS_PER_YEAR,
      });
    case 'tooManyExpenses':
      return t('reportErrors.tooManyExpenses.message', { limit: MAX_PDF_EXPENSE_COUNT });
    default:
      return t(`reportErrors.${error}.message`);
  }
}

export function describeReportError(error: ReportError, t: TFunction) {
  return { title: t(`reportErrors.${error}.title`), message: describeSolution(error, t) };
}
