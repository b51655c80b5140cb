/** One version of a snapshot file in the cloud. */
export interface SnapshotInfo {
  name: string;
  /** In bytes. */
  size: number;
  /** By the cloud's clock. */
  savedAt: number;
}

/** The snapshot that a journal wrote last. */
export interface OwnSnapshot extends SnapshotInfo {
  /** The journal's revision when it was read for this file. */
  revision: number;
  /** By the device's clock. */
  backedUpAt: number;
}

/** A file that the journal may delete. One whose writing never ended has only a name. */
export type SupersededSnapshot = Partial<SnapshotInfo> & { name: string };

/** The files in the cloud that belong to this journal. Any other is left alone. */
export interface BackupClaim {
  own?: OwnSnapshot;
  /** Its earlier files, and others that the user restored or agreed to replace. */
  superseded: SupersededSnapshot[];
  /** All that version 1 kept of its own file. */
  name?: string | null;
}

/** The moment at which Home's suggestion to keep a copy was last answered. */
export interface CopyOfferAnswer {
  at: number;
  entryCount: number;
}

/** What backup keeps in the database. */
export interface BackupSettings {
  backupEnabled: boolean;
  backupClaim: BackupClaim;
  copyOfferAnswer: CopyOfferAnswer | null;
  /** False if the suggestion was answered in version 1, which did not note when. */
  suggestBackup: boolean;
}

export const DEFAULT_BACKUP_SETTINGS: BackupSettings = {
  backupEnabled: false,
  backupClaim: { superseded: [] },
  copyOfferAnswer: null,
  suggestBackup: true,
};
