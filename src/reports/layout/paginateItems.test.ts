import fc from 'fast-check';
import { sumBy } from '../../domain/collections/sumBy';
import { paginateItems } from './paginateItems';

function buildBlock(html, lineCount) {
  return { html, lineCount };
}

function buildTable(rowLineCounts) {
  const rows = rowLineCounts.map((lineCount, index) => buildBlock(`[${index}]`, lineCount));
  return { head: buildBlock('head', 2), rows };
}

function readPages(pages) {
  return pages.map((blocks) => blocks.map(({ html }) => html.replace(/<[^>]+>/g, '')).join(' '));
}

const rowLineCountsArbitrary = fc.array(fc.integer({ min: 1, max: 37 }), { maxLength: 60 });

test('moves a block that does not fit to the next page', () => {
  const pages = paginateItems([buildBlock('a', 19), buildBlock('b', 19), buildBlock('c', 1)]);

  expect(readPages(pages)).toEqual(['a b', 'c']);
});

test('repeats the head of a table on each of its pages', () => {
  const pages = paginateItems([buildBlock('a', 10), buildTable([15, 15, 15, 15])]);

  expect(readPages(pages)).toEqual(['a head[0]', 'head[1][2]', 'head[3]']);
});

test('leaves no head without a row at the end of a page', () => {
  const pages = paginateItems([buildBlock('a', 30), buildTable([15])]);

  expect(readPages(pages)).toEqual(['a', 'head[0]']);
});

test('omits a table without rows', () => {
  expect(readPages(paginateItems([buildBlock('a', 1), buildTable([])]))).toEqual(['a']);
});

test('puts at most 40 lines on a page', () => {
  const property = fc.property(fc.array(rowLineCountsArbitrary), (tables) => {
    const pages = paginateItems(tables.map(buildTable));

    const lineCounts = pages.map((blocks) => sumBy(blocks, ({ lineCount }) => lineCount + 1));
    expect(Math.max(...lineCounts)).toBeLessThanOrEqual(40);
  });
  fc.assert(property, { seed: 1 });
});

test('keeps every row once and in order', () => {
  const property = fc.property(rowLineCountsArbitrary, (rowLineCounts) => {
    const table = buildTable(rowLineCounts);

    const text = readPages(paginateItems([table])).join('');

    expect(text.replaceAll('head', '')).toBe(table.rows.map(({ html }) => html).join(''));
  });
  fc.assert(property, { seed: 1 });
});
