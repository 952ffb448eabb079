import { sumBy } from '../../domain/collections/sumBy';
import { escapeHtml } from '../html/escapeHtml';
import type { Block, Table } from './PageItem';
import { CELL_GAP, CONTENT_WIDTH, FONT_SIZES } from './pageMetrics';
import { estimateLineCount, estimateTextWidth } from './textMetrics';

interface Column {
  /** `detail` and `note` are smaller, and move below the title on a phone. */
  role: 'title' | 'detail' | 'note';
  heading: string;
  /** In pixels. The one column without it takes the remaining width. */
  width?: number;
}

interface Cell {
  text: string;
  /** A smaller line below `text`. */
  caption?: string;
  /** The colour of a marker before `text`. */
  markerColor?: string;
}

export interface Row {
  /** One for each column. */
  cells: Cell[];
  /** Ends the row, and never wraps. */
  figure: string;
  isTotal?: boolean;
}

export interface TableContent {
  columns: Column[];
  figureHeading?: string;
  rows: Row[];
}

type SizedColumn = Required<Column>;

/** A row's padding and border. */
const ROW_PADDING_LINE_COUNT = 0.75;
const MIN_FIGURE_WIDTH = 96;
const MARKER_WIDTH = 18;

function estimateCellLineCount({ text, caption = '', markerColor }: Cell, column: SizedColumn) {
  const width = column.width - CELL_GAP - (markerColor ? MARKER_WIDTH : 0);
  const fontSize = column.role === 'title' ? FONT_SIZES.body : FONT_SIZES.caption;
  return (
    estimateLineCount(text, width, fontSize) + estimateLineCount(caption, width, FONT_SIZES.caption)
  );
}

function renderCell({ text, caption, markerColor }: Cell, { role }: SizedColumn): string {
  const marker = markerColor ? `<i style="background: ${escapeHtml(markerColor)}"></i>` : '';
  const captionHtml = caption ? `<small>${escapeHtml(caption)}</small>` : '';
  // <bdi> lets a note keep its own direction in a page of the other direction.
  const textHtml = text && `<div>${marker}<bdi>${escapeHtml(text)}</bdi>${captionHtml}</div>`;
  return `<td class="${role}${markerColor ? ' marked' : ''}">${textHtml}</td>`;
}

function buildRow({ cells, figure, isTotal }: Row, columns: SizedColumn[]): Block {
  const cellBlocks = columns.map((column, index) => {
    const cell = cells[index] ?? { text: '' };
    return { html: renderCell(cell, column), lineCount: estimateCellLineCount(cell, column) };
  });
  const cellsHtml = cellBlocks.map((cell) => cell.html).join('');
  const figureHtml = `<td class="figure">${escapeHtml(figure)}</td>`;
  return {
    html: `<tr${isTotal ? ' class="total"' : ''}>${cellsHtml}${figureHtml}</tr>`,
    lineCount: Math.max(1, ...cellBlocks.map((cell) => cell.lineCount)) + ROW_PADDING_LINE_COUNT,
  };
}

function buildHead(columns: { role: string; heading: string; width: number }[]): Block {
  const tableWidth = sumBy(columns, (column) => column.width);
  const headings = columns.map(({ role, heading, width }) => {
    const percent = ((100 * width) / tableWidth).toFixed(2);
    return `<th class="${role}" width="${percent}%">${escapeHtml(heading)}</th>`;
  });
  const lineCounts = columns.map(({ heading, width }) =>
    estimateLineCount(heading, width - CELL_GAP, FONT_SIZES.body),
  );
  return {
    html: `<thead><tr>${headings.join('')}</tr></thead>`,
    lineCount: Math.max(...lineCounts) + ROW_PADDING_LINE_COUNT,
  };
}

/** Escapes all text of `content`. `tableWidth` is in pixels. */
export function buildTable(content: TableContent, tableWidth = CONTENT_WIDTH): Table {
  const { rows, figureHeading = '' } = content;
  const figureWidth = [...figureHeading.split(' '), ...rows.map((row) => row.figure)].reduce(
    (width, text) => Math.max(width, estimateTextWidth(text, FONT_SIZES.body)),
    MIN_FIGURE_WIDTH,
  );
  const remainingWidth =
    tableWidth - figureWidth - sumBy(content.columns, ({ width }) => width ?? 0);
  const columns = content.columns.map((column) => ({ width: remainingWidth, ...column }));

  return {
    head: buildHead([...columns, { role: 'figure', heading: figureHeading, width: figureWidth }]),
    rows: rows.map((row) => buildRow(row, columns)),
  };
}
