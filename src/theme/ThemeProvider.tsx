import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import type { AppSettings } from '../models/AppSettings';
import { getDirection } from '../models/Language';
import { createTypography, type Typography } from './createTypography';
import { PALETTES, type ColorScheme, type Palette } from './palettes';

interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  typography: Typography;
  isRtl: boolean;
  startTextAlign: 'left' | 'right';
}

type ThemeProviderProps = PropsWithChildren<
  Pick<AppSettings, 'appearance' | 'language'> & Pick<Theme, 'startTextAlign'>
>;

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  appearance,
  language,
  startTextAlign,
  children,
}: ThemeProviderProps) {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = useMemo(
    (): Theme => ({
      colorScheme,
      colors: PALETTES[colorScheme],
      typography: createTypography(language),
      isRtl: getDirection(language) === 'rtl',
      startTextAlign,
    }),
    [colorScheme, language, startTextAlign],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider');
  return theme;
}
