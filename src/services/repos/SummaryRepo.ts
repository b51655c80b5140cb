import type { Sql, SqlValue } from '@/services/db/types';
import type { LeafCounts } from '@/types/emotion';
import type { DayCell, JournalOverview } from '@/types/journal';
import type { DateRange, LocalDate } from '@/types/time';
import { isLeafId } from '@/utils/emotions/catalogue';
import { dayCell } from '@/utils/grid/dayCell';
import { boundsOf, dateOf, DAY_SPAN, type OpenRange } from './position';

export interface SummaryRepo {
  overview(): Promise<JournalOverview>;
  cells(range: DateRange): Promise<DayCell[]>;
  /** The cells of those `dates` that have entries, in time order. */
  cellsOn(dates: LocalDate[]): Promise<DayCell[]>;
  /** For all time, unless a range is given. */
  leafCounts(range?: OpenRange): Promise<LeafCounts>;
  /** The leaf of each of the last `count` entries, the newest first. */
  latestLeaves(count: number): Promise<string[]>;
}

/** Each entry's position and leaf, from an index that is far smaller than the table. */
const TIMELINE = 'entries INDEXED BY entries_by_position';

/** What many entries add up to. Nothing here reads a note. */
export function summaryRepo(sql: Sql): SummaryRepo {
  type CountRow = { emotion_id: string; count: number };

  /** Whether a stored leaf is in the catalogue. One that is not is reported as damage. */
  function isReadable(leafId: string): boolean {
    if (isLeafId(leafId)) {
      return true;
    }
    sql.reportUnreadable();
    return false;
  }

  async function cellsOf(rows: string, params: SqlValue[]): Promise<DayCell[]> {
    // GROUP BY would sort again what the index has in order.
    const [row] = await sql.all<{ days: string; leaves: string }>(
      `SELECT json_group_array(day) AS days, json_group_array(emotion_id) AS leaves
         FROM (SELECT position / ${DAY_SPAN} AS day, emotion_id FROM ${rows} ORDER BY position)`,
      params,
    );
    const days: number[] = JSON.parse(row?.days ?? '[]');
    const leaves: string[] = JSON.parse(row?.leaves ?? '[]');
    const cells: DayCell[] = [];
    let start = 0;
    days.forEach((day, n) => {
      if (days[n + 1] !== day) {
        const ofDay = leaves.slice(start, n + 1).filter(isReadable);
        if (ofDay.length > 0) {
          cells.push(dayCell(dateOf(day * DAY_SPAN), ofDay));
        }
        start = n + 1;
      }
    });
    return cells;
  }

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

    cells(range) {
      const { first, last } = boundsOf(range);
      return cellsOf(`${TIMELINE} WHERE position BETWEEN ? AND ?`, [
        first,
        last,
      ]);
    },

    cellsOn(dates) {
      const starts = dates.map(
        date => boundsOf({ from: date, to: date }).first,
      );
      return cellsOf(
        `json_each(?) AS start CROSS JOIN ${TIMELINE}
          WHERE position >= start.value AND position < start.value + ${DAY_SPAN}`,
        [JSON.stringify(starts)],
      );
    },

    async leafCounts(range) {
      const rows = await (range?.from || range?.to
        ? countWithin(range)
        : sql.all<CountRow>('SELECT emotion_id, count FROM leaf_totals'));
      return Object.fromEntries(
        rows
          .filter(row => isReadable(row.emotion_id))
          .map(row => [row.emotion_id, row.count]),
      );
    },

    async latestLeaves(count) {
      const rows = await sql.all<{ emotion_id: string }>(
        `SELECT emotion_id FROM ${TIMELINE} ORDER BY position DESC LIMIT ?`,
        [count],
      );
      return rows.map(row => row.emotion_id).filter(isReadable);
    },
  };
}
