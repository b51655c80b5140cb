import type { Sql, SqlValue } from '@/services/db/types';
import type { Draft, EntryInput } from '@/types/journal';

export interface DraftRepo {
  /** The one written last comes first, whatever the clock said. */
  all(): Promise<Draft[]>;
  get(id: string): Promise<Draft | null>;
  put(draft: Draft): Promise<void>;
  /** Changes what a draft holds without counting as an edit of it. */
  amend(input: EntryInput): Promise<void>;
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;
}

interface DraftRow {
  id: string;
  updated_at: string;
  form_json: string;
  is_edit: number;
}

function toFormJson(input: EntryInput): string {
  const { emotionId, occurredAt, note, tagIds, newTagNames } = input;
  return JSON.stringify({ emotionId, occurredAt, note, tagIds, newTagNames });
}

export function draftRepo(sql: Sql): DraftRepo {
  async function select(rest: string, params?: SqlValue[]): Promise<Draft[]> {
    const rows = await sql.all<DraftRow>(
      `SELECT id, updated_at, form_json,
              EXISTS (SELECT 1 FROM entries WHERE id = drafts.id) AS is_edit
         FROM drafts ${rest}`,
      params,
    );
    return rows.map(row => ({
      id: row.id,
      ...JSON.parse(row.form_json),
      isEdit: row.is_edit === 1,
      updatedAt: row.updated_at,
    }));
  }

  return {
    all: () => select('ORDER BY rowid DESC'),

    get: async id => (await select('WHERE id = ?', [id]))[0] ?? null,

    put: draft =>
      sql.run(
        'REPLACE INTO drafts (id, updated_at, form_json) VALUES (?, ?, ?)',
        [draft.id, draft.updatedAt, toFormJson(draft)],
      ),

    amend: input =>
      sql.run('UPDATE drafts SET form_json = ? WHERE id = ?', [
        toFormJson(input),
        input.id,
      ]),

    remove: id => sql.run('DELETE FROM drafts WHERE id = ?', [id]),

    removeAll: () => sql.run('DELETE FROM drafts'),
  };
}
