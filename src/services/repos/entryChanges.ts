import type { Entry } from '@/types/journal';
import type { Row } from './bulkRows';
import { toRow, type Origin } from './entryRows';
import { isSameText } from './noteRows';
import type { StoredEntry } from './storedEntries';

/** How a new version of an entry differs from the stored one. */
export interface EntryChange {
  entry: Entry;
  /** Where the stored version is. */
  position: number;
  /** The columns of `entries` that differ, with their new values. */
  columns: Row;
  hasNewText: boolean;
  hasNewTags: boolean;
  /** Whether it needs another position. */
  hasNewTime: boolean;
}

/** `origin` is the new version's. Unless it says otherwise, a word stays taught while it and its leaf stay. */
export function changeBetween(
  stored: StoredEntry,
  entry: Entry,
  origin: Partial<Origin>,
): EntryChange {
  const old = stored.entry;
  const keepsWord =
    entry.word === old.word && entry.emotionId === old.emotionId;
  const before = toRow(old, stored.origin);
  const after = toRow(entry, {
    importId: null,
    taughtAt: keepsWord ? stored.origin.taughtAt : null,
    ...origin,
  });
  return {
    entry,
    position: stored.position,
    columns: Object.fromEntries(
      Object.entries(after).filter(([name, value]) => value !== before[name]),
    ),
    hasNewText: !isSameText(entry, old),
    hasNewTags: entry.tagIds.join() !== old.tagIds.join(),
    hasNewTime:
      entry.occurredAt !== old.occurredAt || entry.createdAt !== old.createdAt,
  };
}
