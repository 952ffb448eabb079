import { sumBy } from '../../domain/collections/sumBy';
import type { Tone } from '../../theme/palettes';
import { escapeHtml } from '../html/escapeHtml';
import type { Block } from './PageItem';
import { CELL_GAP, CONTENT_WIDTH, FONT_SIZES, PANEL_PADDING } from './pageMetrics';
import { estimateLineCount, estimateTextWidth } from './textMetrics';

interface LabelledFigure {
  label: string;
  figure: string;
}

const PANEL_TEXT_WIDTH = CONTENT_WIDTH - 2 * PANEL_PADDING;

const PADDING_LINE_COUNT = 1;
const COUNT_FIGURE_LINE_COUNT = 1.75;
const TOTAL_PANEL_LINE_COUNT = 4;
const SHARE_BAR_LINE_COUNT = 0.5;

function estimateLongestWordWidth(label: string): number {
  return Math.max(...label.split(' ').map((word) => estimateTextWidth(word, FONT_SIZES.caption)));
}

/** Counts above their labels: in one row, or in two if one row would break a word. */
export function buildCountPanel(counts: LabelledFigure[]): Block {
  const minWidth = sumBy(counts, ({ label }) => estimateLongestWordWidth(label) + CELL_GAP);
  const rowCount = minWidth <= PANEL_TEXT_WIDTH ? 1 : 2;
  const columnCount = Math.ceil(counts.length / rowCount);
  const labelLineCounts = counts.map(({ label }) =>
    estimateLineCount(label, PANEL_TEXT_WIDTH / columnCount - CELL_GAP, FONT_SIZES.caption),
  );
  const items = counts.map(
    ({ label, figure }) => `<p><b>${escapeHtml(figure)}</b><small>${escapeHtml(label)}</small></p>`,
  );
  return {
    html: `<div class="counts" style="--columns: ${columnCount}">${items.join('')}</div>`,
    lineCount:
      PADDING_LINE_COUNT + rowCount * (COUNT_FIGURE_LINE_COUNT + Math.max(...labelLineCounts)),
  };
}

/** One bar that `shares` divide in proportion to their values. */
export function buildShareBar(shares: { color: string; value: number }[]): Block {
  const segments = shares.map(
    ({ color, value }) => `<i style="flex-grow: ${value}; background: ${escapeHtml(color)}"></i>`,
  );
  return { html: `<p class="shares">${segments.join('')}</p>`, lineCount: SHARE_BAR_LINE_COUNT };
}

/** The main figure of a report. */
export function buildTotalPanel({ label, figure }: LabelledFigure): Block {
  // The stylesheet shrinks a long figure by its length, so that it stays on one line.
  const figureHtml = `<strong style="--length: ${figure.length}">${escapeHtml(figure)}</strong>`;
  return {
    html: `<p class="headline"><b>${escapeHtml(label)}</b>${figureHtml}</p>`,
    lineCount: TOTAL_PANEL_LINE_COUNT,
  };
}

export function buildNotice(tone: Tone, message: string): Block {
  return {
    html: `<p class="notice ${tone}">${escapeHtml(message)}</p>`,
    lineCount:
      PADDING_LINE_COUNT + estimateLineCount(message, PANEL_TEXT_WIDTH, FONT_SIZES.caption),
  };
}
