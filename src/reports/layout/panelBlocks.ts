import type { Tone } from '../../theme/palettes';
import { escapeHtml } from '../html/escapeHtml';
import type { Block } from './PageItem';
import { CELL_GAP, CONTENT_WIDTH, FONT_SIZES, PANEL_PADDING } from './pageMetrics';
import { estimateLineCount } from './textMetrics';

interface LabelledFigure {
  label: string;
  figure: string;
}

const PANEL_TEXT_WIDTH = CONTENT_WIDTH - 2 * PANEL_PADDING;

// The height of each panel without its wrapping text.
const COUNT_PANEL_LINE_COUNT = 2.75;
const TOTAL_PANEL_LINE_COUNT = 4;
const NOTICE_LINE_COUNT = 1;

/** A row of counts, each above its label. */
export function buildCountPanel(counts: LabelledFigure[]): Block {
  const labelWidth = PANEL_TEXT_WIDTH / counts.length - CELL_GAP;
  const labelLineCounts = counts.map(({ label }) =>
    estimateLineCount(label, labelWidth, FONT_SIZES.caption),
  );
  const items = counts.map(
    ({ label, figure }) => `<p><b>${escapeHtml(figure)}</b><small>${escapeHtml(label)}</small></p>`,
  );
  return {
    html: `<div class="counts">${items.join('')}</div>`,
    lineCount: COUNT_PANEL_LINE_COUNT + Math.max(...labelLineCounts),
  };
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
    lineCount: NOTICE_LINE_COUNT + estimateLineCount(message, PANEL_TEXT_WIDTH, FONT_SIZES.caption),
  };
}
