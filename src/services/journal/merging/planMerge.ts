import type { Sql } from '@/services/db/types';
import { batchesOf } from '@/services/repos/batches';
import { entryRepo } from '@/services/repos/EntryRepo';
import { tagRepo } from '@/services/repos/TagRepo';
import type { MergeChoices, MergeSummary, Progress } from '@/types/import';
import type { Entry, JournalData } from '@/types/journal';
import { storableTime } from '@/utils/entry/entryRules';
import { shiftDay } from '@/utils/time/calendar';
import { MOST_DAYS_AHEAD } from '@/utils/time/ranges';
import { today } from '@/utils/time/stamps';
import {
  tagsMissingFrom,
  versionOf,
  withOwnIds,
  type Version,
} from './compareEntries';
import { matchTags, type TagMatch } from './matchTags';

/** The entries and tags to write, and what that comes to. */
export interface MergePlan extends JournalData {
  summary: MergeSummary;
}

async function storedById(
  sql: Sql,
  ids: string[],
): Promise<Map<string, Entry>> {
  const stored = await entryRepo(sql).getMany(ids);
  return new Map(stored.map(entry => [entry.id, entry]));
}

/** The file's entries with the journal's tag ids, and no id twice. */
async function distinctEntries(
  sql: Sql,
  entries: Entry[],
  tags: TagMatch,
): Promise<Entry[]> {
  const byId = new Map<string, Entry>();
  const repeated = new Map<string, Entry[]>();
  for (const entry of entries.map(tags.localise)) {
    const first = byId.get(entry.id);
    if (first) {
      const copies = repeated.get(entry.id) ?? [first];
      copies.push(entry);
      repeated.set(entry.id, copies);
    } else {
      byId.set(entry.id, entry);
    }
  }
  for (const ids of batchesOf([...repeated.keys()])) {
    const stored = await storedById(sql, ids);
    for (const id of ids) {
      const copies = repeated.get(id) ?? [];
      for (const copy of withOwnIds(copies, stored.get(id), tags)) {
        if (copy.id === id || !byId.has(copy.id)) {
          byId.set(copy.id, copy);
        }
      }
    }
  }
  return [...byId.values()];
}

/** The tags that an entry which is not replaced gets back from the file. */
function tagsToRelink(
  incoming: Entry,
  stored: Entry,
  version: Version,
  tags: TagMatch,
): string[] {
  const missing = version === 'later' ? [] : tagsMissingFrom(stored, incoming);
  const isUnedited =
    version === 'same' && incoming.updatedAt === stored.updatedAt;
  // An edit may have taken off a tag that the journal still has.
  return isUnedited ? missing : missing.filter(id => tags.newTags.has(id));
}

function relinked(incoming: Entry, stored: Entry, ids: string[]): Entry {
  const shared = incoming.tagIds.filter(
    id => ids.includes(id) || stored.tagIds.includes(id),
  );
  return {
    ...stored,
    tagIds: [...shared, ...tagsMissingFrom(incoming, stored)],
  };
}

/**
 * An entry left with more tags than the file's counts as its later version, or a
 * second import would take the difference for an edit in the file.
 */
function outranking(entry: Entry, incoming: Entry): Entry {
  return entry.updatedAt === incoming.updatedAt &&
    entry.tagIds.length > incoming.tagIds.length
    ? { ...entry, updatedAt: storableTime(Date.parse(entry.updatedAt) + 1) }
    : entry;
}

/** Works out what merging a file would write. It changes nothing. */
export async function planMerge(
  sql: Sql,
  data: JournalData,
  { takeLater, takeEdited }: MergeChoices,
  onProgress?: Progress,
): Promise<MergePlan> {
  const tags = matchTags(await tagRepo(sql).all(), data.tags);
  const lastNearDay = shiftDay(today(), MOST_DAYS_AHEAD);
  const counts = {
    added: 0,
    updated: 0,
    edited: 0,
    outdated: 0,
    relinked: 0,
    ahead: 0,
  };
  const entries: Entry[] = [];
  const returningIds = new Set<string>();
  const declinedTagIds = new Set<string>();
  let lastDate = '';

  function take(entry: Entry, as: 'added' | 'updated' | 'edited'): void {
    entries.push(entry);
    counts[as]++;
    counts.ahead += Number(entry.localDate > lastNearDay);
  }

  function keep(incoming: Entry, stored: Entry, version: Version): void {
    counts.outdated += Number(version === 'outdated');
    if (version === 'later') {
      incoming.tagIds.forEach(id => declinedTagIds.add(id));
    }
    const ids = tagsToRelink(incoming, stored, version, tags);
    if (ids.length > 0) {
      const entry = relinked(incoming, stored, ids);
      entries.push(version === 'same' ? outranking(entry, incoming) : entry);
      counts.relinked++;
      ids.forEach(id => returningIds.add(id));
    }
  }

  function place(incoming: Entry, stored: Entry | undefined): void {
    if (!stored) {
      lastDate = incoming.localDate > lastDate ? incoming.localDate : lastDate;
      return take(incoming, 'added');
    }
    const version = versionOf(incoming, stored, tags);
    if (version === 'later' && takeLater) {
      return take(incoming, 'updated');
    }
    return version === 'edited' && takeEdited
      ? take(incoming, 'edited')
      : keep(incoming, stored, version);
  }

  const batches = batchesOf(await distinctEntries(sql, data.entries, tags));
  for (const [n, batch] of batches.entries()) {
    const stored = await storedById(
      sql,
      batch.map(({ id }) => id),
    );
    batch.forEach(entry => place(entry, stored.get(entry.id)));
    onProgress?.((n + 1) / batches.length);
  }

  // A tag that only declined versions have would arrive with no entries.
  for (const entry of declinedTagIds.size > 0 ? entries : []) {
    entry.tagIds.forEach(id => declinedTagIds.delete(id));
  }
  const newTags = [...tags.newTags.values()].filter(
    ({ id }) => !declinedTagIds.has(id),
  );

  return {
    entries,
    tags: newTags,
    summary: {
      ...counts,
      tagsAdded: newTags.length,
      returningTags: [...returningIds].map(tags.nameOf),
      lastDate: lastDate || null,
    },
  };
}
