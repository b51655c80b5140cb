import type { Database } from '@/services/db/types';
import { batchesOf } from '@/services/repos/batches';
import { entryRepo } from '@/services/repos/EntryRepo';
import { tagRepo } from '@/services/repos/TagRepo';
import type { Entry } from '@/types/journal';
import type { JournalReads } from './types';

export interface Snapshots extends Pick<JournalReads, 'readAll'> {
  /** Takes an entry as it stands, just before it is changed or deleted. */
  preserve(entry: Entry): void;
  /** Runs a change to many entries at a time when no `readAll` is under way. */
  between<Result>(task: () => Promise<Result>): Promise<Result>;
}

/**
 * Reads the whole journal as of one moment without holding the database, so
 * that a backup never makes a screen or a Save wait. The moment's ids are listed
 * first, and an entry that changes after that is read from the copy kept of it.
 */
export function createSnapshots(db: Database): Snapshots {
  let queue: Promise<unknown> = Promise.resolve();
  let preserved: Map<string, Entry> | null = null;

  function between<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queue.then(task);
    queue = Promise.allSettled([result]);
    return result;
  }

  const readAll: Snapshots['readAll'] = async onBatch => {
    const copies = new Map<string, Entry>();
    try {
      const { ids, tags } = await db.transaction(async sql => {
        preserved = copies;
        return {
          ids: await entryRepo(sql).allIds(),
          tags: await tagRepo(sql).all(),
        };
      });
      for (const batch of batchesOf(ids)) {
        const stored = await entryRepo(db).getMany(batch);
        const byId = new Map(stored.map(entry => [entry.id, entry]));
        await onBatch(
          batch.flatMap(id => copies.get(id) ?? byId.get(id) ?? []),
          ids.length,
        );
      }
      return tags;
    } finally {
      preserved = null;
    }
  };

  return {
    between,
    readAll: onBatch => between(() => readAll(onBatch)),
    preserve(entry) {
      if (preserved && !preserved.has(entry.id)) {
        preserved.set(entry.id, entry);
      }
    },
  };
}
