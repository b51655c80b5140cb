import type { Entry, ListedEntry } from '@/types/journal';
import { dateOf } from './position';

export interface EntryRow {
  position: number;
  id: string;
  emotion_id: string;
  occurred_at: string;
  created_at: string;
  updated_at: string;
  note_json: string;
  tag_ids_json: string;
}

export interface ListedEntryRow extends EntryRow {
  tag_names_json: string;
}

/** What to select from `entries` for an `EntryRow`. */
export const ENTRY_COLUMNS = `
  entries.position, entries.id, entries.emotion_id, entries.occurred_at,
  entries.created_at, entries.updated_at,
  (SELECT note_json FROM notes WHERE notes.id = entries.note_id) AS note_json,
  (SELECT json_group_array(tag_id) FROM (
     SELECT tag_id FROM entry_tags link
      WHERE link.position = entries.position ORDER BY ordinal)) AS tag_ids_json`;

/** What to select from `entries` for a `ListedEntryRow`. */
export const LISTED_ENTRY_COLUMNS = `${ENTRY_COLUMNS},
  (SELECT json_group_array(name) FROM (
     SELECT name FROM entry_tags link JOIN named_tags tag ON tag.id = link.tag_id
      WHERE link.position = entries.position ORDER BY ordinal)) AS tag_names_json`;

export function toEntry(row: EntryRow): Entry {
  return {
    id: row.id,
    emotionId: row.emotion_id,
    occurredAt: row.occurred_at,
    localDate: dateOf(row.position),
    note: JSON.parse(row.note_json),
    tagIds: JSON.parse(row.tag_ids_json),
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

export function toListedEntry(row: ListedEntryRow): ListedEntry {
  return { ...toEntry(row), tagNames: JSON.parse(row.tag_names_json) };
}
