import type { Sql } from '@/services/db/types';

/** The SQL for the revision that the transaction under way will make. */
export const NEXT_REVISION = '(SELECT number + 1 FROM revision)';

/** The count of the transactions that have changed entries or tags. */
export interface RevisionRepo {
  current(): Promise<number>;
  /** Makes `NEXT_REVISION` the current one. Call it last in a transaction. */
  advance(): Promise<void>;
  /** How many entries were added or changed after `revision`. It reads every entry's row. */
  countChangedSince(revision: number): Promise<number>;
}

export function revisionRepo(sql: Sql): RevisionRepo {
  const numberIn = ([row]: { number: number }[]): number => row?.number ?? 0;
  return {
    current: async () => numberIn(await sql.all('SELECT number FROM revision')),
    advance: () => sql.run('UPDATE revision SET number = number + 1'),
    countChangedSince: async revision =>
      numberIn(
        await sql.all(
          'SELECT count(*) AS number FROM entries WHERE revision > ?',
          [revision],
        ),
      ),
  };
}
