import { v5 as uuidFrom } from 'uuid';
import type { Entry } from '@/types/journal';

// How one entry of a file compares with the journal's. Both have the journal's tag ids.

/** The tags that only one side has, as after a tag was deleted or merged on the other. */
export interface OneSidedTags {
  onlyInFile: Set<string>;
  onlyInJournal: Set<string>;
}

/** What the file's entry is, beside the journal's. */
export type Version = 'same' | 'later' | 'edited' | 'outdated';

const COPY_IDS = '6f0b7c1e-52d4-4b8a-9a3e-1d7c40e2b95f';

export function tagsMissingFrom(entry: Entry, other: Entry): string[] {
  return other.tagIds.filter(id => !entry.tagIds.includes(id));
}

/** Each tag that has gone from one side accounts for itself, and for one that it was merged into. */
function haveSameTags(
  incoming: Entry,
  stored: Entry,
  { onlyInFile, onlyInJournal }: OneSidedTags,
): boolean {
  const gained = tagsMissingFrom(stored, incoming);
  const lost = tagsMissingFrom(incoming, stored);
  const gone =
    gained.filter(id => onlyInFile.has(id)).length +
    lost.filter(id => onlyInJournal.has(id)).length;
  return gained.length <= gone && lost.length <= gone;
}

function saysTheSame(
  incoming: Entry,
  stored: Entry,
  tags: OneSidedTags,
): boolean {
  return (
    incoming.emotionId === stored.emotionId &&
    incoming.occurredAt === stored.occurredAt &&
    incoming.word === stored.word &&
    incoming.note === stored.note &&
    haveSameTags(incoming, stored, tags)
  );
}

export function versionOf(
  incoming: Entry,
  stored: Entry,
  tags: OneSidedTags,
): Version {
  const lead = Date.parse(incoming.updatedAt) - Date.parse(stored.updatedAt);
  if (lead > 0) {
    return 'later';
  }
  if (saysTheSame(incoming, stored, tags)) {
    return 'same';
  }
  return lead === 0 ? 'edited' : 'outdated';
}

function contentOf(entry: Entry): string {
  const { id, emotionId, occurredAt, word, note, tagIds } = entry;
  const tags = [...tagIds].sort();
  return JSON.stringify([id, emotionId, occurredAt, word, note, tags]);
}

/**
 * Parts the entries that have one id in a file. The one that equals the
 * journal's, or else the first, keeps it. Each other's is derived from that id
 * and its content, so that a second import knows it again.
 */
export function withOwnIds(
  copies: Entry[],
  stored: Entry | undefined,
  tags: OneSidedTags,
): Entry[] {
  const byContent = new Map<string, Entry>();
  for (const copy of copies) {
    const twin = byContent.get(contentOf(copy));
    if (!twin || copy.updatedAt > twin.updatedAt) {
      byContent.set(contentOf(copy), copy);
    }
  }
  const distinct = [...byContent.values()];
  const equal =
    stored &&
    (byContent.get(contentOf(stored)) ??
      distinct.find(copy => saysTheSame(copy, stored, tags)));
  return [...byContent].map(([content, copy]) =>
    copy === (equal ?? distinct[0])
      ? copy
      : { ...copy, id: uuidFrom(content, COPY_IDS) },
  );
}
