import memoize from 'lodash/memoize';
import { createContext, use } from 'react';
import { Platform, StyleSheet, type TextInputProps } from 'react-native';
import { colorsByScheme, type Colors, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return colorsByScheme[use(ColorSchemeContext)];
}

/** Returns a hook for a style sheet that is built once per colour scheme. */
export function createStylesHook<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  createStyles: (colors: Colors) => TStyles,
): () => TStyles {
  const getStyles = memoize((colors: Colors) => StyleSheet.create<TStyles>(createStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}

/** Themes a `TextInput`'s placeholder, caret and keyboard. The iOS caret takes the selection colour. */
export function useInputThemeProps(): TextInputProps {
  const scheme = use(ColorSchemeContext);
  const { primary, textMuted } = colorsByScheme[scheme];
  return {
    placeholderTextColor: textMuted,
    cursorColor: primary,
    selectionColor: Platform.select({ ios: primary }),
    keyboardAppearance: scheme,
  };
}
