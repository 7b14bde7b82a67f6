import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return themes[useContext(ColorSchemeContext)];
}

/** Builds a style sheet for each colour scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(lightColors)),
    dark: StyleSheet.create(defineStyles(darkColors)),
  };

  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
