import type { OnProgress, Sql } from '@/services/db/types';
import { boundsOf, SECOND_SPAN, type PositionBounds } from './position';
import { summaryRepo } from './SummaryRepo';

/**
 * Walks the whole calendar, oldest first, in ranges that hold about `size` entries.
 * A range ends with a whole second, so an entry that moves up within its second
 * meanwhile is still met once.
 */
export async function forEachRange(
  sql: Sql,
  { size, onProgress }: { size: number; onProgress?: OnProgress },
  visit: (range: PositionBounds) => Promise<void>,
): Promise<void> {
  const { entryCount } = await summaryRepo(sql).overview();
  const calendar = boundsOf({ from: null, to: null });
  for (let first = calendar.first, done = size; ; done += size) {
    const [end] = await sql.all<{ last: number }>(
      `SELECT position | ${SECOND_SPAN - 1} AS last FROM entries INDEXED BY entries_by_position
        WHERE position >= ? ORDER BY position LIMIT 1 OFFSET ${size - 1}`,
      [first],
    );
    await visit({ first, last: end?.last ?? calendar.last });
    onProgress?.(end ? done / entryCount : 1);
    if (!end) {
      return;
    }
    first = end.last + 1;
  }
}
