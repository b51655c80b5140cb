const INK = '#1A1A1A';
const WHITE = '#FFFFFF';

const either = {
  brandFrom: '#667EEA',
  brandTo: '#764BA2',
  /** Where the gradient carries text, it starts darker, for contrast. */
  brandTextFrom: '#4F5FD1',
  onBrand: WHITE,
  match: '#FFE082',
  onMatch: INK,
};

export const lightPalette = {
  ...either,
  background: '#F8F8F8',
  /** Either side of the column in a wide window. */
  surround: '#E4E4EE',
  header: '#EEEFF7',
  surface: '#F3F3F3',
  card: '#FEFEFE',
  border: '#E8E8E8',
  /** The edge of a control that has no fill to show it. */
  outline: '#8C8C94',
  emptyDay: '#EDEDF2',
  text: INK,
  textSecondary: '#666666',
  accent: '#4F5FD1',
  onAccent: WHITE,
  accentSoft: '#D9DDF5',
  error: '#DC2626',
  onError: WHITE,
  errorSoft: '#FDE4E4',
  scrim: 'rgba(0, 0, 0, 0.55)',
  toast: '#2B2B33',
  onToast: '#F5F5F5',
  toastAction: '#C4B5FD',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...either,
  background: '#121212',
  surround: '#08080B',
  header: '#1C1B26',
  surface: '#1E1E1E',
  card: '#262626',
  border: '#333333',
  outline: '#85858C',
  emptyDay: '#35353B',
  text: '#F5F5F5',
  textSecondary: '#B0B0B0',
  accent: '#A78BFA',
  onAccent: INK,
  accentSoft: '#2E2A48',
  error: '#F87171',
  onError: INK,
  errorSoft: '#442626',
  scrim: 'rgba(0, 0, 0, 0.72)',
  toast: '#3D3D47',
  onToast: '#F5F5F5',
  toastAction: '#C4B5FD',
};
