import { readFile } from 'node:fs/promises';
import { extractText, getDocumentProxy } from 'unpdf';
import { createFakePdfRenderer } from '../test/fakes/createFakePdfRenderer';
import { renderTestReport } from '../test/renderTestReport';

const FONT_PACKAGE_PATTERN = /^(inter|noto-sans-[a-z]+)/;

/** iOS lays out A4 at 744 CSS pixels wide, and Android, like Chromium, at 794. */
export const PRINT_SCALES = { android: 1, ios: 794 / 744 };

function readFont(file) {
  const [packageName] = file.match(FONT_PACKAGE_PATTERN);
  const path = require.resolve(`@fontsource/${packageName}/files/${file}-normal.woff2`);
  return readFile(path, 'base64');
}

function toMillimetres(points) {
  return Math.round((points / 72) * 25.4);
}

/** Chromium embeds each font that it drew with, a system font too, as `/FontName /ABCDEF+Name`. */
function listFontNames(pdfBytes) {
  const matches = pdfBytes.toString('latin1').matchAll(/\/FontName \/[A-Z]{6}\+(\S+)/g);
  return [...new Set(Array.from(matches, ([, name]) => name))].sort();
}

async function measureTextMargins(pdfPage) {
  const [, , pageWidth] = pdfPage.view;
  const { items } = await pdfPage.getTextContent();
  const edges = items.flatMap(({ transform: [, , , , x], width }) => [x, x + width]);
  return {
    leftMm: toMillimetres(Math.min(...edges)),
    rightMm: toMillimetres(pageWidth - Math.max(...edges)),
  };
}

/** Prints a report's real HTML, with the real fonts, and reads the PDF back. */
export async function printReport(page, type, { scale = PRINT_SCALES.android, ...options }) {
  const pdfRenderer = { ...createFakePdfRenderer(), readFont };
  const { html } = await renderTestReport(type, { ...options, pdfRenderer });

  // Like expo-print, this prints at page load, without waiting for fonts.
  await page.setContent(html);
  const bytes = await page.pdf({ preferCSSPageSize: true, scale });

  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const firstPage = await pdf.getPage(1);
  const [, , width, height] = firstPage.view;
  return {
    pageSize: { widthMm: toMillimetres(width), heightMm: toMillimetres(height) },
    textMargins: await measureTextMargins(firstPage),
    fontNames: listFontNames(bytes),
    pageTexts: (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' ')),
    sectionCount: await page.locator('section').count(),
  };
}
