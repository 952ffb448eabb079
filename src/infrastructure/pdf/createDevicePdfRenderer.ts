import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PdfRenderer } from '../../services/PdfRenderer';
import { downloadFontAsset } from './downloadFontAsset';
import { WebViewPreview } from './WebViewPreview';

const PRINT_TIMEOUT_MS = 120_000;

const PRINT_OPTIONS = {
  // A4 in points. The default is US Letter.
  width: 595,
  height: 842,
  margins: { top: 0, right: 0, bottom: 0, left: 0 },
  // Android would apply the device's font scale, and the rows would overflow their pages.
  textZoom: 100,
};

function printWithTimeout(html: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync exceeded ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    printToFileAsync({ ...PRINT_OPTIONS, html })
      .then(({ uri }) => resolve(uri), reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createDevicePdfRenderer(): PdfRenderer {
  // Concurrent print calls can hang on Android.
  const mutex = new Mutex();
  return {
    readFont: async (file) => new File(await downloadFontAsset(file)).base64(),
    printToFile: (html) => mutex.runExclusive(() => printWithTimeout(html)),
    HtmlPreview: WebViewPreview,
  };
}
