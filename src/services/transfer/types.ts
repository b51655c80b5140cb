import type { ByteSource } from '@/types/files';
import type {
  ChosenLeaves,
  ImportPreview,
  MergeOptions,
  MergeSummary,
  OrderQuestion,
  Progress,
  TableChoices,
} from '@/types/import';

export type { Progress };

/** An export that passed every check, and what importing it would do. */
export interface ExportPlan {
  kind: 'export';
  summary: MergeSummary;
  apply(onProgress?: Progress, options?: MergeOptions): Promise<MergeSummary>;
}

/** Another app's file, which can be imported once each of its moods has a leaf. */
export interface MatchingPlan {
  kind: 'matching';
  preview: ImportPreview;
  apply(onProgress?: Progress, chosen?: ChosenLeaves): Promise<MergeSummary>;
}

/** A table that the user has to explain before it can be read. */
export interface TablePlan {
  kind: 'table';
  appName: string;
  rowCount: number;
  /** None for a known app's file, of which only the dates are unclear. */
  columns: { name: string; example: string }[];
  guess: TableChoices;
  /** Null if the dates in that column show their own order. */
  orderQuestion(dateColumn: number | undefined): OrderQuestion | null;
  read(choices: TableChoices, onProgress?: Progress): Promise<MatchingPlan>;
}

export type ImportPlan = ExportPlan | MatchingPlan | TablePlan;

/** Checks files, changing nothing. One that cannot be imported rejects with a `RuleError`. */
export interface ImportPlanner {
  /** Asks for a file first. Null if the user backed out. */
  planImport(onProgress?: Progress): Promise<ImportPlan | null>;
  /** For a backup's snapshot. */
  planRestore(file: ByteSource, onProgress?: Progress): Promise<ExportPlan>;
}
