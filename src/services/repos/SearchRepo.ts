import type { Sql, SqlValue } from '@/services/db/types';
import type { ListedEntry } from '@/types/journal';
import {
  LISTED_ENTRY_COLUMNS,
  toListedEntry,
  type EntryRow,
} from './entryRows';
import {
  meetsAll,
  ORDER,
  selectPositions,
  sourcesFor,
  type Bind,
  type Condition,
  type Source,
  type Stretch,
} from './searchSql';

/** Entries that may match. Nothing else does, as far as it reaches. */
export interface Slice {
  /** A JSON array, in the order of reading. */
  positions: string;
  /** Counting repeats. Less than was asked for means that there are no more. */
  size: number;
  /** The last of them. */
  reach: number;
}

export interface Match {
  position: number;
  entry: ListedEntry;
}

export interface SearchRepo {
  /** Up to `size` candidates, from whichever index has the fewest just here. */
  nextSlice(
    conditions: Condition[],
    stretch: Stretch,
    size: number,
  ): Promise<Slice>;
  matches(
    conditions: Condition[],
    slice: Slice,
    limit: number,
  ): Promise<Match[]>;
  tally(
    conditions: Condition[],
    slice: Slice,
  ): Promise<{ leafId: string; count: number }[]>;
}

function matchesIn(slice: Slice, conditions: Condition[], bind: Bind): string {
  return `json_each(${bind(slice.positions)}) AS candidate
    CROSS JOIN entries ON entries.position = candidate.value
    WHERE ${meetsAll(conditions, 'candidate.value', bind)}`;
}

export function searchRepo(sql: Sql): SearchRepo {
  function select<Row>(write: (bind: Bind) => string): Promise<Row[]> {
    const params: SqlValue[] = [];
    const statement = write(value => `?${params.push(value)}`);
    return sql.all<Row>(statement, params);
  }

  return {
    async nextSlice(conditions, stretch, size) {
      const sources = sourcesFor(conditions);
      const [furthest, furthestFirst] =
        stretch.direction === 'older' ? ['min', 'ASC'] : ['max', 'DESC'];
      const sliceOf = (source: Source | null, bind: Bind): string => {
        // With no index to narrow them, entries are tested as they are listed.
        const test = source
          ? 'true'
          : meetsAll(conditions, 'entries.position', bind);
        return `SELECT count(*) AS size, ${furthest}(position) AS reach,
            json_group_array(DISTINCT position ORDER BY position ${ORDER[stretch.direction]})
              FILTER (WHERE ${test}) AS positions
          FROM (${selectPositions(source, stretch, size, bind)}) AS entries`;
      };
      const [slice] = await select<Slice>(bind => {
        const slices = (sources.length > 0 ? sources : [null]).map(source =>
          sliceOf(source, bind),
        );
        return `${slices.join(' UNION ALL ')} ORDER BY size, reach ${furthestFirst} LIMIT 1`;
      });
      return slice as Slice;
    },

    async matches(conditions, slice, limit) {
      const rows = await select<EntryRow>(
        bind => `SELECT ${LISTED_ENTRY_COLUMNS}
          FROM ${matchesIn(slice, conditions, bind)}
          ORDER BY candidate.rowid LIMIT ${limit}`,
      );
      return rows.map(row => ({
        position: row.position,
        entry: toListedEntry(row),
      }));
    },

    tally: (conditions, slice) =>
      select(
        bind => `SELECT entries.emotion_id AS leafId, count(*) AS count
          FROM ${matchesIn(slice, conditions, bind)} GROUP BY 1`,
      ),
  };
}
