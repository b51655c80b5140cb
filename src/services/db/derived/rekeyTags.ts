import { draftRepo } from '@/services/repos/DraftRepo';
import { tagRepo } from '@/services/repos/TagRepo';
import { tagKey, visibleTagName } from '@/utils/tags/tagName';
import type { Sql } from '../types';

/** Works out every tag's key again. Tags that then share one are merged into the most used. */
export async function rekeyTags(sql: Sql): Promise<void> {
  const tags = await sql.all<Record<'id' | 'name' | 'storedKey', string>>(
    `SELECT id, name, name_key AS storedKey FROM named_tags
      ORDER BY (SELECT sum(count) FROM tag_totals WHERE tag_id = id) DESC, created_at, id`,
  );
  const idsByKey = new Map<string, string>();
  for (const tag of tags) {
    const name = visibleTagName(tag.name);
    const key = tagKey(name);
    const keptId = idsByKey.get(key);
    if (keptId) {
      await tagRepo(sql).merge(tag.id, keptId);
      await draftRepo(sql).replaceTag(tag, [keptId]);
      continue;
    }
    idsByKey.set(key, tag.id);
    if (key !== tag.storedKey) {
      await tagRepo(sql).rename(tag.id, name);
    }
  }
}
