import type { Sql } from '@/services/db/types';
import { batchesOf } from './batches';
import { insertRows, LIST, updateRows, type Row } from './bulkRows';
import type { EntryChange } from './entryChanges';
import { toRow, type Origin } from './entryRows';
import { appendNotes, replaceNotes } from './noteRows';
import type { Placed } from './position';
import { NEXT_REVISION } from './RevisionRepo';
import { withIndexing } from './searchIndex';

const REVISED = { revision: NEXT_REVISION };

function insertLinks(sql: Sql, placed: Placed[]): Promise<void> {
  return insertRows(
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

/** Writes a batch of new entries. The caller indexes them. */
export async function insertEntries(
  sql: Sql,
  placed: Placed[],
  origin: Origin,
): Promise<void> {
  const firstNoteId = await appendNotes(sql, placed);
  await insertRows(
    sql,
    'entries',
    placed.map(({ position, entry }, n) =>
      Object.assign(toRow(entry, origin), {
        position,
        note_id: firstNoteId + n,
      }),
    ),
    REVISED,
  );
  await insertLinks(sql, placed);
}

/** Writes what has changed in a batch of entries. The caller moves and indexes them. */
export async function updateEntries(
  sql: Sql,
  changes: EntryChange[],
): Promise<void> {
  const rowsByColumns: Record<string, Row[]> = {};
  for (const { position, columns } of changes) {
    const row = { position, ...columns };
    (rowsByColumns[Object.keys(row).join()] ??= []).push(row);
  }
  for (const rows of Object.values(rowsByColumns)) {
    await updateRows(sql, 'entries', rows, REVISED);
  }

  await replaceNotes(
    sql,
    changes.filter(change => change.hasNewText),
  );

  const retagged = changes.filter(change => change.hasNewTags);
  if (retagged.length > 0) {
    await sql.run(`DELETE FROM entry_tags WHERE position IN ${LIST}`, [
      JSON.stringify(retagged.map(({ position }) => position)),
    ]);
    await insertLinks(sql, retagged);
  }
}

/** Deletes entries. Their links go with them, and a trigger blanks their text. */
export async function removeEntries(
  sql: Sql,
  ids: readonly string[],
): Promise<void> {
  const stale: number[] = [];
  for (const batch of batchesOf(ids)) {
    const rows = await sql.all<{ position: number }>(
      `SELECT position FROM entries WHERE id IN ${LIST}`,
      [JSON.stringify(batch)],
    );
    stale.push(...rows.map(({ position }) => position));
  }
  await withIndexing(sql, { stale, fresh: [] }, async () => {
    for (const batch of batchesOf(stale)) {
      await sql.run(`DELETE FROM entries WHERE position IN ${LIST}`, [
        JSON.stringify(batch),
      ]);
    }
  });
}
