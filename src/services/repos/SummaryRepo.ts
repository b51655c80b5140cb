import type { Sql } from '@/services/db/types';
import type { LeafCounts } from '@/types/emotion';
import type { DayCell, JournalOverview } from '@/types/journal';
import type { DateRange } from '@/types/time';
import { dayCell } from '@/utils/grid/dayCell';
import { boundsOf, dateOf, DAY_SPAN, type OpenRange } from './position';

export interface SummaryRepo {
  overview(): Promise<JournalOverview>;
  cells(range: DateRange): Promise<DayCell[]>;
  /** For all time, unless a range is given. */
  leafCounts(range?: OpenRange): Promise<LeafCounts>;
  /** The leaf of each of the last `count` entries, the newest first. */
  latestLeaves(count: number): Promise<string[]>;
}

/** Each entry's position and leaf. The table itself would bring every note along. */
const TIMELINE = 'entries INDEXED BY entries_by_position';

/** From each entry's day number and leaf, in time order. */
function toCells(days: number[], leaves: string[]): DayCell[] {
  const cells: DayCell[] = [];
  let start = 0;
  days.forEach((day, n) => {
    if (days[n + 1] !== day) {
      cells.push(dayCell(dateOf(day * DAY_SPAN), leaves.slice(start, n + 1)));
      start = n + 1;
    }
  });
  return cells;
}

/** What many entries add up to. Nothing here reads a note. */
export function summaryRepo(sql: Sql): SummaryRepo {
  type CountRow = { emotion_id: string; count: number };

  function countWithin(range: OpenRange): Promise<CountRow[]> {
    const { first, last } = boundsOf(range);
    return sql.all(
      `SELECT emotion_id, count(*) AS count FROM ${TIMELINE}
        WHERE position BETWEEN ? AND ? GROUP BY emotion_id`,
      [first, last],
    );
  }

  return {
    async overview() {
      const [row] = await sql.all<Record<'count' | 'first' | 'last', number>>(
        `SELECT sum(count) AS count,
                (SELECT min(position) FROM ${TIMELINE}) AS first,
                (SELECT max(position) FROM ${TIMELINE}) AS last
           FROM leaf_totals HAVING count(*) > 0`,
      );
      return row
        ? {
            entryCount: row.count,
            firstDate: dateOf(row.first),
            lastDate: dateOf(row.last),
          }
        : { entryCount: 0, firstDate: null, lastDate: null };
    },

    async cells(range) {
      const { first, last } = boundsOf(range);
      // GROUP BY would sort again what the index has in order.
      const [row] = await sql.all<{ days: string; leaves: string }>(
        `SELECT json_group_array(day) AS days, json_group_array(emotion_id) AS leaves
           FROM (SELECT position / ${DAY_SPAN} AS day, emotion_id FROM ${TIMELINE}
                  WHERE position BETWEEN ? AND ? ORDER BY position)`,
        [first, last],
      );
      return row ? toCells(JSON.parse(row.days), JSON.parse(row.leaves)) : [];
    },

    async leafCounts(range) {
      const rows = await (range?.from || range?.to
        ? countWithin(range)
        : sql.all<CountRow>('SELECT emotion_id, count FROM leaf_totals'));
      return Object.fromEntries(rows.map(row => [row.emotion_id, row.count]));
    },

    async latestLeaves(count) {
      const rows = await sql.all<{ emotion_id: string }>(
        `SELECT emotion_id FROM ${TIMELINE} ORDER BY position DESC LIMIT ?`,
        [count],
      );
      return rows.map(row => row.emotion_id);
    },
  };
}
