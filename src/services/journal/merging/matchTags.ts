import type { Entry, Tag } from '@/types/journal';
import { tagKey } from '@/utils/tags/tagName';
import type { OneSidedTags } from './compareEntries';

/** A file's tags beside the journal's. Every id here is the one that the journal has, or will have. */
export interface TagMatch extends OneSidedTags {
  /** Those that the journal lacks, by id. */
  newTags: Map<string, Tag>;
  nameOf(id: string): string;
  /** An entry of the file, with the journal's tag ids. */
  localise(entry: Entry): Entry;
}

/** A tag is known by its id, or else by its name. */
export function matchTags(stored: Tag[], incoming: Tag[]): TagMatch {
  const byId = new Map(stored.map(tag => [tag.id, tag]));
  const byKey = new Map(stored.map(tag => [tagKey(tag.name), tag]));
  const newTags = new Map<string, Tag>();
  const onlyInFile = new Set<string>();
  const onlyInJournal = new Set(byId.keys());

  for (const tag of incoming) {
    onlyInJournal.delete(tag.id);
    if (byId.has(tag.id)) {
      continue;
    }
    const key = tagKey(tag.name);
    const local = byKey.get(key) ?? { ...tag, name: tag.name.trim() };
    if (!byKey.has(key)) {
      byKey.set(key, local);
      newTags.set(local.id, local);
    }
    byId.set(tag.id, local);
    onlyInFile.add(local.id);
  }

  return {
    newTags,
    onlyInFile,
    onlyInJournal,
    nameOf: id => byId.get(id)?.name ?? '',
    localise(entry) {
      const ids = entry.tagIds.flatMap(id => byId.get(id)?.id ?? []);
      return { ...entry, tagIds: [...new Set(ids)] };
    },
  };
}
