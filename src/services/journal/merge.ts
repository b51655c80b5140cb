import type { Database, Sql } from '@/services/db/types';
import { batchesOf } from '@/services/repos/batches';
import { entryRepo } from '@/services/repos/EntryRepo';
import { withBulkIndexing } from '@/services/repos/searchIndex';
import { summaryRepo } from '@/services/repos/SummaryRepo';
import { tagRepo } from '@/services/repos/TagRepo';
import type { Entry, JournalData, Tag } from '@/types/journal';
import { tagKey } from '@/utils/tags/tagName';
import type { Commit } from './commit';
import type { Snapshots } from './snapshots';
import type { JournalMerge, MergeCounts } from './types';

interface Plan {
  counts: MergeCounts;
  newTags: Tag[];
  /** The entries to write, with the journal's own tag ids. */
  entries: Entry[];
  replacedIds: string[];
}

// What indexing one entry by itself costs, where one in a rebuild costs 1.
const COST_TO_ADD = 3;
const COST_TO_REPLACE = 50;

/** How much of a merge's time has passed once its rows are written. */
const ROWS_WRITTEN = 0.7;

/** A tag is known by its id, or else by its name. `localIds` leads from the file's ids to the journal's. */
function matchTags(
  local: Tag[],
  incoming: Tag[],
): { newTags: Tag[]; localIds: Map<string, string> } {
  const localIds = new Map(local.map(({ id }) => [id, id]));
  const idsByKey = new Map(local.map(({ id, name }) => [tagKey(name), id]));
  const newTags: Tag[] = [];
  for (const tag of incoming) {
    if (localIds.has(tag.id)) {
      continue;
    }
    const namesakeId = idsByKey.get(tagKey(tag.name));
    localIds.set(tag.id, namesakeId ?? tag.id);
    if (!namesakeId) {
      idsByKey.set(tagKey(tag.name), tag.id);
      newTags.push({ ...tag, name: tag.name.trim() });
    }
  }
  return { newTags, localIds };
}

async function planMerge(sql: Sql, data: JournalData): Promise<Plan> {
  const { newTags, localIds } = matchTags(await tagRepo(sql).all(), data.tags);
  const winners = new Map<string, Entry>();
  const replacedIds = new Set<string>();

  for (const batch of batchesOf(data.entries)) {
    const versions = await entryRepo(sql).versions(batch.map(({ id }) => id));
    for (const entry of batch) {
      const rival = winners.get(entry.id)?.updatedAt ?? versions.get(entry.id);
      if (rival && Date.parse(entry.updatedAt) <= Date.parse(rival)) {
        continue;
      }
      const tagIds = entry.tagIds.flatMap(id => localIds.get(id) ?? []);
      winners.set(entry.id, { ...entry, tagIds: [...new Set(tagIds)] });
      if (versions.has(entry.id)) {
        replacedIds.add(entry.id);
      }
    }
  }

  return {
    counts: {
      added: winners.size - replacedIds.size,
      updated: replacedIds.size,
      unchanged: data.entries.length - winners.size,
      tagsAdded: newTags.length,
    },
    newTags,
    entries: [...winners.values()],
    replacedIds: [...replacedIds],
  };
}

async function merge(
  sql: Sql,
  data: JournalData,
  onProgress?: (fraction: number) => void,
): Promise<MergeCounts> {
  const { counts, newTags, entries, replacedIds } = await planMerge(sql, data);
  async function write(): Promise<void> {
    await tagRepo(sql).add(newTags);
    await entryRepo(sql).remove(replacedIds);
    await entryRepo(sql).add(entries, done =>
      onProgress?.(done * ROWS_WRITTEN),
    );
  }

  const { entryCount } = await summaryRepo(sql).overview();
  const isLarge =
    counts.added * COST_TO_ADD + counts.updated * COST_TO_REPLACE > entryCount;
  await (isLarge ? withBulkIndexing(sql, write) : write());
  onProgress?.(1);
  return counts;
}

export function createMerge(
  db: Database,
  commit: Commit,
  snapshots: Snapshots,
): JournalMerge {
  return {
    previewMerge: async data => (await planMerge(db, data)).counts,
    merge: (data, onProgress) =>
      snapshots.between(() =>
        commit('imported', sql => merge(sql, data, onProgress)),
      ),
  };
}
