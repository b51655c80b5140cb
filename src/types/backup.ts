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

/** What backup keeps in the database. */
export interface BackupSettings {
  backupEnabled: boolean;
  backupClaim: BackupClaim;
  /** Until the first backup or export, or until the user declines. */
  suggestBackup: boolean;
}

export const DEFAULT_BACKUP_SETTINGS: BackupSettings = {
  backupEnabled: false,
  backupClaim: { name: null, superseded: [] },
  suggestBackup: true,
};
