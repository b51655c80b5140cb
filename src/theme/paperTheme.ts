import {
  configureFonts,
  DefaultTheme,
  type MD3Theme,
} from 'react-native-paper';
import type { Theme } from './themes';
import { fonts } from './typography';

/** The app's theme in the shape that Paper's components read. */
export function paperThemeOf({ dark, colors }: Theme): MD3Theme {
  // Importing `MD3DarkTheme` would put all of Paper in the phone bundles.
  return {
    ...DefaultTheme,
    dark,
    fonts: configureFonts({
      config: {
        fontFamily: fonts.regular,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.border,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.error,
      inverseSurface: colors.toast,
      inverseOnSurface: colors.onToast,
      inversePrimary: colors.toastAction,
    },
  };
}
