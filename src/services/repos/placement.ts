import type { Sql } from '@/services/db/types';
import type { Entry } from '@/types/journal';
import { batchesOf } from './batches';
import {
  placeInSecond,
  SECOND_SPAN,
  secondOf,
  type Placed,
  type SortKey,
} from './position';

/** A stored entry that moves up within its second, to make room. */
export interface Shift {
  id: string;
  from: number;
  to: number;
}

export interface Placement {
  /** In time order. */
  placed: Placed[];
  /** The last first, so that each finds its new position free. */
  shifts: Shift[];
}

interface Second {
  start: number;
  stored: Placed<SortKey>[];
  added: Entry[];
}

/** The seconds that `entries` fall in, in time order, with the entries already stored there. */
async function groupBySecond(
  sql: Sql,
  entries: readonly Entry[],
): Promise<Second[]> {
  const seconds = new Map<number, Second>();
  for (const batch of batchesOf(entries)) {
    const unread: number[] = [];
    for (const entry of batch) {
      const start = secondOf(entry);
      const second = seconds.get(start);
      if (second) {
        second.added.push(entry);
      } else {
        seconds.set(start, { start, stored: [], added: [entry] });
        unread.push(start);
      }
    }
    const rows = await sql.all<SortKey & { start: number; position: number }>(
      `SELECT second.value AS start, position, entries.id,
              occurred_at AS occurredAt, created_at AS createdAt
         FROM json_each(?) second CROSS JOIN entries
        WHERE position >= second.value AND position < second.value + ${SECOND_SPAN}`,
      [JSON.stringify(unread)],
    );
    for (const { start, position, ...entry } of rows) {
      seconds.get(start)?.stored.push({ position, entry });
    }
  }
  return [...seconds.values()].sort((a, b) => a.start - b.start);
}

/** Finds a position for each entry, and the shifts that free those positions. It writes nothing. */
export async function findPositions(
  sql: Sql,
  entries: readonly Entry[],
): Promise<Placement> {
  const placed: Placed[] = [];
  const shifts: Shift[] = [];
  for (const { start, stored, added } of await groupBySecond(sql, entries)) {
    const storedAt = new Map(stored.map(each => [each.entry, each.position]));
    for (const { entry, position } of placeInSecond(start, stored, added)) {
      const from = storedAt.get(entry);
      if (from === undefined) {
        placed.push({ entry: entry as Entry, position });
      } else {
        shifts.push({ id: entry.id, from, to: position });
      }
    }
  }
  return { placed, shifts: shifts.reverse() };
}
