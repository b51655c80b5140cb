import type { StoreApi } from 'zustand/vanilla';
import type { ImportPlan, Progress } from '@/services/transfer/types';
import type { ByteReader, TextWriter } from '@/types/files';
import type { BackupClaim, SnapshotInfo } from '@/types/backup';
import type { BackupStatus } from './status';

export type BackupPlace = 'icloud' | 'drive' | 'folder';

export interface Snapshot extends BackupClaim {
  name: string;
  content: TextWriter;
}

/** Where snapshots are kept. A failure that the user can mend is a `CloudError`. */
export interface BackupStore {
  place: BackupPlace;
  /** Asks the user for what the store lacks: a sign-in, a folder. False if they backed out. */
  connect?(): Promise<boolean>;
  /** Gives up what `connect` got. The snapshots stay. */
  disconnect?(): Promise<void>;
  /** The newest snapshot that the claim does not cover. */
  latest(claim: BackupClaim): Promise<SnapshotInfo | null>;
  /** Writes the whole file or none of it, and only then deletes the superseded. */
  write(snapshot: Snapshot): Promise<void>;
  read<Result>(name: string, read: ByteReader<Result>): Promise<Result>;
}

export interface Network {
  isOnline(): Promise<boolean>;
  onOnline(listener: () => void): () => void;
}

export interface Backup {
  state: StoreApi<BackupStatus>;
  place: BackupPlace;
  start(): void;
  /** Resolves once the choice is stored. Turning it on also begins a backup. */
  setEnabled(enabled: boolean): Promise<void>;
  /** Never rejects: how it went is in `state`. */
  backUpNow(): Promise<void>;
  /**
   * Writes any pending change. Android runs it as a headless task, without which
   * timers, and so `fetch`, stand still in the background.
   */
  finish(): Promise<void>;
  /** Asks for the sign-in or the folder, and then backs up. */
  connect(): Promise<void>;
  /** Fetches and checks a snapshot that was found. Applying the plan resumes backups. */
  planRestore(found: SnapshotInfo, onProgress?: Progress): Promise<ImportPlan>;
  /** Gives up a snapshot that was found, for one of this journal. */
  replace(found: SnapshotInfo): Promise<void>;
  /** Turns backup off and disowns the snapshot, and only then erases the journal. */
  eraseJournal(): Promise<void>;
}
