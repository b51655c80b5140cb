import { stepOf } from '@/services/db/progress';
import type { OnProgress, Sql } from '@/services/db/types';
import type { Entry } from '@/types/journal';
import { isWellFormed } from '@/utils/entry/entryRules';
import { RuleError } from '@/utils/errors';
import { batchesOf } from './batches';
import { updateRows } from './bulkRows';
import { changeBetween, type EntryChange } from './entryChanges';
import type { Origin } from './entryRows';
import { insertEntries, removeEntries, updateEntries } from './entryWrites';
import { findPositions, type Placement } from './placement';
import { withIndexing, type IndexChange } from './searchIndex';
import { findStored, type StoredEntries } from './storedEntries';
import { tagRepo } from './TagRepo';

export interface PutOptions {
  /** The import that brings them. It marks those that are added, and not those that are updated. */
  importId?: number;
  /** Sets the origin of them all. */
  origin?: Partial<Origin>;
  /** The stored versions of them all, from a caller that has just read those. */
  stored?: StoredEntries;
  /** Throwing from it stops the work. */
  onProgress?: OnProgress;
}

/** How much of a large write's time has passed once its rows are written. The rest is indexing. */
const ROWS_WRITTEN = 0.7;

function indexChangeOf(
  changes: EntryChange[],
  { placed, shifts }: Placement,
): IndexChange {
  const reindexed = changes.filter(each => each.hasNewText || each.hasNewTime);
  // Each stored entry's position, with where it ends up unless it is placed anew.
  const moves = new Map<number, number | null>([
    ...reindexed.map(({ position }) => [position, position] as const),
    ...shifts.map(({ from, to }) => [from, to] as const),
    ...reindexed
      .filter(change => change.hasNewTime)
      .map(({ position }) => [position, null] as const),
  ]);
  return {
    stale: [...moves.keys()],
    fresh: [...moves.values(), ...placed.map(each => each.position)].filter(
      position => position !== null,
    ),
  };
}

/** Tells new entries from new versions. A stored version that cannot be read is deleted, to be added again. */
async function compareWithStored(
  sql: Sql,
  entries: readonly Entry[],
  { origin = {}, stored: known }: PutOptions,
): Promise<{ added: Entry[]; changes: EntryChange[] }> {
  const added: Entry[] = [];
  const changes: EntryChange[] = [];
  const damagedIds: string[] = [];
  for (const batch of batchesOf(entries)) {
    if (!batch.every(isWellFormed)) {
      throw new RuleError("An entry's feeling or time can't be stored");
    }
    const ids = batch.map(({ id }) => id);
    const { readable, unreadableIds } = known ?? (await findStored(sql, ids));
    const byId = new Map(readable.map(each => [each.entry.id, each]));
    damagedIds.push(...unreadableIds);
    for (const entry of batch) {
      const stored = byId.get(entry.id);
      if (stored) {
        changes.push(changeBetween(stored, entry, origin));
      } else {
        added.push(entry);
      }
    }
  }
  await removeEntries(sql, damagedIds);
  return { added, changes };
}

/** Adds each entry, or updates the one that has its id. */
export async function putEntries(
  sql: Sql,
  entries: readonly Entry[],
  options: PutOptions = {},
): Promise<void> {
  const { importId, origin, onProgress } = options;
  const { added, changes } = await compareWithStored(sql, entries, options);
  const retimed = new Set(
    changes.filter(change => change.hasNewTime).map(({ entry }) => entry),
  );
  const placement = await findPositions(sql, [...added, ...retimed]);
  const moved = placement.placed.filter(({ entry }) => retimed.has(entry));
  const inserted = placement.placed.filter(({ entry }) => !retimed.has(entry));
  const newOrigin = { importId: importId ?? null, taughtAt: null, ...origin };

  // A moved entry's links follow it, by their foreign key.
  const move = (rows: { id: string; position: number }[]): Promise<void> =>
    updateRows(sql, 'entries', rows);
  const steps = [
    ...batchesOf(changes).map(batch => () => updateEntries(sql, batch)),
    ...placement.shifts.map(
      shift => () => move([{ id: shift.id, position: shift.to }]),
    ),
    ...batchesOf(
      moved.map(({ entry, position }) => ({ id: entry.id, position })),
    ).map(batch => () => move(batch)),
    ...batchesOf(inserted).map(
      batch => () => insertEntries(sql, batch, newOrigin),
    ),
  ];

  await tagRepo(sql).markUsed(
    added.flatMap(entry => entry.tagIds),
    newOrigin.importId,
  );
  await tagRepo(sql).markUsed(
    changes.flatMap(({ entry }) => entry.tagIds),
    origin?.importId ?? null,
  );
  await withIndexing(
    sql,
    indexChangeOf(changes, placement),
    async () => {
      for (const [n, step] of steps.entries()) {
        await step();
        onProgress?.(((n + 1) / steps.length) * ROWS_WRITTEN);
      }
    },
    stepOf(onProgress, ROWS_WRITTEN, 1),
  );
}
