import type { Sql } from '@/services/db/types';
import type { Entry, ListedEntry } from '@/types/journal';
import { isWellFormed } from '@/utils/entry/entryRules';
import type { Row } from './bulkRows';
import { NOTE_COLUMN, readNote } from './noteRows';

/** The column of `entries` for each field of an entry, apart from its text and its tags. */
const COLUMNS = {
  id: 'id',
  emotionId: 'emotion_id',
  occurredAt: 'occurred_at',
  localDate: 'local_date',
  createdAt: 'created_at',
  updatedAt: 'updated_at',
} satisfies Record<Exclude<keyof Entry, 'word' | 'note' | 'tagIds'>, string>;

const FIELDS = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];

/** How an entry came to be as it is. This stays on the device: no export holds it. */
export interface Origin {
  /** The import that added it, until it is edited. */
  importId: number | null;
  /** When the user gave it its word. Null for a word from a file, which teaches the finder nothing. */
  taughtAt: string | null;
}

/** An entry as it is selected. Most of it is one JSON array, since each column is a call into SQLite. */
export interface EntryRow {
  position: number;
  fields: string;
  note: string | null;
}

const OWN_LINKS = 'link.position = entries.position ORDER BY ordinal';

function columnsWith(links: string): string {
  const columns = FIELDS.map(field => `entries.${COLUMNS[field]}`);
  return `entries.position, json_array(${columns}, json((${links}))) AS fields, ${NOTE_COLUMN}`;
}

/** What to select from `entries` for `readEntry`. */
export const ENTRY_COLUMNS = columnsWith(
  `SELECT json_group_array(json_array(tag_id))
    FROM (SELECT tag_id FROM entry_tags link WHERE ${OWN_LINKS})`,
);

/** What to select from `entries` for `readListedEntry`. */
export const LISTED_ENTRY_COLUMNS = columnsWith(
  `SELECT json_group_array(json_array(tag_id, name))
    FROM (SELECT tag_id, name FROM entry_tags link
      JOIN named_tags tag ON tag.id = link.tag_id WHERE ${OWN_LINKS})`,
);

/** An entry's own columns, to be written. */
export function toRow(entry: Entry, origin: Origin): Row {
  const row: Row = { import_id: origin.importId, taught_at: origin.taughtAt };
  for (const field of FIELDS) {
    row[COLUMNS[field]] = entry[field];
  }
  return row;
}

type Link = [tagId: string, name: string];

function parse(row: EntryRow): { entry: Entry; links: Link[] } | null {
  const values = JSON.parse(row.fields);
  const links: Link[] = values[FIELDS.length];
  const text = readNote(row.note);
  const entry = {} as Entry;
  FIELDS.forEach((field, n) => (entry[field] = values[n]));
  Object.assign(entry, text).tagIds = links.map(([tagId]) => tagId);
  return text && isWellFormed(entry) ? { entry, links } : null;
}

/** Null if one of its stored values is damaged. */
export function readEntry(row: EntryRow): Entry | null {
  return parse(row)?.entry ?? null;
}

/** An entry to show. A damaged one is reported, and gives null. */
export function readListedEntry(sql: Sql, row: EntryRow): ListedEntry | null {
  const parsed = parse(row);
  if (!parsed) {
    sql.reportUnreadable();
    return null;
  }
  const tagNames = parsed.links.map(([, name]) => name);
  return Object.assign(parsed.entry, { tagNames });
}
