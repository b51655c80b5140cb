import { zipSync } from 'fflate';
import { fixture, openTransfer } from './support';

export const sample = name => fixture(`imports/${name}`);

export const DAYLIO_HEADER =
  'full_date,date,weekday,time,mood,activities,note_title,note\n';

/** A Daylio backup with the standard moods, whose ids are 1 to 5. */
export function daylioBackup(dayEntries, otherMembers = {}) {
  const customMoods = [1, 2, 3, 4, 5].map(id => ({
    id,
    custom_name: '',
    mood_group_id: id,
  }));
  const json = JSON.stringify({ customMoods, tags: [], dayEntries });
  const member = Buffer.from(Buffer.from(json).toString('base64'));
  return zipSync({ ...otherMembers, 'backup.daylio': new Uint8Array(member) });
}

/** A journal, and a user who confirms every guess and takes Safe for each unmatched mood. */
export async function openImports() {
  const parts = await openTransfer();

  async function check(content, choices = {}) {
    const plan = await parts.plan(content);
    return plan.kind === 'table'
      ? plan.read({ ...plan.guess, ...choices })
      : plan;
  }

  async function bring(content, choices = {}) {
    const { preview, apply } = await check(content, choices);
    const unmatched = preview.moods.filter(({ leafId }) => !leafId);
    const summary = await apply(
      undefined,
      Object.fromEntries(unmatched.map(({ key }) => [key, 'safe'])),
    );
    expect(summary).toMatchObject({
      added: preview.entryCount,
      tagsAdded: preview.newTagCount,
      lastDate: preview.span?.to ?? null,
    });
    return preview;
  }

  /** In time order, with tags by name. */
  async function entries() {
    const all = [];
    const tags = await parts.journal.readAll(async batch => {
      all.push(...batch);
    });
    const names = new Map(tags.map(({ id, name }) => [id, name]));
    return all.map(entry => ({
      ...entry,
      tags: entry.tagIds.map(id => names.get(id)),
    }));
  }

  /** Each entry as `[time, leaf, word, tags, note]`. */
  async function rows() {
    return (await entries()).map(entry => [
      entry.occurredAt.replace(':00.000', ''),
      entry.emotionId,
      entry.word ?? null,
      entry.tags,
      entry.note,
    ]);
  }

  return { ...parts, check, bring, entries, rows };
}
