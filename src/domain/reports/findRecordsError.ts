import { MAX_PDF_EXPENSE_COUNT, type ReportFormat } from '../../models/ReportRequest';
import type { EstimatedPayMonth, ReportRecords } from './ReportRecords';

export type ReportRecordsError = 'noAttendance' | 'noExpenses' | 'tooManyExpenses';

function hasPay({ attendance, adjustments, estimate }: EstimatedPayMonth): boolean {
  const isFixed = estimate.revision.profile.mode === 'fixed';
  return isFixed || attendance.length > 0 || adjustments.length > 0;
}

/** Why `records` cannot become a report, or null if they can. */
export function findRecordsError(
  records: ReportRecords,
  format: ReportFormat,
): ReportRecordsError | null {
  switch (records.subject) {
    case 'salary':
      return records.payMonths.some(hasPay) ? null : 'noAttendance';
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
