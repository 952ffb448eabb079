import type { ReportRecords } from '../domain/reports/ReportRecords';
import { REPORT_TYPES, type ReportRequest } from '../models/ReportRequest';
import type { AppServices } from '../services/AppServices';
import type { CachedFile } from '../services/FileService';
import { buildCsvPreview } from './csv/buildCsvPreview';
import { buildCsvTable } from './csv/buildCsvTable';
import { serializeCsv } from './csv/serializeCsv';
import { getReportFileName } from './getReportFileName';
import { buildHtmlDocument } from './html/buildHtmlDocument';
import { buildPdfContent } from './pdf/buildPdfContent';
import type { ReportContext } from './ReportContext';

interface RenderedReport {
  previewHtml: string;
  /** Puts the report in the cache. It is separate, so that a long report is previewed meanwhile. */
  createFile: () => Promise<CachedFile>;
}

export async function renderReport(
  request: ReportRequest,
  records: ReportRecords,
  context: ReportContext,
  { pdfRenderer, fileService }: Pick<AppServices, 'pdfRenderer' | 'fileService'>,
): Promise<RenderedReport> {
  const { localization } = context;
  const { readFont, printToFile } = pdfRenderer;
  const fileName = getReportFileName(request);

  if (REPORT_TYPES[request.type].format === 'csv') {
    const table = buildCsvTable(records, localization);
    const preview = buildCsvPreview(fileName, table, localization);
    return {
      previewHtml: await buildHtmlDocument(preview, localization, readFont),
      createFile: () => fileService.writeCacheFile(fileName, 'text/csv', serializeCsv(table)),
    };
  }

  const html = await buildHtmlDocument(buildPdfContent(records, context), localization, readFont);
  return {
    previewHtml: html,
    createFile: async () =>
      fileService.moveToCache(await printToFile(html), fileName, 'application/pdf'),
  };
}
