import { buildTable, type TableContent } from './buildTable';
import type { Block, PageItem } from './PageItem';
import { HALF_WIDTH } from './pageMetrics';
import { countFreeLines, joinTable } from './paginateItems';

/**
 * Two tables side by side if they then share one page with `otherBlocks`. Otherwise one follows
 * the other at full width, over as many pages as they need.
 */
export function buildTablePair(
  contents: [TableContent, TableContent],
  otherBlocks: Block[],
): PageItem[] {
  const halves = contents.map((content) => joinTable(buildTable(content, HALF_WIDTH)));
  const lineCount = Math.max(...halves.map((half) => half.lineCount));
  if (lineCount > countFreeLines(otherBlocks)) {
    return contents.map((content) => buildTable(content));
  }
  return [
    { html: `<div class="pair">${halves.map((half) => half.html).join('')}</div>`, lineCount },
  ];
}
