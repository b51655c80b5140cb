import type { Sql, SqlValue } from '@/services/db/types';
import type { Draft, EntryInput, Tag } from '@/types/journal';
import { EMOTIONS } from '@/utils/emotions/catalogue';
import { tagKey } from '@/utils/tags/tagName';
import { parseStored } from './storedJson';

/**
 * Unsaved forms, each as one JSON value. A row's padding pushes its text onto pages
 * of its own, which SQLite never moves and so can wipe.
 */
export interface DraftRepo {
  /** The one written last comes first, whatever the clock said. */
  all(): Promise<Draft[]>;
  get(id: string): Promise<Draft | null>;
  put(draft: Draft): Promise<void>;
  /** Where a draft has `tag`, by id or as a name still to be created, gives it `successorIds` instead. */
  replaceTag(
    tag: Pick<Tag, 'id' | 'name'>,
    successorIds: string[],
  ): Promise<void>;
  remove(id: string): Promise<void>;
}

interface DraftRow {
  id: string;
  updated_at: string;
  form_json: string;
  is_edit: number;
}

/** The fields of a draft that its JSON leaves out. */
const NOT_IN_JSON = { id: undefined, isEdit: undefined, updatedAt: undefined };

const toFormJson = (draft: Draft): string =>
  JSON.stringify({ ...draft, ...NOT_IN_JSON });

/** Whether a stored value can be shown as a form. It may still break the rules of Save. */
function isForm(value: unknown): value is Omit<EntryInput, 'id'> {
  const form: Partial<EntryInput> = Object(value);
  return (
    EMOTIONS.some(({ id }) => id === form.emotionId) &&
    Number.isFinite(Date.parse(form.occurredAt ?? '')) &&
    typeof form.note === 'string' &&
    [form.tagIds, form.newTagNames].every(Array.isArray)
  );
}

export function draftRepo(sql: Sql): DraftRepo {
  async function select(rest: string, params?: SqlValue[]): Promise<Draft[]> {
    const rows = await sql.all<DraftRow>(
      `SELECT id, updated_at, form_json,
              EXISTS (SELECT 1 FROM entries WHERE id = drafts.id) AS is_edit
         FROM drafts ${rest}`,
      params,
    );
    return rows.flatMap(row => {
      const form = parseStored(row.form_json);
      if (!isForm(form)) {
        sql.reportUnreadable();
        return [];
      }
      return {
        id: row.id,
        ...form,
        isEdit: row.is_edit === 1,
        updatedAt: row.updated_at,
      };
    });
  }

  const all = (): Promise<Draft[]> => select('ORDER BY rowid DESC');

  return {
    all,

    get: async id => (await select('WHERE id = ?', [id]))[0] ?? null,

    put: draft =>
      sql.run(
        'REPLACE INTO drafts (id, updated_at, form_json) VALUES (?, ?, ?)',
        [draft.id, draft.updatedAt, toFormJson(draft)],
      ),

    async replaceTag(tag, successorIds) {
      for (const draft of await all()) {
        const newTagNames = draft.newTagNames.filter(
          name => tagKey(name) !== tagKey(tag.name),
        );
        const hadName = newTagNames.length < draft.newTagNames.length;
        const held = hadName ? [...draft.tagIds, tag.id] : draft.tagIds;
        if (held.includes(tag.id)) {
          const ids = held.flatMap(id => (id === tag.id ? successorIds : id));
          await sql.run('UPDATE drafts SET form_json = ? WHERE id = ?', [
            toFormJson({ ...draft, tagIds: [...new Set(ids)], newTagNames }),
            draft.id,
          ]);
        }
      }
    },

    remove: id => sql.run('DELETE FROM drafts WHERE id = ?', [id]),
  };
}
