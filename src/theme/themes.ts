import { darkPalette, lightPalette, type Palette } from './palettes';

export interface Theme {
  dark: boolean;
  colors: Palette;
  /** Values for `boxShadow`. */
  shadows: { card?: string; tabBar: string; raised: string };
}

export const lightTheme: Theme = {
  dark: false,
  colors: lightPalette,
  shadows: {
    card: '0 4px 12px rgba(0, 0, 0, 0.06)',
    tabBar: '0 -2px 8px rgba(102, 126, 234, 0.12)',
    raised: '0 6px 16px rgba(102, 126, 234, 0.35)',
  },
};

export const darkTheme: Theme = {
  dark: true,
  colors: darkPalette,
  shadows: {
    tabBar: '0 -2px 8px rgba(0, 0, 0, 0.3)',
    raised: '0 6px 16px rgba(0, 0, 0, 0.5)',
  },
};
