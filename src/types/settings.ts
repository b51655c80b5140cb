export type ThemeChoice = 'system' | 'light' | 'dark';

/** One version of a snapshot file in the cloud. */
export interface SnapshotInfo {
  name: string;
  savedAt: number;
}

/** The snapshots that this journal may replace. */
export interface BackupClaim {
  /** The file that it writes, once it has chosen a name. */
  name: string | null;
  /** Those of other journals that the user restored or agreed to replace. */
  superseded: SnapshotInfo[];
}

/** The settings kept in the database. */
export interface Settings {
  theme: ThemeChoice;
  /** Off, the grid shows each day's dominant colour alone. */
  splitCells: boolean;
  diagnosticsEnabled: boolean;
  /** A mirror of the flag in encrypted storage. */
  lockEnabled: boolean;
  backupEnabled: boolean;
  backupClaim: BackupClaim;
  /** Until the first backup or export, or until the user declines. */
  suggestBackup: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  splitCells: true,
  diagnosticsEnabled: true,
  lockEnabled: false,
  backupEnabled: false,
  backupClaim: { name: null, superseded: [] },
  suggestBackup: true,
};
