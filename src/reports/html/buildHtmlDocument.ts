import type { Localization } from '../../i18n/createLocalization';
import type { PdfRenderer } from '../../services/PdfRenderer';
import { PALETTES } from '../../theme/palettes';
import { escapeHtml } from './escapeHtml';
import { selectFonts, type ReportFont } from './selectFonts';

export interface HtmlContent {
  title: string;
  styles: string;
  /** HTML in which all text is already escaped. */
  body: string;
}

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

const BASE_STYLES = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; }
  body { font-size: 14px; font-weight: 500; line-height: 20px; color: ${PALETTES.light.text}; }
  table { border-spacing: 0; }
  th, td { text-align: start; }
`;

function buildFontFaces(fonts: ReportFont[], readFont: PdfRenderer['readFont']) {
  // Printing does not wait for fonts. With `swap`, a late font gives system glyphs, not blanks.
  const fontFaces = fonts.flatMap(({ family, files }) =>
    Object.entries(files).map(
      async ([weight, file]) => `@font-face {
        font-family: '${family}'; font-weight: ${weight}; font-display: swap;
        src: url(data:font/woff2;base64,${await readFont(file)}) format('woff2');
      }`,
    ),
  );
  return Promise.all(fontFaces);
}

/** A self-contained document that embeds the fonts for the scripts in its body. */
export async function buildHtmlDocument(
  { title, styles, body }: HtmlContent,
  { language, direction }: Localization,
  readFont: PdfRenderer['readFont'],
): Promise<string> {
  const fonts = selectFonts(body, language);
  const fontFaces = await buildFontFaces(fonts, readFont);
  const fontFamilies = fonts.map(({ family }) => `'${family}'`).join(', ');

  // With `dir="rtl"` on the root, Chromium shifts a scaled print off the edge of the paper.
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no">
  <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
  <title>${escapeHtml(title)}</title>
  <style>
    ${fontFaces.join('\n')}
    body { font-family: ${fontFamilies}, sans-serif; }
    ${BASE_STYLES}
    ${styles}
  </style>
</head>
<body><div dir="${direction}">${body}</div></body>
</html>`;
}
