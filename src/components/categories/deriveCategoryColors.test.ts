import fc from 'fast-check';
import { CATEGORY_COLORS } from '../../models/Category';
import { PALETTES } from '../../theme/palettes';
import { deriveCategoryColors } from './deriveCategoryColors';
import { getContrastRatio } from './hexColors';

const anyColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
const RUN_OPTIONS = { seed: 1, numRuns: 1000, examples: [['#000000'], ['#FFFFFF'], ['#FFFF00']] };

describe.each(['light', 'dark'])('%s scheme', (colorScheme) => {
  test('gives any colour a foreground with 4.5:1 contrast on its tint', () => {
    const property = fc.property(anyColor, (color) => {
      const { foreground, tint } = deriveCategoryColors(color, colorScheme);

      expect(getContrastRatio(foreground, tint)).toBeGreaterThanOrEqual(4.5);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('gives any colour a fill that shows on a card', () => {
    const property = fc.property(anyColor, (color) => {
      const { fill } = deriveCategoryColors(color, colorScheme);

      expect(getContrastRatio(fill, PALETTES[colorScheme].surface)).toBeGreaterThanOrEqual(1.8);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test.each(CATEGORY_COLORS)('fills with $name unchanged', ({ value }) => {
    expect(deriveCategoryColors(value, colorScheme).fill).toBe(value.toLowerCase());
  });
});
