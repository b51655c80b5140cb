import { LEAVES } from '@/utils/emotions/catalogue';
import { FAULTS } from '../../support/database';
import {
  ENTRY,
  RELEASED_EXPORT,
  TAG,
  contentOf,
  fileOf,
  fixture,
  manyEntries,
  openTransfer,
} from './support';

const LATER = '2026-05-01T00:00:00.000Z';

it('opens an export of release 1.0.0 whole', async () => {
  const { load, exported, journal } = await openTransfer();
  const released = contentOf(RELEASED_EXPORT);
  expect(await load(RELEASED_EXPORT)).toMatchObject({ added: 42 });
  expect(contentOf(await exported())).toMatchObject(released);
  expect(Object.keys(await journal.leafCounts())).toHaveLength(LEAVES.length);
});

it('opens an export of release 2.0.0 whole, own words included', async () => {
  const { load, exported } = await openTransfer();
  const released = fixture('export-2.0.0.json').toString();
  expect(await load(released)).toMatchObject({ added: 42 });
  expect(contentOf(await exported())).toEqual(contentOf(released));
  expect(contentOf(released).entries.filter(({ word }) => word)).toHaveLength(
    6,
  );
});

it('says what it will do, and changes nothing until told to', async () => {
  const { load, plan, exported, journal } = await openTransfer();
  const [newer, older, untouched, fresh] = manyEntries(4);
  await load(fileOf([newer, { ...older, updatedAt: LATER }, untouched]));
  const before = contentOf(await exported());

  const file = fileOf([
    { ...newer, note: 'from the file', updatedAt: LATER },
    { ...older, note: 'from the file' },
    fresh,
  ]);
  const { summary, apply } = await plan(file);
  expect(summary).toMatchObject({ added: 1, updated: 1, outdated: 1 });
  expect(contentOf(await exported())).toEqual(before);

  expect(await apply()).toEqual(summary);
  const day = await journal.day(ENTRY.localDate);
  expect(day.map(({ note }) => note)).toEqual([
    'from the file',
    ENTRY.note,
    ENTRY.note,
    ENTRY.note,
  ]);

  const after = contentOf(await exported());
  expect(await load(file)).toMatchObject({ added: 0, updated: 0 });
  expect(contentOf(await exported())).toEqual(after);
});

it('matches tags by id, keeping the local name, and then by name', async () => {
  const { load, journal } = await openTransfer();
  await load(fileOf([]));
  await journal.renameTag(TAG.id, 'office');
  await journal.createTag('Straße');
  await load(
    fileOf([{ ...ENTRY, tagIds: [TAG.id, 'theirs'] }], {
      tags: [TAG, { ...TAG, id: 'theirs', name: 'STRASSE' }],
    }),
  );
  expect((await journal.entry(ENTRY.id)).tagNames).toEqual([
    'office',
    'Straße',
  ]);
  expect(await journal.tags()).toHaveLength(2);
});

it('takes nothing from a file whose last entry is bad', async () => {
  const { plan, exported } = await openTransfer();
  const file = fileOf([...manyEntries(1203), { ...ENTRY, emotionId: 'meh' }]);
  await expect(plan(file)).rejects.toThrow(
    'Entry 1,204 (2026-03-01): emotionId “meh” is not one of the 42 emotions.',
  );
  expect(contentOf(await exported())).toEqual({ entries: [], tags: [] });
});

it('reports a full disk, and leaves the journal as it was', async () => {
  const { db, plan, exported } = await openTransfer();
  const { apply } = await plan(fileOf());
  db.intercept(statement => {
    if (statement === 'COMMIT') {
      throw new Error(FAULTS.full);
    }
  });
  await expect(apply()).rejects.toMatchObject({ code: 'full' });
  db.intercept(null);
  expect(contentOf(await exported())).toEqual({ entries: [], tags: [] });
});

it('tells backing out of the picker from a file that cannot be read', async () => {
  const { plan, files } = await openTransfer();
  expect(await plan(null)).toBeNull();
  files.failure = new Error('EACCES');
  await expect(plan(fileOf())).rejects.toThrow(/could not be read/);
});
