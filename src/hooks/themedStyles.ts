import { StyleSheet, type TextStyle } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { Theme } from '@/theme/themes';

/**
 * Makes a hook that gives the theme's own style sheet. A browser compiles a
 * sheet once, but a style written inline again for every view that has it.
 */
export function themedStyles<Name extends string>(
  define: (theme: Theme) => Record<Name, TextStyle>,
): () => Record<Name, TextStyle> {
  const sheets = new Map<Theme, Record<Name, TextStyle>>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(define(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}

/** A text style for each of the palette's colours, by name. */
export const useToneStyles = themedStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([tone, color]) => [tone, { color }]),
  ),
);
