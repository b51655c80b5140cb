import type { Sql, SqlValue } from '@/services/db/types';
import type { ListedEntry } from '@/types/journal';
import { MONTH } from './entryClock';
import {
  LISTED_ENTRY_COLUMNS,
  readListedEntry,
  type EntryRow,
} from './entryRows';
import { selectCandidates } from './search/candidateSql';
import { isMatch } from './search/matchSql';
import type { Bind, Criteria, Range } from './search/types';

/** The most candidates that one statement tests: a few milliseconds of the database's time. */
const BATCH_SIZE = 2000;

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

function batchOf(candidates: string): string {
  return `(${candidates} LIMIT ${BATCH_SIZE}) AS candidate CROSS JOIN entries USING (position)`;
}

export function searchRepo(sql: Sql): SearchRepo {
  function select<Row>(write: (bind: Bind) => string): Promise<Row[]> {
    const params: SqlValue[] = [];
    const statement = write(value => `?${params.push(value)}`);
    return sql.all<Row>(statement, params);
  }

  return {
    async matches(criteria, range, limit) {
      const rows = await select<EntryRow & { is_cut: number }>(bind => {
        const candidates = selectCandidates(criteria.conditions, range, bind);
        // SQLite runs the second SELECT only if the first leaves the page short.
        return `SELECT ${LISTED_ENTRY_COLUMNS}, is_cut FROM (
            SELECT position, false AS is_cut FROM ${batchOf(candidates)}
              WHERE ${isMatch(criteria, bind)}
            UNION ALL
            SELECT position, true FROM (${candidates} LIMIT 1 OFFSET ${BATCH_SIZE - 1})
            LIMIT ${limit}
          ) CROSS JOIN entries USING (position)`;
      });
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
          FROM ${batchOf(selectCandidates(criteria.conditions, range, bind))}`,
      );
      return {
        items: JSON.parse(row?.items ?? '[]'),
        cutAt: row?.cut_at ?? null,
      };
    },
  };
}
