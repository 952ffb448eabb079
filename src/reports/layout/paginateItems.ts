import { sumBy } from '../../domain/collections/sumBy';
import type { Block, PageItem, Table } from './PageItem';
import { PAGE_LINE_COUNT } from './pageMetrics';

/** The space above each block. */
const GAP_LINE_COUNT = 1;

export function joinTable({ head, rows }: Table): Block {
  return {
    html: `<table>${head.html}<tbody>${rows.map((row) => row.html).join('')}</tbody></table>`,
    lineCount: head.lineCount + sumBy(rows, (row) => row.lineCount),
  };
}

/** The lines left for one more block on a page that has `blocks`. */
export function countFreeLines(blocks: Block[]): number {
  const usedLineCount = sumBy(blocks, (block) => GAP_LINE_COUNT + block.lineCount);
  return PAGE_LINE_COUNT - usedLineCount - GAP_LINE_COUNT;
}

/** One block for each page of the table. The first uses `freeLineCount` if a row fits there. */
function splitTable({ head, rows }: Table, freeLineCount: number): Block[] {
  let pageRows: Block[] = [];
  const rowsByPage = [pageRows];
  let remainingLineCount = freeLineCount - head.lineCount;
  for (const row of rows) {
    if (row.lineCount > remainingLineCount) {
      pageRows = [];
      rowsByPage.push(pageRows);
      remainingLineCount = countFreeLines([]) - head.lineCount;
    }
    pageRows.push(row);
    remainingLineCount -= row.lineCount;
  }
  return rowsByPage
    .filter((group) => group.length > 0)
    .map((group) => joinTable({ head, rows: group }));
}

/** The blocks of each page. Pages are explicit, because iOS does not repeat a CSS footer. */
export function paginateItems(items: PageItem[]): Block[][] {
  let page: Block[] = [];
  const pages = [page];
  for (const item of items) {
    const blocks = 'rows' in item ? splitTable(item, countFreeLines(page)) : [item];
    for (const block of blocks) {
      if (page.length > 0 && block.lineCount > countFreeLines(page)) {
        page = [];
        pages.push(page);
      }
      page.push(block);
    }
  }
  return pages;
}
