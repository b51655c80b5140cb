export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  card: 18,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { control: 12, card: 16, dialog: 20, pill: 999 } as const;

export const size = {
  /** The least that a thumb needs. */
  touch: 44,
  field: 50,
  button: 48,
  fab: 56,
  tabBar: 60,
  dialog: 340,
  column: 480,
} as const;
