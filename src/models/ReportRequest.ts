import type { DateRange, IsoMonth } from './fieldSchemas';

export const REPORT_TYPES = {
  salarySlip: { subject: 'salary', format: 'pdf', fileStem: 'salary-slip' },
  attendanceReport: { subject: 'attendance', format: 'pdf', fileStem: 'attendance' },
  expenseReport: { subject: 'expenses', format: 'pdf', fileStem: 'expenses' },
  salaryCsv: { subject: 'salary', format: 'csv', fileStem: 'salary-estimate' },
  attendanceCsv: { subject: 'attendance', format: 'csv', fileStem: 'attendance' },
  expenseCsv: { subject: 'expenses', format: 'csv', fileStem: 'expenses' },
} as const;

export type ReportType = keyof typeof REPORT_TYPES;
export type ReportSubject = (typeof REPORT_TYPES)[ReportType]['subject'];
export type ReportFormat = (typeof REPORT_TYPES)[ReportType]['format'];
export type ReportPeriod = { month: IsoMonth } | DateRange;

/** A type alias, because React Navigation's route parameters need an index signature. */
export type ReportRequest = { type: ReportType; period: ReportPeriod };

// A phone lays out a whole PDF in memory, so PDFs have the lower limits.
export const MAX_REPORT_MONTH_COUNTS: Record<ReportFormat, number> = { pdf: 12, csv: 120 };
export const MAX_PDF_EXPENSE_COUNT = 3000;
