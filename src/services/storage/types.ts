import type { StoreApi } from 'zustand/vanilla';
import type { Driver } from '@/services/db/driver';
import type { ErasableDatabase } from '@/services/db/types';
import type { FileLabel } from '@/types/files';
import type { StorageCode, StorageError } from '@/utils/errors';

/** The folder that holds the journal: its database files, and empty files that mark them. */
export interface DatabaseHost {
  /**
   * Takes the folder for this instance of the app alone, calling `onWait` if
   * another has it for now. False where the platform refuses storage.
   */
  claim(onWait: () => void): Promise<boolean>;
  /** Where the platform may clear the folder, asks it not to, and passes on each answer. */
  requestPersistence?(onAnswer: (isGranted: boolean) => void): Promise<void>;
  list(): Promise<string[]>;
  mark(name: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Creates the file if it is missing. */
  open(name: string): Promise<FileDriver>;
  /** Offers the file that the label names. False if the user backed out. */
  share(label: FileLabel): Promise<boolean>;
}

export interface FileDriver extends Driver {
  /** In bytes. */
  size(): Promise<number>;
}

/** Why a file that can be reached is left unopened. */
export type FileFault = 'damaged' | 'emptied' | 'newer';

/** `elsewhere` is another tab. `failed` may pass: a full disk, an I/O error. */
export type StorageProblem = FileFault | 'elsewhere' | 'refused' | 'failed';

export type StorageStatus = 'opening' | 'open' | StorageProblem;

/** The upgrade of a journal that an earlier release wrote. */
export interface Upgrade {
  /** From 0 to 1. */
  progress: number;
  /** The free space that is enough for it. */
  bytesNeeded: number;
}

export interface StorageState {
  status: StorageStatus;
  /** The cause of `failed`. */
  error: StorageError | null;
  /** Null unless an upgrade is under way, or has failed. */
  upgrade: Upgrade | null;
  /** The notice that the open journal holds values that cannot be read. */
  damageNotice: 'none' | 'shown' | 'dismissed';
  /** Whether the browser has not promised to keep the journal. */
  mayBeDeleted: boolean;
  /** Whether the open journal came from "Start afresh", in this launch. */
  startedAfresh: boolean;
  /** Whether this launch made the device's first journal. */
  isNewInstall: boolean;
  /** The files that starting afresh left behind, oldest first. */
  keptFiles: string[];
}

export interface Storage {
  db: ErasableDatabase;
  state: StoreApi<StorageState>;
  /** Resolves once the journal is open, or `state` says why not. */
  start(): Promise<void>;
  retry(): Promise<void>;
  /** Begins an empty journal beside one that is damaged or cannot be opened. */
  startAfresh(): Promise<void>;
  /** Shows the damage notice. The first unreadable value of a launch does so by itself. */
  showDamage(): void;
  dismissDamage(): void;
  /** Offers the journal's file, or a kept one. False if the user backed out. */
  shareFile(name?: string): Promise<boolean>;
  deleteKeptFiles(): Promise<void>;
  /** Hears each time a journal opens, and at once if one is open. */
  onOpen(listener: () => void): () => void;
  onFailure(listener: (code: StorageCode) => void): () => void;
}
