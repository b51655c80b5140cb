import type { Entry, ListedEntry } from '@/types/journal';
import { dateOf } from './position';

/** An entry comes as one JSON array, since each column is a call into SQLite. */
export interface EntryRow {
  position: number;
  fields: string;
}

const OWN_LINKS = 'link.position = entries.position ORDER BY ordinal';

function columnsWith(tags: string): string {
  return `entries.position, json_array(
    entries.id, entries.emotion_id, entries.occurred_at,
    json((SELECT note_json FROM notes WHERE notes.id = entries.note_id)),
    json((${tags})), entries.created_at, entries.updated_at) AS fields`;
}

/** What to select from `entries` for `toEntry`. */
export const ENTRY_COLUMNS = columnsWith(
  `SELECT json_group_array(json_array(tag_id))
    FROM (SELECT tag_id FROM entry_tags link WHERE ${OWN_LINKS})`,
);

/** What to select from `entries` for `toListedEntry`. */
export const LISTED_ENTRY_COLUMNS = columnsWith(
  `SELECT json_group_array(json_array(tag_id, name))
    FROM (SELECT tag_id, name FROM entry_tags link
      JOIN named_tags tag ON tag.id = link.tag_id WHERE ${OWN_LINKS})`,
);

type Link = [tagId: string, name: string];

function read({ position, fields }: EntryRow): [Entry, Link[]] {
  const [id, emotionId, occurredAt, note, links, createdAt, updatedAt] =
    JSON.parse(fields);
  const localDate = dateOf(position);
  const tagIds = links.map(([tagId]: Link) => tagId);
  return [
    {
      id,
      emotionId,
      occurredAt,
      localDate,
      note,
      tagIds,
      createdAt,
      updatedAt,
    },
    links,
  ];
}

export function toEntry(row: EntryRow): Entry {
  return read(row)[0];
}

export function toListedEntry(row: EntryRow): ListedEntry {
  const [entry, links] = read(row);
  return Object.assign(entry, { tagNames: links.map(([, name]) => name) });
}
