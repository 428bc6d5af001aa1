import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { defaultPalette, nightVisionPalette, type Palette } from './palettes';

interface Theme {
  colors: Palette;
  isNightVision: boolean;
}

export const defaultTheme: Theme = { colors: defaultPalette, isNightVision: false };
export const nightVisionTheme: Theme = { colors: nightVisionPalette, isNightVision: true };

export const ThemeContext = createContext(defaultTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each palette and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const defaultStyles = StyleSheet.create(createStyles(defaultPalette));
  const nightVisionStyles = StyleSheet.create(createStyles(nightVisionPalette));
  return function useStyles() {
    return useTheme().isNightVision ? nightVisionStyles : defaultStyles;
  };
}
