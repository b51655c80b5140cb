import type { Sql } from '@/services/db/types';
import type { EntryFacts } from '@/types/patterns';
import type { DateRange } from '@/types/time';
import { boundsOf } from './position';

export interface PatternRepo {
  /** Hands over a range's entries in time order, a slice at a time. Writes get their turn between slices. */
  readFacts(
    range: DateRange,
    onSlice: (entries: EntryFacts[]) => Promise<void>,
  ): Promise<void>;
}

/** Few enough entries that a save never waits long behind them. */
const SLICE_SIZE = 500;

interface SliceRow {
  last: number;
  size: number;
  entries: string;
}

/** One JSON value for the whole slice, since each column of each row is a call into SQLite. */
const SLICE = `
  SELECT max(position) AS last, count(*) AS size,
         json_group_array(json_object(
           'date', local_date,
           'time', substr(occurred_at, 12, 8),
           'emotionId', emotion_id,
           'tagIds', json((SELECT json_group_array(tag_id) FROM entry_tags
                            WHERE entry_tags.position = slice.position))
         )) AS entries
    FROM (SELECT position, local_date, occurred_at, emotion_id FROM entries
           WHERE position BETWEEN ? AND ?
           ORDER BY position LIMIT ${SLICE_SIZE}) AS slice`;

/** What Patterns reads. It never touches a note or an own word. */
export function patternRepo(sql: Sql): PatternRepo {
  return {
    async readFacts(range, onSlice) {
      const { first, last } = boundsOf(range);
      const read = async (from: number): Promise<SliceRow | undefined> =>
        (await sql.all<SliceRow>(SLICE, [from, last]))[0];
      let slice = await read(first);
      while (slice) {
        // SQLite reads the next slice while this one is counted.
        [slice] = await Promise.all([
          slice.size === SLICE_SIZE ? read(slice.last + 1) : undefined,
          onSlice(JSON.parse(slice.entries)),
        ]);
      }
    },
  };
}
