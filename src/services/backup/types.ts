import type { StoreApi } from 'zustand/vanilla';
import type { OwnSnapshot, SnapshotInfo } from '@/types/backup';
import type { ByteReader, TextWriter } from '@/types/files';
import type { BackupStatus } from './status';

export type BackupPlace = 'icloud' | 'drive' | 'folder';

/** Where snapshots are kept. A failure that the user can mend is a `CloudError`. */
export interface BackupStore {
  place: BackupPlace;
  /** Asks the user for a sign-in or a folder. False if they backed out. */
  connect?(): Promise<boolean>;
  /** Asks the user to allow the chosen folder again. False if they backed out. */
  requestAccess?(): Promise<boolean>;
  /** Gives up what `connect` got. The snapshots stay. */
  disconnect?(): Promise<void>;
  folderName?(): Promise<string | undefined>;
  /** Every snapshot file, newest first. It rejects if it cannot tell. */
  latest(): Promise<SnapshotInfo[]>;
  /** Adds a file, under a name that is not in use. None is made until `content` has ended. */
  write(
    snapshot: { name: string; content: TextWriter },
    signal?: AbortSignal,
  ): Promise<SnapshotInfo>;
  read<Result>(
    name: string,
    read: ByteReader<Result>,
    signal?: AbortSignal,
  ): Promise<Result>;
  remove(name: string): Promise<void>;
}

export interface Network {
  isOnline(): Promise<boolean>;
  onOnline(listener: () => void): () => void;
}

export interface Restorer {
  /** Whether Home shows the offer to restore. */
  isRestoreOffered: StoreApi<boolean>;
  /** The cloud's snapshots, newest first. It works while backup is off. */
  findSnapshots(): Promise<SnapshotInfo[]>;
  /** Fetches and checks a snapshot. If it can't be restored, a `RuleError` says why. */
  countEntriesIn(snapshot: SnapshotInfo, signal?: AbortSignal): Promise<number>;
  /** Begins an import of the snapshot. Once it is merged, backup is on and replaces it. */
  restore(snapshot: SnapshotInfo): Promise<void>;
}

export interface Backup extends Restorer {
  status: StoreApi<BackupStatus>;
  place: BackupPlace;
  folderName: StoreApi<string | undefined>;
  start(): void;
  /** Turning it on also asks for the sign-in or the folder, and begins a backup. */
  setEnabled(enabled: boolean): Promise<void>;
  /** Never rejects: how it went is in `status`. */
  backUpNow(): Promise<void>;
  /**
   * Writes any pending change. Android runs it as a headless task, without which
   * timers, and so `fetch`, stand still in the background.
   */
  finish(): Promise<void>;
  /** Asks for the sign-in or the folder, and then backs up if backup is on. */
  connect(): Promise<void>;
  /** The same, for permission to use the chosen folder again. */
  requestAccess(): Promise<void>;
  /** Gives up snapshots that were found, for one of this journal. */
  replace(snapshots: SnapshotInfo[]): Promise<void>;
  /** Puts off Home's suggestion to keep a copy. */
  dismissCopyOffer(): Promise<void>;
  /** How many entries a snapshot lacks, or holds in an earlier version. With none, that is all. */
  countMissingFrom(own?: OwnSnapshot): Promise<number>;
  /** Whether a snapshot has gone from the cloud, or has changed. It writes nothing. */
  isLost(snapshot: SnapshotInfo): Promise<boolean>;
  /** Runs `task` with no backup under way, and then follows the settings again. */
  whilePaused(task: () => Promise<void>): Promise<void>;
}
