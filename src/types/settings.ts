export type ThemeChoice = 'system' | 'light' | 'dark';

/** The settings kept in the database. */
export interface Settings {
  theme: ThemeChoice;
  /** Off, the grid shows each day's dominant colour alone. */
  splitCells: boolean;
  diagnosticsEnabled: boolean;
  /** A mirror of the flag in encrypted storage. */
  lockEnabled: boolean;
  backupEnabled: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  splitCells: true,
  diagnosticsEnabled: true,
  lockEnabled: false,
  backupEnabled: false,
};
