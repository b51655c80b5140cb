import type { StoreApi } from 'zustand/vanilla';
import type { ByteReader } from '@/types/files';
import type {
  ChosenLeaves,
  MergeChoices,
  MergeSummary,
  TableChoices,
} from '@/types/import';
import type { MatchingPlan, TablePlan } from './types';

/** What the import's dialog shows. */
export type ImportStep =
  | { name: 'fetching' | 'checking' | 'importing'; progress: number }
  | {
      name: 'asking';
      summary: MergeSummary;
      confirm(choices?: MergeChoices): Promise<void>;
    }
  | { name: 'failed'; message: string }
  | { name: 'done'; summary: MergeSummary };

/** The import screen shows `matching`, or else `table`. The dialog lies over it. */
export interface ImportState {
  origin: 'file' | 'backup';
  step: ImportStep | null;
  table: TablePlan | null;
  tableChoices: TableChoices;
  matching: MatchingPlan | null;
  chosen: ChosenLeaves;
}

export interface RestoreRequest {
  /** Brings the snapshot and hands it to `read`. It rejects with words for the user. */
  fetch<Result>(read: ByteReader<Result>, signal: AbortSignal): Promise<Result>;
  /** Called once the snapshot is in the journal. Its failure is ignored. */
  onMerged(): Promise<void>;
}

/**
 * One import or restore, from choosing the file to the result. Its state is kept
 * here and not in a screen, since the lock unmounts every screen. No call rejects.
 */
export interface ImportFlow {
  state: StoreApi<ImportState>;
  chooseFile(): Promise<void>;
  restore(request: RestoreRequest): Promise<void>;
  chooseColumns(choices: TableChoices): void;
  /** Goes on from a table's columns to its moods. */
  readTable(): Promise<void>;
  backToTable(): void;
  match(leaves: ChosenLeaves): void;
  importMatched(): Promise<void>;
  /** Stops the work under way, or dismisses the dialog. */
  cancel(): void;
  /** Ends the import, and forgets the file. */
  close(): void;
}
