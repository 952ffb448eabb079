import { MAX_PDF_EXPENSE_COUNT, type ReportFormat } from '../../models/ReportRequest';
import { hasRecordedPay } from '../salary/hasRecordedPay';
import type { ReportRecords } from './ReportRecords';

export type ReportRecordsError = 'noAttendance' | 'noExpenses' | 'tooManyExpenses';

/** Why `records` cannot become a report, or null if they can. */
export function findRecordsError(
  records: ReportRecords,
  format: ReportFormat,
): ReportRecordsError | null {
  switch (records.subject) {
    case 'salary':
      return records.payMonths.some(hasRecordedPay) ? null : 'noAttendance';
    case 'attendance':
      return records.payMonths.some(({ attendance }) => attendance.length > 0)
        ? null
        : 'noAttendance';
    case 'expenses':
      if (records.expenses.length === 0) return 'noExpenses';
      return format === 'pdf' && records.expenses.length > MAX_PDF_EXPENSE_COUNT
        ? 'tooManyExpenses'
        : null;
  }
}
