import { Mutex } from 'async-mutex';
import type { Database } from '@/services/db/types';
import { entryRepo } from '@/services/repos/EntryRepo';
import { compareByTime, type PositionBounds } from '@/services/repos/position';
import { forEachRange } from '@/services/repos/ranges';
import { revisionRepo } from '@/services/repos/RevisionRepo';
import type { StoredEntry } from '@/services/repos/storedEntries';
import { summaryRepo } from '@/services/repos/SummaryRepo';
import { tagRepo } from '@/services/repos/TagRepo';
import type { Entry } from '@/types/journal';
import { StorageError } from '@/utils/errors';
import type { JournalReads } from './types';

export interface Snapshots extends Pick<JournalReads, 'readAll'> {
  /** Keeps a copy of an entry for a `readAll` under way. Call it before the entry is changed or deleted. */
  preserve(stored: StoredEntry | null): void;
  /** Runs a change to many entries at a time when no `readAll` is under way. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}

const ENTRIES_AT_ONCE = 250;

/** A range's `entries`, with the copies that belong among them. */
function withCopies(
  entries: Entry[],
  copies: StoredEntry[],
  { first, last }: PositionBounds,
): Entry[] {
  const inRange = copies
    .filter(({ position }) => position >= first && position <= last)
    .map(({ entry }) => entry);
  if (inRange.length === 0) {
    return entries;
  }
  const byId = new Map([...entries, ...inRange].map(each => [each.id, each]));
  return [...byId.values()].sort(compareByTime);
}

/**
 * Reads the whole journal as of one revision without holding the database, so that
 * a backup never makes a screen or a Save wait. An entry that changes meanwhile is
 * read from the copy kept of it.
 */
export function createSnapshots(db: Database): Snapshots {
  const mutex = new Mutex();
  let reading: { revision: number; copies: StoredEntry[] } | null = null;

  function refuse(): never {
    db.reportUnreadable();
    throw new StorageError('corrupt');
  }

  const readAll: Snapshots['readAll'] = async (
    onBatch,
    onUnreadable = refuse,
  ) => {
    const { revision, copies, total, tags } = await db.transaction(
      async sql => {
        reading = { revision: await revisionRepo(sql).current(), copies: [] };
        return {
          ...reading,
          total: (await summaryRepo(sql).overview()).entryCount,
          tags: await tagRepo(sql).all(),
        };
      },
    );
    await forEachRange(db, { size: ENTRIES_AT_ONCE }, async range => {
      const read = await entryRepo(db).unchangedIn(range, revision);
      read.filter(entry => entry === null).forEach(() => onUnreadable());
      const readable = read.filter(entry => entry !== null);
      const entries = withCopies(readable, copies, range);
      if (entries.length > 0) {
        await onBatch(entries, total, tags);
      }
    });
    return tags;
  };

  return {
    runExclusive: task => mutex.runExclusive(task),
    readAll: (...listeners) =>
      mutex.runExclusive(() =>
        readAll(...listeners).finally(() => (reading = null)),
      ),
    preserve(stored) {
      if (reading && stored && stored.revision <= reading.revision) {
        reading.copies.push(stored);
      }
    },
  };
}
