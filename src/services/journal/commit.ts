import type { Sql } from '@/services/db/types';
import type { JournalChange, TagMerge } from './types';

/** Runs `work` as one transaction, and announces the change once it is stored. */
export type Commit = <Result>(
  change: JournalChange | ((result: NoInfer<Result>) => JournalChange),
  work: (sql: Sql) => Promise<Result>,
  merged?: TagMerge,
) => Promise<Result>;
