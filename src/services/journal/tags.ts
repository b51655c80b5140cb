import { v4 as uuid } from 'uuid';
import type { Sql } from '@/services/db/types';
import { draftRepo } from '@/services/repos/DraftRepo';
import { tagRepo } from '@/services/repos/TagRepo';
import type { EntryInput, Tag } from '@/types/journal';
import { storableTime } from '@/utils/entry/entryRules';
import { RuleError } from '@/utils/errors';
import { TAG_NAME_TAKEN, tagKey, tagNameProblem } from '@/utils/tags/tagName';
import type { Commit } from './commit';
import type { Snapshots } from './snapshots';
import type { JournalWrites } from './types';

type TagWrites = Pick<
  JournalWrites,
  'createTag' | 'renameTag' | 'mergeTags' | 'deleteTag'
>;

type TagChoice = Pick<EntryInput, 'tagIds' | 'newTagNames'>;

function checkedName(name: string): string {
  const problem = tagNameProblem(name);
  if (problem) {
    throw new RuleError(problem);
  }
  return name.trim();
}

export function newTag(name: string): Tag {
  return {
    id: uuid(),
    name: checkedName(name),
    createdAt: storableTime(Date.now()),
  };
}

/** A choice as the tags now stand: no repeats, no tag that has gone, and no "new" name that exists. */
export async function resolveTags(
  sql: Sql,
  { tagIds, newTagNames }: TagChoice,
): Promise<TagChoice> {
  const known = await tagRepo(sql).find(tagIds, newTagNames);
  const idsByKey = new Map(known.map(({ id, name }) => [tagKey(name), id]));
  const ids = new Set(tagIds.filter(id => known.some(tag => tag.id === id)));
  const namesByKey = new Map<string, string>();
  for (const name of newTagNames) {
    const key = tagKey(name);
    const id = idsByKey.get(key);
    if (id) {
      ids.add(id);
    } else if (!namesByKey.has(key)) {
      namesByKey.set(key, name);
    }
  }
  return { tagIds: [...ids], newTagNames: [...namesByKey.values()] };
}

async function existingTag(sql: Sql, id: string): Promise<Tag> {
  const [tag] = await tagRepo(sql).find([id]);
  if (!tag) {
    throw new RuleError('That tag no longer exists');
  }
  return tag;
}

async function checkUnique(sql: Sql, { id, name }: Tag): Promise<void> {
  const [holder] = await tagRepo(sql).find([], [name]);
  if (holder && holder.id !== id) {
    throw new RuleError(TAG_NAME_TAKEN);
  }
}

/** Those of `ids` that no draft has. */
export async function notInDrafts(sql: Sql, ids: string[]): Promise<string[]> {
  const drafts = await draftRepo(sql).all();
  const drafted = new Set(drafts.flatMap(({ tagIds }) => tagIds));
  return ids.filter(id => !drafted.has(id));
}

export function createTagWrites(
  commit: Commit,
  snapshots: Snapshots,
): TagWrites {
  return {
    createTag: name =>
      commit('tag-created', async sql => {
        const tag = newTag(name);
        await checkUnique(sql, tag);
        await tagRepo(sql).add([tag]);
        return tag;
      }),

    renameTag: (id, typedName) =>
      commit('tag-renamed', async sql => {
        const name = checkedName(typedName);
        const tag = await existingTag(sql, id);
        await checkUnique(sql, { ...tag, name });
        await tagRepo(sql).rename(id, name);
        await draftRepo(sql).replaceTag(tag, [id]);
      }),

    mergeTags: (fromId, intoId) =>
      snapshots.runExclusive(() =>
        commit(
          'tag-merged',
          async sql => {
            if (fromId === intoId) {
              throw new RuleError("A tag can't be merged with itself");
            }
            const from = await existingTag(sql, fromId);
            await existingTag(sql, intoId);
            await tagRepo(sql).merge(fromId, intoId);
            await draftRepo(sql).replaceTag(from, [intoId]);
          },
          { fromId, intoId },
        ),
      ),

    deleteTag: id =>
      snapshots.runExclusive(() =>
        commit('tag-deleted', async sql => {
          const [tag] = await tagRepo(sql).find([id]);
          if (tag) {
            await tagRepo(sql).remove([id]);
            await draftRepo(sql).replaceTag(tag, []);
          }
        }),
      ),
  };
}
