import type { OnProgress, Sql } from '@/services/db/types';
import { batchesOf } from './batches';
import { LIST } from './bulkRows';
import { forEachRange } from './ranges';

/** The size of a batch. It is large because each statement leaves a segment for FTS5 to merge. */
const ENTRIES_AT_ONCE = 5000;

/** Wiping a text from the index costs about as much as indexing one this many times as long. */
const COST_TO_WIPE = 250;

/** Up to this many are wiped without first measuring the journal. */
const FEW_ENTRIES = 16;

const ADD_TO_INDEX = `INSERT INTO note_index (rowid, folded_text)
  SELECT position, folded_text FROM folded_notes`;

/** Positions as JSON arrays, in the ascending order that FTS5 takes quickest. */
const inBatches = (positions: number[]): string[] =>
  batchesOf(
    [...positions].sort((a, b) => a - b),
    ENTRIES_AT_ONCE,
  ).map(batch => JSON.stringify(batch));

async function isRebuildQuicker(sql: Sql, stale: number[]): Promise<boolean> {
  if (stale.length <= FEW_ENTRIES) {
    return false;
  }
  const bytesIn = (rows: string): string =>
    `(SELECT total(octet_length(folded_text)) FROM ${rows})`;
  const [row] = await sql.all<{ isQuicker: number }>(
    `SELECT ${bytesIn(`folded_notes WHERE position IN ${LIST}`)} * ${COST_TO_WIPE}
          > ${bytesIn('notes')} AS isQuicker`,
    [JSON.stringify(stale)],
  );
  return row?.isQuicker === 1;
}

/** Merges the segments that much indexing leaves into one, since a search or a wipe looks in each. */
function mergeSegments(sql: Sql): Promise<void> {
  return sql.run("INSERT INTO note_index (note_index) VALUES ('optimize')");
}

/** Puts every entry into an empty search index. */
export async function fillSearchIndex(
  sql: Sql,
  onProgress?: OnProgress,
): Promise<void> {
  await forEachRange(
    sql,
    { size: ENTRIES_AT_ONCE, onProgress },
    ({ first, last }) =>
      sql.run(`${ADD_TO_INDEX} WHERE position BETWEEN ? AND ?`, [first, last]),
  );
  await mergeSegments(sql);
}

/** The positions of the entries whose text or position a write changes. */
export interface IndexChange {
  /** Where they are before it, for those already stored. */
  stale: number[];
  /** Where they are after it, for those that remain. */
  fresh: number[];
}

/**
 * Runs `write`, and keeps the search index in step with it: entry by entry, or by
 * building the index again where that is quicker. Neither leaves the old text in it.
 */
export async function withIndexing(
  sql: Sql,
  { stale, fresh }: IndexChange,
  write: () => Promise<void>,
  onProgress?: OnProgress,
): Promise<void> {
  if (await isRebuildQuicker(sql, stale)) {
    await sql.run("INSERT INTO note_index (note_index) VALUES ('delete-all')");
    await write();
    return fillSearchIndex(sql, onProgress);
  }

  for (const batch of inBatches(stale)) {
    await sql.run(
      `INSERT INTO note_index (note_index, rowid, folded_text)
       SELECT 'delete', position, folded_text FROM folded_notes WHERE position IN ${LIST}`,
      [batch],
    );
  }
  await write();
  const batches = inBatches(fresh);
  for (const [n, batch] of batches.entries()) {
    await sql.run(`${ADD_TO_INDEX} WHERE position IN ${LIST}`, [batch]);
    onProgress?.((n + 1) / batches.length);
  }
  if (batches.length > 1) {
    await mergeSegments(sql);
  }
}
