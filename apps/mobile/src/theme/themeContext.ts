import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useThemeScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useThemeScheme()];
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
    light: StyleSheet.create(buildStyles(COLORS.light)),
  };
  return function useStyles() {
    return stylesByScheme[useThemeScheme()];
  };
}
