import type { ReportRecords } from '../../domain/reports/ReportRecords';
import type { HtmlContent } from '../html/buildHtmlDocument';
import { PAGE_STYLES } from '../layout/pageStyles';
import { PREVIEW_STYLES } from '../layout/previewStyles';
import { renderPages, type ReportSection } from '../layout/renderPages';
import type { ReportContext } from '../ReportContext';
import { buildAttendanceSection } from './buildAttendanceSection';
import { buildExpenseSection } from './buildExpenseSection';
import { buildSlipSection } from './buildSlipSection';

function buildSections(records: ReportRecords, context: ReportContext): ReportSection[] {
  switch (records.subject) {
    case 'salary':
      return records.payMonths.map((payMonth) => buildSlipSection(payMonth, context));
    case 'attendance':
      return records.payMonths.map((payMonth) => buildAttendanceSection(payMonth, context));
    case 'expenses':
      return [buildExpenseSection(records, context)];
  }
}

/** The pages of a PDF. The same HTML is printed and previewed. */
export function buildPdfContent(records: ReportRecords, context: ReportContext): HtmlContent {
  const title = context.localization.t(`reports.titles.pdf.${records.subject}`);
  return {
    title,
    styles: PAGE_STYLES + PREVIEW_STYLES,
    body: renderPages(title, buildSections(records, context), context.localization),
  };
}
