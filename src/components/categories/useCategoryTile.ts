import type { Category } from '../../models/Category';
import { useTheme } from '../../theme/ThemeProvider';
import type { IconTileProps } from '../graphics/IconTile';
import { CATEGORY_ICON_COMPONENTS } from './categoryIcons';
import { deriveCategoryColors } from './deriveCategoryColors';

/** The props that draw a category in an `IconTile` or a row. A selected tile is solid. */
export function useCategoryTile(
  { icon, color }: Pick<Category, 'icon' | 'color'>,
  isSelected = false,
): Pick<IconTileProps, 'icon' | 'tone'> {
  const { colors, colorScheme } = useTheme();
  const tone = deriveCategoryColors(color, colorScheme);
  return {
    icon: CATEGORY_ICON_COMPONENTS[icon],
    tone: isSelected ? { tint: tone.foreground, foreground: colors.surface } : tone,
  };
}
