import type { Localization } from '../../i18n/createLocalization';
import { RADII, SPACING } from '../../theme/metrics';
import { PALETTES } from '../../theme/palettes';
import type { HtmlContent } from '../html/buildHtmlDocument';
import { escapeHtml } from '../html/escapeHtml';
import type { CsvTable } from './CsvTable';

const MAX_PREVIEW_ROW_COUNT = 200;
const NUMBER_PATTERN = /^\d+(\.\d+)?$/;

const colors = PALETTES.light;

const STYLES = `
  body { padding: 0 ${SPACING.gutter}px; font-size: 13px; }
  main { display: flex; flex-direction: column; max-height: 100vh; overflow: hidden; border-radius: ${RADII.card}px; background: ${colors.surface}; }
  main > div { overflow: auto; }
  table { width: max-content; min-width: 100%; }
  th, td { padding: 10px 14px; border-bottom: 1px solid ${colors.divider}; white-space: nowrap; }
  th { position: sticky; top: 0; padding-block: 12px; background: ${colors.tones.accent.tint}; }
  td + td { border-inline-start: 1px solid ${colors.divider}; }
  .number { font-variant-numeric: tabular-nums; text-align: end; }
  footer { padding: 12px 14px; font-size: 12px; line-height: 18px; color: ${colors.textSecondary}; }
  footer b { display: block; color: ${colors.text}; }
`;

/** The first rows of `table`, as they are in the file. */
export function buildCsvPreview(title: string, table: CsvTable, { t }: Localization): HtmlContent {
  const rows = table.rows.slice(0, MAX_PREVIEW_ROW_COUNT);
  const columnClasses = table.headings.map((_, index) =>
    rows.every((row) => NUMBER_PATTERN.test(row[index] ?? '')) ? 'number' : 'text',
  );
  const rowCountText =
    rows.length < table.rows.length
      ? t('reportPreview.firstRows', { shown: rows.length, total: table.rows.length })
      : t('reportPreview.rowCount', { count: rows.length });

  function renderRow(cells: string[], tag: 'th' | 'td'): string {
    const cellsHtml = columnClasses.map(
      (className, index) =>
        `<${tag} class="${className}"><bdi>${escapeHtml(cells[index] ?? '')}</bdi></${tag}>`,
    );
    return `<tr>${cellsHtml.join('')}</tr>`;
  }

  const body = `<main>
    <div><table>
      <thead>${renderRow(table.headings, 'th')}</thead>
      <tbody>${rows.map((row) => renderRow(row, 'td')).join('')}</tbody>
    </table></div>
    <footer><b>${escapeHtml(rowCountText)}</b>${escapeHtml(t('reportPreview.scrollHint'))}</footer>
  </main>`;
  return { title, styles: STYLES, body };
}
