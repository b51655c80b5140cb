import type { Sql } from '@/services/db/types';
import type { Tag, TagSummary } from '@/types/journal';
import { mixOf } from '@/utils/emotions/catalogue';
import { tagKey } from '@/utils/tags/tagName';
import { batchesOf } from './batches';
import { appendRows, insertRows } from './insertRows';
import { dateOf } from './position';

export interface TagRepo {
  /** The most recently used first, then the unused ones, the newest first. */
  byRecentUse(): Promise<Tag[]>;
  /** In the same order. */
  summaries(): Promise<TagSummary[]>;
  /** The oldest first. */
  all(): Promise<Tag[]>;
  /** Those that have one of the ids or one of the names. */
  find(ids: readonly string[], names?: readonly string[]): Promise<Tag[]>;
  add(tags: readonly Tag[]): Promise<void>;
  rename(id: string, name: string): Promise<void>;
  /** Gives the second tag to every entry that has the first. */
  copyLinks(fromId: string, intoId: string): Promise<void>;
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;
}

const COLUMNS = 'id, name, created_at AS createdAt';
const LAST_USE =
  '(SELECT max(position) FROM entry_tags WHERE tag_id = named_tags.id)';
const BY_RECENT_USE = `ORDER BY ${LAST_USE} DESC, created_at DESC, name_key`;

export function tagRepo(sql: Sql): TagRepo {
  const appendNames = (names: string[]): Promise<number> =>
    appendRows(
      sql,
      'tag_names',
      names.map(name => ({ name, name_key: tagKey(name) })),
    );

  return {
    byRecentUse: () =>
      sql.all(`SELECT ${COLUMNS} FROM named_tags ${BY_RECENT_USE}`),

    async summaries() {
      const rows = await sql.all<
        Tag & { lastUse: number | null; leaves: string }
      >(
        `SELECT ${COLUMNS}, ${LAST_USE} AS lastUse,
                (SELECT json_group_object(emotion_id, count)
                   FROM tag_totals WHERE tag_id = named_tags.id) AS leaves
           FROM named_tags ${BY_RECENT_USE}`,
      );
      return rows.map(({ lastUse, leaves, ...tag }) => {
        const mix = mixOf(JSON.parse(leaves));
        return {
          ...tag,
          entryCount: mix.reduce((sum, { count }) => sum + count, 0),
          lastUsedOn: lastUse === null ? null : dateOf(lastUse),
          mix,
        };
      });
    },

    all: () =>
      sql.all(`SELECT ${COLUMNS} FROM named_tags ORDER BY created_at, id`),

    async find(ids, names = []) {
      if (ids.length + names.length === 0) {
        return [];
      }
      return sql.all<Tag>(
        `SELECT ${COLUMNS} FROM named_tags
          WHERE id IN (SELECT value FROM json_each(?))
             OR name_key IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(ids), JSON.stringify(names.map(tagKey))],
      );
    },

    async add(tags) {
      for (const batch of batchesOf(tags)) {
        const firstNameId = await appendNames(batch.map(({ name }) => name));
        await insertRows(
          sql,
          'tags',
          batch.map(({ id, createdAt }, n) => ({
            id,
            name_id: firstNameId + n,
            created_at: createdAt,
          })),
        );
      }
    },

    async rename(id, name) {
      const nameId = await appendNames([name]);
      await sql.run('UPDATE tags SET name_id = ? WHERE id = ?', [nameId, id]);
    },

    copyLinks: (fromId, intoId) =>
      sql.run(
        `INSERT INTO entry_tags (tag_id, position, emotion_id, ordinal)
         SELECT ?, position, emotion_id, ordinal FROM entry_tags WHERE tag_id = ?
             ON CONFLICT DO NOTHING`,
        [intoId, fromId],
      ),

    remove: id => sql.run('DELETE FROM tags WHERE id = ?', [id]),

    async removeAll() {
      await sql.run('DELETE FROM tags');
      await sql.run('DELETE FROM tag_names');
    },
  };
}
