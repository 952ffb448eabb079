import { createElement } from 'react';

/**
 * `printedDocuments` maps the URI of each printed file to its HTML, and `readFonts` lists the font
 * files read. The preview is an element with an `html` prop.
 */
export function createFakePdfRenderer() {
  const printedDocuments = new Map();
  const readFonts = [];
  return {
    printedDocuments,
    readFonts,
    async readFont(file) {
      readFonts.push(file);
      return btoa(file);
    },
    async printToFile(html) {
      const uri = `file:///cache/Print/${printedDocuments.size}.pdf`;
      printedDocuments.set(uri, html);
      return uri;
    },
    HtmlPreview: ({ html, label }) => createElement('HtmlPreview', { html, 'aria-label': label }),
  };
}
