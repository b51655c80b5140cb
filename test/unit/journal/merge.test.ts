import { createSettings } from '@/services/settings';
import { RuleError } from '@/utils/errors';
import {
  byTime,
  fileEntries,
  fileEntry,
  fileTag,
  form,
  idsOf,
  openJournal,
} from './support';

let db, journal, contents, find, expectSound;

beforeEach(async () => {
  ({ db, journal, contents, find, expectSound } = await openJournal());
});

afterEach(() => expectSound());

/** Also checks that the preview was right, and that merging again changes nothing. */
async function merge(entries, tags = []) {
  const before = await contents();
  const preview = await journal.previewMerge({ entries, tags });
  expect(await contents()).toEqual(before);
  expect(await journal.merge({ entries, tags })).toEqual(preview);

  const after = await contents();
  expect(await journal.merge({ entries, tags })).toEqual({
    added: 0,
    updated: 0,
    unchanged: entries.length,
    tagsAdded: 0,
  });
  expect(await contents()).toEqual(after);
  return preview;
}

const version = (id, year, note) =>
  fileEntry(id, { note, updatedAt: `${year}-01-01T00:00:00.000Z` });

test.each([
  ['a small', 0],
  ['a large', 300],
])(
  'in %s journal the later version wins, and nothing is deleted',
  async (_, size) => {
    await merge([
      ...fileEntries(size),
      ...['a', 'b', 'c', 'd'].map(id => version(id, 2022, 'ours')),
    ]);
    expect(
      await merge([
        version('a', 2023, 'theirs'),
        version('b', 2022, 'theirs'),
        version('c', 2021, 'theirs'),
        version('f', 2021, 'theirs'),
      ]),
    ).toEqual({ added: 1, updated: 1, unchanged: 2, tagsAdded: 0 });
    expect(await find('theirs')).toEqual(['f', 'a']);
    expect(await find('ours')).toEqual(['d', 'c', 'b']);
  },
);

test('of an entry that a file holds more than once, the latest version is kept', async () => {
  const versions = [2021, 2023, 2022].map(year =>
    version('a', year, `${year}`),
  );
  expect(await merge(versions)).toMatchObject({ added: 1, unchanged: 2 });
  expect((await journal.entry('a')).note).toBe('2023');
});

test('tags are matched by id, keeping the local name, and then by name', async () => {
  await merge([], [fileTag('t1', 'job'), fileTag('t2', 'Straße')]);
  const counts = await merge(
    [
      fileEntry('a', { tagIds: ['t1'] }),
      fileEntry('b', { tagIds: ['t5', 't3', 't2', 't4', 'unknown'] }),
    ],
    [
      fileTag('t1', 'straße'),
      fileTag('t3', 'STRASSE'),
      fileTag('t4', 'sleep'),
      fileTag('t5', 'Sleep'),
    ],
  );
  expect(counts.tagsAdded).toBe(1);
  expect((await journal.entry('a')).tagNames).toEqual(['job']);
  expect(await journal.entry('b')).toMatchObject({
    tagIds: ['t4', 't2'],
    tagNames: ['sleep', 'Straße'],
  });
});

test("a merge leaves an entry's unsaved edit alone", async () => {
  await merge([version('a', 2021, 'old')]);
  await journal.saveDraft(form('a', { note: 'still typing' }));
  await merge([version('a', 2022, 'new')]);
  expect((await journal.draft('a')).note).toBe('still typing');
});

test('two files of entries at one instant interleave, across batches', async () => {
  const occurredAt = '2020-03-14T12:00:00.000+00:00';
  const entries = fileEntries(1300, () => ({ occurredAt, tagIds: ['t'] }));
  for (const half of [0, 1]) {
    await journal.merge({
      entries: entries.filter((_, n) => n % 2 === half),
      tags: [fileTag('t')],
    });
  }
  expect((await contents()).entries).toEqual(entries.sort(byTime));
});

test('progress only rises, and ends at 1', async () => {
  const heard = [];
  await journal.merge({ entries: fileEntries(1100), tags: [] }, fraction =>
    heard.push(fraction),
  );
  expect(heard.length).toBeGreaterThan(3);
  expect(heard).toEqual([...heard].sort());
  expect(heard.at(-1)).toBe(1);
});

test('an entry that cannot be placed stops the whole merge', async () => {
  const entries = [fileEntry('a'), fileEntry('b', { localDate: '1999-01-01' })];
  await expect(
    journal.merge({ entries, tags: [fileTag('work')] }),
  ).rejects.toThrow(RuleError);
  expect(await contents()).toEqual({ entries: [], tags: [] });
});

test('erasing leaves only the settings, and what was read before restores it all', async () => {
  const settings = createSettings({ db });
  await settings.update({ theme: 'dark' });
  await journal.saveEntry(form('a', { note: 'one', newTagNames: ['z', 'y'] }));
  await journal.saveEntry(form('b', { note: 'two', newTagNames: ['y', 'x'] }));
  await journal.saveDraft(form('c'));
  const before = await contents();

  await journal.erase();
  expect(await contents()).toEqual({ entries: [], tags: [] });
  expect(await journal.drafts()).toEqual([]);
  expect((await settings.read()).theme).toBe('dark');

  await merge(before.entries, before.tags);
  expect(await contents()).toEqual(before);
  expect(await find('two')).toEqual(idsOf([before.entries[1]]));
});
