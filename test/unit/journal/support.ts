import { createJournal } from '@/services/journal';
import { createSearch } from '@/services/search';
import { NO_FILTERS } from '@/utils/search/searchQuery';
import { openTestDatabase } from '../../support/database';

export const ZONES = [
  'UTC',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];

export function setClock(time) {
  jest.useFakeTimers({ now: Date.parse(time) });
}

export const form = (id, fields = {}) => ({
  id,
  emotionId: 'calm',
  occurredAt: '2020-03-14T12:00:00.000+00:00',
  note: '',
  tagIds: [],
  newTagNames: [],
  ...fields,
});

/** The form of a saved entry, with some fields changed. */
export const edit = (
  { id, emotionId, word, occurredAt, note, tagIds },
  fields?,
) => form(id, { emotionId, word, occurredAt, note, tagIds, ...fields });

export const fileEntry = (
  id,
  { occurredAt = '2020-03-14T12:00:00.000+00:00', ...fields } = {},
) => ({
  id,
  emotionId: 'calm',
  occurredAt,
  localDate: occurredAt.slice(0, 10),
  note: '',
  tagIds: [],
  createdAt: '2020-06-01T00:00:00.000Z',
  updatedAt: '2020-06-01T00:00:00.000Z',
  ...fields,
});

export const fileTag = (id, name = id) => ({
  id,
  name,
  createdAt: '2020-01-01T00:00:00.000Z',
});

/** Entries an hour apart. */
export const fileEntries = (count, fieldsOf = _n => ({})) =>
  Array.from({ length: count }, (_, n) =>
    fileEntry(`e${n}`, {
      occurredAt: new Date(Date.UTC(2019, 0, 1, n)).toISOString(),
      ...fieldsOf(n),
    }),
  );

const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

export const byTime = (a, b) =>
  compare(a.localDate, b.localDate) ||
  Date.parse(a.occurredAt) - Date.parse(b.occurredAt) ||
  Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
  compare(a.id, b.id);

export const idsOf = items => items.map(({ id }) => id);
export const namesOf = tags => tags.map(({ name }) => name);

export async function openJournal(path?) {
  const db = await openTestDatabase(path);
  const journal = createJournal({ db });
  const search = createSearch({ db, journal });
  const changes = [];
  journal.subscribe(change => changes.push(change));

  async function contents() {
    const entries = [];
    const tags = await journal.readAll(async batch => {
      entries.push(...batch);
    });
    return { entries, tags };
  }

  async function find(text, filters = {}) {
    const query = { ...NO_FILTERS, ...filters, text };
    return idsOf((await search.page(query, { limit: 5000 })).entries);
  }

  /** The file, its links, its totals and its search index all agree with its entries. */
  async function expectSound() {
    expect(await db.all('PRAGMA integrity_check')).toEqual([
      { integrity_check: 'ok' },
    ]);
    expect(await db.all('PRAGMA foreign_key_check')).toEqual([]);
    await db.run(
      "INSERT INTO note_index (note_index, rank) VALUES ('integrity-check', 1)",
    );
    for (const [kept, counted] of [
      [
        'SELECT * FROM leaf_totals',
        'SELECT emotion_id, count(*) AS count FROM entries GROUP BY 1',
      ],
      [
        'SELECT * FROM tag_totals',
        'SELECT tag_id, emotion_id, count(*) AS count FROM entry_tags GROUP BY 1, 2',
      ],
      [
        "SELECT id FROM notes WHERE folded_text || note_json || coalesce(word_json, '') <> ''",
        'SELECT note_id AS id FROM entries ORDER BY 1',
      ],
      [
        "SELECT id FROM tag_names WHERE name || name_key <> ''",
        'SELECT name_id AS id FROM tags ORDER BY 1',
      ],
    ]) {
      expect(await db.all(kept)).toEqual(await db.all(counted));
    }
  }

  return { db, journal, changes, contents, find, expectSound };
}
