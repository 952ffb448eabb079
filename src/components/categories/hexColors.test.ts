import { getContrastRatio, mixColors } from './hexColors';

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
  ['#ff0000', '#ffffff', 4],
  ['#16A34A', '#16A34A', 1],
])('gives %s and %s a contrast ratio of %d', (first, second, expected) => {
  expect(getContrastRatio(first, second)).toBeCloseTo(expected);
});

test('mixes each channel by weight', () => {
  expect(mixColors('#000000', '#FF2000', 0.25)).toBe('#400800');
});
