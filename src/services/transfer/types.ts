import type { MergeCounts } from '@/services/journal/types';
import type { ByteSource } from '@/types/files';

/** Hears how much of a job is done, from 0 to 1. */
export type Progress = (fraction: number) => void;

/** A file that passed every check, and what importing it would do. */
export interface ImportPlan {
  counts: MergeCounts;
  apply(onProgress?: Progress): Promise<MergeCounts>;
}

export interface Importer {
  /**
   * Asks for a file and checks it, changing nothing. Null if the user backed
   * out. A file that cannot be imported rejects with a `RuleError`.
   */
  planImport(onProgress?: Progress): Promise<ImportPlan | null>;
  /** The same, for a backup's snapshot. */
  planRestore(file: ByteSource, onProgress?: Progress): Promise<ImportPlan>;
}
