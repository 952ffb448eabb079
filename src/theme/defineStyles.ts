import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from './palettes';
import { useTheme } from './ThemeProvider';

/** Builds a style sheet for each colour scheme, and returns a hook that gives the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
