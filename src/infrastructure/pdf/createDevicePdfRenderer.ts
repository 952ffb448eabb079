import type { PdfRenderer } from '../../services/PdfRenderer';

export function createDevicePdfRenderer(): PdfRenderer {
  return {};
}
