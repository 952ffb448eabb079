import type { PdfRenderer } from '../../src/services/PdfRenderer';
import type { PreviewOptions } from '../preview/previewOptions';

export function createBrowserPdfRenderer(options: PreviewOptions): PdfRenderer {
  return options;
}
