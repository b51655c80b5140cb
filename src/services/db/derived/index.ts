import { fillSearchIndex } from '@/services/repos/searchIndex';
import { stepOf } from '../progress';
import type { OnProgress, Sql } from '../types';
import { CREATE_BLANKING } from './blanking';
import { refoldNotes } from './refoldNotes';
import { rekeyTags } from './rekeyTags';
import { CREATE_TOTALS, TOTALS_TABLES } from './totals';

const CREATE_VIEWS = [
  `CREATE VIEW named_tags AS SELECT tags.id, name, name_key, created_at
    FROM tags JOIN tag_names ON tag_names.id = tags.name_id`,
  `CREATE VIEW folded_notes AS SELECT position, folded_text
    FROM entries JOIN notes ON notes.id = entries.note_id`,
];

/**
 * Creates the search index: for each run of three characters, the entries whose folded
 * text holds it, in time order. It keeps neither the texts nor where a run occurs.
 */
const CREATE_SEARCH_INDEX = [
  `CREATE VIRTUAL TABLE note_index USING fts5 (
    folded_text,
    content = 'folded_notes',
    content_rowid = 'position',
    tokenize = 'trigram case_sensitive 1',
    detail = none,
    columnsize = 0
  )`,
  "INSERT INTO note_index (note_index, rank) VALUES ('secure-delete', 1)",
];

/** How much of a rebuild's time has passed once the text is folded. */
const FOLDED = 0.3;

/** Drops every view and trigger, the totals and the search index, and leaves the journal's own tables. */
export async function dropDerived(sql: Sql): Promise<void> {
  const objects = await sql.all<{ type: string; name: string }>(
    `SELECT type, name FROM sqlite_schema
      WHERE type IN ('trigger', 'view') OR name IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(['note_index', ...TOTALS_TABLES])],
  );
  for (const { type, name } of objects) {
    await sql.run(`DROP ${type} ${name}`);
  }
}

/** Builds all that `dropDerived` drops, and brings folded text and tag keys up to today's rules. */
export async function rebuildDerived(
  sql: Sql,
  onProgress?: OnProgress,
): Promise<void> {
  for (const statement of [
    ...CREATE_VIEWS,
    ...CREATE_BLANKING,
    ...CREATE_TOTALS,
    ...CREATE_SEARCH_INDEX,
  ]) {
    await sql.run(statement);
  }
  await rekeyTags(sql);
  await refoldNotes(sql, stepOf(onProgress, 0, FOLDED));
  await fillSearchIndex(sql, stepOf(onProgress, FOLDED, 1));
}
