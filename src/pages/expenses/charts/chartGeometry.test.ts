import { buildCategory } from '../../../../test/builders';
import { findSliceAt, getBarHeight, layOutSlices } from './chartGeometry';

function buildCategoryTotals(totals) {
  return totals.map((total, id) => ({ category: buildCategory({ id }), total }));
}

function layOutTotals(totals) {
  return layOutSlices(buildCategoryTotals(totals));
}

function getDegrees({ startAngle, endAngle }) {
  return Math.round(((endAngle - startAngle) * 180) / Math.PI);
}

test('gives each slice an angle in proportion to its total', () => {
  expect(layOutTotals([600_00, 300_00, 100_00]).map(getDegrees)).toEqual([216, 108, 36]);
});

test('gives a single category the whole ring', () => {
  expect(layOutTotals([5_00]).map(getDegrees)).toEqual([360]);
});

test('divides the ring among twenty totals of 99,999,999', () => {
  const slices = layOutTotals(Array(20).fill(99_999_999_00));

  expect(slices.map(getDegrees)).toEqual(Array(20).fill(18));
});

test.each([[[99_999_999_00, 1]], [[0]], [[100_00, 0]]])('draws finite paths for %j', (totals) => {
  const paths = layOutTotals(totals).map(({ path }) => path);

  expect(paths.join('')).toMatch(/^[MALZ\d,.-]+$/);
});

test.each([
  ['right', 130, 70, 600_00],
  ['left', 10, 70, 300_00],
  ['top left', 60, 10, 100_00],
  ['inner left', 40, 70, 300_00],
])('finds the slice at the %s of the donut', (_position, x, y, expectedTotal) => {
  const categoryTotals = buildCategoryTotals([600_00, 300_00, 100_00]);

  expect(findSliceAt(categoryTotals, x, y).data.total).toBe(expectedTotal);
});

test('finds no slice at the centre', () => {
  expect(findSliceAt(buildCategoryTotals([5_00]), 70, 70)).toBeUndefined();
});

test.each([
  [99_999_999_00, 99_999_999_00, 80],
  [5_000_00, 20_000_00, 20],
  [0, 20_000_00, 0],
  [0, 0, 0],
])('scales a bar of %d out of %d to %d points', (amount, maxAmount, expected) => {
  expect(getBarHeight(amount, maxAmount)).toBe(expected);
});

test('keeps the bar of a tiny amount visible', () => {
  expect(getBarHeight(1, 99_999_999_00)).toBe(2);
});
