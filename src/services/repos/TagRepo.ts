import type { Sql } from '@/services/db/types';
import type { Tag, TagSummary } from '@/types/journal';
import { mixOf } from '@/utils/emotions/catalogue';
import { isStorableTime, storableTime } from '@/utils/entry/entryRules';
import { tagKey } from '@/utils/tags/tagName';
import { batchesOf } from './batches';
import { appendRows, insertRows, LIST } from './bulkRows';
import { dateOf } from './position';

export interface TagRepo {
  /** The most recently used first, then the unused ones, the newest first. */
  byRecentUse(): Promise<Tag[]>;
  /** In the same order. */
  summaries(): Promise<TagSummary[]>;
  /** The oldest first. A damaged `createdAt` is replaced, so that an export still imports. */
  all(): Promise<Tag[]>;
  /** Those that have one of the ids or one of the names. */
  find(ids: readonly string[], names?: readonly string[]): Promise<Tag[]>;
  /** `importId` marks them as added by that import, until they are renamed or used. */
  add(tags: readonly Tag[], importId?: number): Promise<void>;
  rename(id: string, name: string): Promise<void>;
  /** Gives the second tag to every entry that has the first, and deletes the first. */
  merge(fromId: string, intoId: string): Promise<void>;
  /** Deletes tags, and takes them off their entries. */
  remove(ids: readonly string[]): Promise<void>;
  /** Records that tags were put on an entry. `importId` is the entry's own, whose tags keep their mark. */
  markUsed(ids: readonly string[], importId: number | null): Promise<void>;
  /** Those of `ids` that no entry has. */
  unused(ids: readonly string[]): Promise<string[]>;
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

  const markUsed: TagRepo['markUsed'] = async (ids, importId) => {
    if (ids.length > 0) {
      await sql.run(
        `UPDATE tags SET import_id = NULL WHERE id IN ${LIST} AND import_id <> ?`,
        [JSON.stringify([...new Set(ids)]), importId ?? 0],
      );
    }
  };

  return {
    markUsed,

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

    async all() {
      const tags = await sql.all<Tag>(
        `SELECT ${COLUMNS} FROM named_tags ORDER BY created_at, id`,
      );
      return tags.map(tag =>
        isStorableTime(tag.createdAt)
          ? tag
          : { ...tag, createdAt: storableTime(0) },
      );
    },

    async find(ids, names = []) {
      if (ids.length + names.length === 0) {
        return [];
      }
      return sql.all<Tag>(
        `SELECT ${COLUMNS} FROM named_tags
          WHERE id IN ${LIST}
             OR name_key IN ${LIST}`,
        [JSON.stringify(ids), JSON.stringify(names.map(tagKey))],
      );
    },

    async add(tags, importId) {
      for (const batch of batchesOf(tags)) {
        const firstNameId = await appendNames(batch.map(({ name }) => name));
        await insertRows(
          sql,
          'tags',
          batch.map(({ id, createdAt }, n) => ({
            id,
            name_id: firstNameId + n,
            created_at: createdAt,
            import_id: importId ?? null,
          })),
        );
      }
    },

    async rename(id, name) {
      const nameId = await appendNames([name]);
      await sql.run(
        'UPDATE tags SET name_id = ?, import_id = NULL WHERE id = ?',
        [nameId, id],
      );
    },

    async merge(fromId, intoId) {
      await sql.run(
        'UPDATE OR IGNORE entry_tags SET tag_id = ? WHERE tag_id = ?',
        [intoId, fromId],
      );
      // These would go with the tag, but an upgrade runs with foreign keys off.
      await sql.run('DELETE FROM entry_tags WHERE tag_id = ?', [fromId]);
      await sql.run('DELETE FROM tags WHERE id = ?', [fromId]);
      await markUsed([intoId], null);
    },

    remove: ids =>
      sql.run(`DELETE FROM tags WHERE id IN ${LIST}`, [JSON.stringify(ids)]),

    async unused(ids) {
      const rows = await sql.all<{ id: string }>(
        `SELECT id FROM tags WHERE id IN ${LIST}
            AND NOT EXISTS (SELECT 1 FROM entry_tags WHERE tag_id = tags.id)`,
        [JSON.stringify(ids)],
      );
      return rows.map(({ id }) => id);
    },
  };
}
