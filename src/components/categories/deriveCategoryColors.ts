import { PALETTES, type ColorScheme, type ToneColors } from '../../theme/palettes';
import { getContrastRatio, mixColors } from './hexColors';

interface CategoryColors extends ToneColors {
  /** For a chart slice or a swatch: the colour itself, unless it would vanish on a card. */
  fill: string;
}

const SCHEME_RULES = {
  light: { tintWeight: 0.14, contrastColor: '#000000', minForegroundContrast: 4.5 },
  dark: { tintWeight: 0.2, contrastColor: '#FFFFFF', minForegroundContrast: 6 },
};
const MIN_FILL_CONTRAST = 1.8;
const WEIGHT_STEP = 0.05;

/** `color` is any `#RRGGBB`, because a backup can bring colours that the app does not offer. */
export function deriveCategoryColors(color: string, colorScheme: ColorScheme): CategoryColors {
  const { tintWeight, contrastColor, minForegroundContrast } = SCHEME_RULES[colorScheme];
  const { surface } = PALETTES[colorScheme];

  function raiseContrast(background: string, minContrast: number): string {
    for (let weight = 0; weight < 1; weight += WEIGHT_STEP) {
      const candidate = mixColors(color, contrastColor, weight);
      if (getContrastRatio(candidate, background) >= minContrast) return candidate;
    }
    return contrastColor;
  }

  const tint = mixColors(surface, color, tintWeight);
  return {
    tint,
    foreground: raiseContrast(tint, minForegroundContrast),
    fill: raiseContrast(surface, MIN_FILL_CONTRAST),
  };
}
