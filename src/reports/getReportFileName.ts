import { REPORT_TYPES, type ReportRequest } from '../models/ReportRequest';

/** ASCII in every language, so that any file system and messaging app keeps the name. */
export function getReportFileName({ type, period }: ReportRequest): string {
  const { fileStem, format } = REPORT_TYPES[type];
  const periodText = 'month' in period ? period.month : `${period.start}-to-${period.end}`;
  return `dayworth-${fileStem}-${periodText}.${format}`;
}
