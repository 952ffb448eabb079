import { downloadFontAsset } from '../../src/infrastructure/pdf/downloadFontAsset';
import type { FontFile, HtmlPreviewProps, PdfRenderer } from '../../src/services/PdfRenderer';
import type { PreviewOptions } from '../preview/previewOptions';

async function fetchFont(file: FontFile): Promise<string> {
  const response = await fetch(await downloadFontAsset(file));
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function IframePreview({ html, label }: HtmlPreviewProps) {
  return <iframe title={label} sandbox="" srcDoc={html} style={{ flex: 1, border: 0 }} />;
}

/** A page cannot print to a file, so the "PDF" holds the HTML that a phone would print. */
export function createBrowserPdfRenderer({ fail }: PreviewOptions): PdfRenderer {
  return {
    readFont: fetchFont,
    printToFile(html) {
      if (fail === 'print') return Promise.reject(new Error('Injected failure: fail=print'));
      return Promise.resolve(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    },
    HtmlPreview: IframePreview,
  };
}
