import type { Localization } from '../../i18n/createLocalization';
import { RADII } from '../../theme/metrics';
import { PALETTES } from '../../theme/palettes';
import type { HtmlContent } from '../html/buildHtmlDocument';
import { escapeHtml } from '../html/escapeHtml';
import type { CsvTable } from './createCsvTable';

const MAX_PREVIEW_ROW_COUNT = 200;
const NUMBER_PATTERN = /^\d+(\.\d+)?$/;

const colors = PALETTES.light;

const STYLES = `
  body { font-size: 13px; }
  main { display: flex; flex-direction: column; max-height: 100vh; overflow: hidden; border-radius: ${RADII.card}px; background: ${colors.surface}; }
  main > div { overflow: auto; }
  table { min-width: 100%; white-space: nowrap; }
  th, td { padding: 10px 14px; border-bottom: 1px solid ${colors.divider}; }
  th { background: ${colors.tones.accent.tint}; }
  thead th { position: sticky; top: 0; padding-block: 12px; }
  td + td { border-inline-start: 1px solid ${colors.divider}; }
  .number { font-variant-numeric: tabular-nums; text-align: end; }
  .transposed { width: 100%; table-layout: fixed; white-space: normal; overflow-wrap: anywhere; }
  footer { margin-top: -1px; padding: 12px 14px; border-top: 1px solid ${colors.divider}; font-size: 12px; line-height: 18px; color: ${colors.textSecondary}; }
  footer b { display: block; color: ${colors.text}; }
`;

function renderCell(tag: 'th' | 'td', text = '', isNumber = false): string {
  return `<${tag}${isNumber ? ' class="number"' : ''}><bdi>${escapeHtml(text)}</bdi></${tag}>`;
}

function renderTable(headings: string[], rows: string[][]): string {
  const numberColumns = headings.map((_, index) =>
    rows.every((row) => NUMBER_PATTERN.test(row[index] ?? '')),
  );
  function renderRow(tag: 'th' | 'td', texts: string[]): string {
    const cells = numberColumns.map((isNumber, index) => renderCell(tag, texts[index], isNumber));
    return `<tr>${cells.join('')}</tr>`;
  }
  return `<table>
    <thead>${renderRow('th', headings)}</thead>
    <tbody>${rows.map((row) => renderRow('td', row)).join('')}</tbody>
  </table>`;
}

/** A single row fits a phone with its columns turned into lines. */
function renderTransposedRow(headings: string[], row: string[]): string {
  const lines = headings.map(
    (heading, index) => `<tr>${renderCell('th', heading)}${renderCell('td', row[index])}</tr>`,
  );
  return `<table class="transposed">${lines.join('')}</table>`;
}

/** The first rows of a CSV file. */
export function buildCsvPreview(
  title: string,
  { headings, rows }: CsvTable,
  { t }: Localization,
): HtmlContent {
  const isSingleRow = rows.length === 1;
  const tableHtml = isSingleRow
    ? renderTransposedRow(headings, rows.flat())
    : renderTable(headings, rows.slice(0, MAX_PREVIEW_ROW_COUNT));
  const rowCountText =
    rows.length > MAX_PREVIEW_ROW_COUNT
      ? t('reportPreview.firstRows', { shown: MAX_PREVIEW_ROW_COUNT, total: rows.length })
      : t('reportPreview.rowCount', { count: rows.length });
  const hint = isSingleRow ? '' : t('reportPreview.scrollHint');

  const body = `<main>
    <div>${tableHtml}</div>
    <footer><b>${escapeHtml(rowCountText)}</b>${escapeHtml(hint)}</footer>
  </main>`;
  return { title, styles: STYLES, body };
}
