import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import type { ColorScheme, Theme } from './tokens';

/** Returns a hook for a style sheet that depends on the theme. Each scheme's sheet is built once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  function getStyles(theme: Theme): Styles {
    return (stylesByScheme[theme.colorScheme] ??= StyleSheet.create(buildStyles(theme)));
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
