import type { Sql } from '@/services/db/types';
import type { Entry } from '@/types/journal';
import { fold } from '@/utils/text/fold';
import { batchesOf } from './batches';
import { ENTRY_COLUMNS, toEntry, type EntryRow } from './entryRows';
import { appendRows, insertRows } from './insertRows';
import { SECOND_SPAN, secondOf, type Placed } from './position';

interface Second {
  start: number;
  residents: Placed[];
  arrivals: Entry[];
}

/** The seconds that `entries` fall in, in time order, with the entries already stored there. */
export async function gatherBySecond(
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
        second.arrivals.push(entry);
      } else {
        seconds.set(start, { start, residents: [], arrivals: [entry] });
        unread.push(start);
      }
    }
    const rows = await sql.all<EntryRow & { start: number }>(
      `SELECT second.value AS start, ${ENTRY_COLUMNS}
         FROM json_each(?) second CROSS JOIN entries
        WHERE position >= second.value AND position < second.value + ${SECOND_SPAN}`,
      [JSON.stringify(unread)],
    );
    for (const row of rows) {
      const resident = { position: row.position, entry: toEntry(row) };
      seconds.get(row.start)?.residents.push(resident);
    }
  }
  return [...seconds.values()].sort((a, b) => a.start - b.start);
}

export async function insertPlaced(sql: Sql, placed: Placed[]): Promise<void> {
  const firstNoteId = await appendRows(
    sql,
    'notes',
    placed.map(({ entry }) => ({
      folded_note: fold(entry.note),
      note_json: JSON.stringify(entry.note),
    })),
  );
  await insertRows(
    sql,
    'entries',
    placed.map(({ position, entry }, n) => ({
      position,
      id: entry.id,
      emotion_id: entry.emotionId,
      occurred_at: entry.occurredAt,
      created_at: entry.createdAt,
      updated_at: entry.updatedAt,
      note_id: firstNoteId + n,
    })),
  );
  await insertRows(
    sql,
    'entry_tags',
    placed.flatMap(({ position, entry }) =>
      entry.tagIds.map((id, ordinal) => ({
        tag_id: id,
        position,
        emotion_id: entry.emotionId,
        ordinal,
      })),
    ),
  );
}
