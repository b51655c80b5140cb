import type { Sql, SqlValue } from '@/services/db/types';
import type { ListedEntry } from '@/types/journal';
import { MONTH } from './entryClock';
import {
  LISTED_ENTRY_COLUMNS,
  readListedEntry,
  type EntryRow,
} from './entryRows';
import { isFullyIndexed, selectCandidates } from './search/candidateSql';
import { isMatch } from './search/matchSql';
import type { Bind, Criteria, Range } from './search/types';

/** The most candidates that one statement tests: a few milliseconds of the database's time. */
const BATCH_SIZE = 2000;

/** SQLite may ignore the order of a subquery that has no LIMIT at all. */
const NO_LIMIT = -1;

const FIELDS = { leaf: 'entries.emotion_id', month: MONTH };

export type CountedField = keyof typeof FIELDS;

export interface Match {
  position: number;
  /** Null if it is damaged. */
  entry: ListedEntry | null;
}

/** What the first candidates in a range gave. */
export interface Batch<Item> {
  items: Item[];
  /** The last candidate that was tested, if the batch was cut short there. */
  cutAt: number | null;
}

export interface SearchRepo {
  matches(
    criteria: Criteria,
    range: Range,
    limit: number,
  ): Promise<Batch<Match>>;
  /** One field of each match. */
  values(
    field: CountedField,
    criteria: Criteria,
    range: Range,
  ): Promise<Batch<string>>;
}

/** Selects the `position` of each match, and then the one at which the batch `is_cut`, if it is. */
function selectMatches(criteria: Criteria, range: Range, bind: Bind): string {
  const from = (limitClause: string): string =>
    `FROM (${selectCandidates(criteria.conditions, range, limitClause, bind)}) AS entries`;
  const matchesIn = (size: number): string =>
    `SELECT position, false AS is_cut ${from(`LIMIT ${size}`)} WHERE ${isMatch(criteria, bind)}`;
  // SQLite runs the second SELECT only if the first leaves the page short.
  return isFullyIndexed(criteria)
    ? matchesIn(NO_LIMIT)
    : `${matchesIn(BATCH_SIZE)} UNION ALL SELECT position, true ${from(`LIMIT 1 OFFSET ${BATCH_SIZE - 1}`)}`;
}

export function searchRepo(sql: Sql): SearchRepo {
  function select<Row>(write: (bind: Bind) => string): Promise<Row[]> {
    const params: SqlValue[] = [];
    const statement = write(value => `?${params.push(value)}`);
    return sql.all<Row>(statement, params);
  }

  return {
    async matches(criteria, range, limit) {
      const rows = await select<EntryRow & { is_cut: number }>(
        bind => `SELECT ${LISTED_ENTRY_COLUMNS}, is_cut
          FROM (${selectMatches(criteria, range, bind)} LIMIT ${limit})
          CROSS JOIN entries USING (position)`,
      );
      return {
        items: rows
          .filter(row => !row.is_cut)
          .map(row => ({
            position: row.position,
            entry: readListedEntry(sql, row),
          })),
        cutAt: rows.find(row => row.is_cut)?.position ?? null,
      };
    },

    async values(field, criteria, range) {
      const [row] = await select<{ items: string; cut_at: number | null }>(
        bind => `SELECT
            json_group_array(${FIELDS[field]}) FILTER (WHERE ${isMatch(criteria, bind)}) AS items,
            iif(count(*) = ${BATCH_SIZE}, ${range.direction === 'older' ? 'min' : 'max'}(position), NULL) AS cut_at
          FROM (${selectCandidates(criteria.conditions, range, `LIMIT ${BATCH_SIZE}`, bind)}) AS entries`,
      );
      return {
        items: JSON.parse(row?.items ?? '[]'),
        cutAt: row?.cut_at ?? null,
      };
    },
  };
}
