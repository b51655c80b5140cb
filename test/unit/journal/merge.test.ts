import { createSettings } from '@/services/settings';
import { RuleError } from '@/utils/errors';
import { shiftDay } from '@/utils/time/calendar';
import { today } from '@/utils/time/stamps';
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

const NO_CHANGE = {
  added: 0,
  updated: 0,
  edited: 0,
  relinked: 0,
  tagsAdded: 0,
};

/** Takes all that a file offers. Also checks that the preview was right, and that merging again changes nothing. */
async function merge(entries, tags = []) {
  const takeAll = () =>
    journal.merge({ entries, tags }, undefined, { takeEdited: true });
  const before = await contents();
  const preview = await journal.previewMerge({ entries, tags });
  expect(await contents()).toEqual(before);
  expect(await takeAll()).toEqual(preview);

  const after = await contents();
  expect(await takeAll()).toMatchObject(NO_CHANGE);
  expect(await contents()).toEqual(after);
  return preview;
}

const notes = async () =>
  (await contents()).entries.map(({ note }) => note).sort();
const tagNamesOf = async id => (await journal.entry(id)).tagNames;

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
        version('b', 2022, 'ours'),
        version('c', 2021, 'theirs'),
        version('f', 2021, 'theirs'),
      ]),
    ).toMatchObject({ ...NO_CHANGE, added: 1, updated: 1, outdated: 1 });
    expect(await find('theirs')).toEqual(['f', 'a']);
    expect(await find('ours')).toEqual(['d', 'c', 'b']);
  },
);

describe('an entry that was edited in the file', () => {
  const tags = [fileTag('work'), fileTag('home')];
  const ours = fileEntry('a', { note: 'teh', tagIds: ['work'] });

  test.each([
    { note: 'the' },
    { word: 'settled' },
    { emotionId: 'lonely' },
    { occurredAt: '2020-03-14T13:00:00.000+00:00' },
    { tagIds: [] },
    { tagIds: ['home'] },
    { tagIds: ['work', 'home'] },
  ])('%j is counted, and taken only if the user says so', async change => {
    await merge([ours], tags);
    const theirs = { ...ours, ...change };
    await journal.merge({ entries: [theirs], tags });
    expect((await contents()).entries).toEqual([ours]);
    expect(await merge([theirs], tags)).toMatchObject({
      ...NO_CHANGE,
      edited: 1,
    });
    expect((await contents()).entries).toEqual([theirs]);
  });

  test('is not one whose tag was deleted where the file was made', async () => {
    await merge([ours], tags);
    expect(await merge([{ ...ours, tagIds: [] }])).toMatchObject(NO_CHANGE);
  });
});

test('adding the new entries only leaves the others, and makes no empty tag', async () => {
  await merge([version('a', 2021, 'ours')]);
  const entries = [
    { ...version('a', 2022, 'theirs'), tagIds: ['t'] },
    version('b', 2022, 'new'),
  ];
  expect(
    await journal.merge({ entries, tags: [fileTag('t')] }, undefined, {
      takeLater: false,
    }),
  ).toMatchObject({ ...NO_CHANGE, added: 1 });
  expect(await notes()).toEqual(['new', 'ours']);
});

describe('one id twice in a file', () => {
  const [original, copy] = ['original', 'copy'].map(note =>
    version('a', 2021, note),
  );

  test('keeps both, and the first keeps the id', async () => {
    expect(await merge([original, copy, original])).toMatchObject({ added: 2 });
    expect(await notes()).toEqual(['copy', 'original']);
    expect((await journal.entry('a')).note).toBe('original');
  });

  test("leaves the id with the one that equals the journal's", async () => {
    await merge([original]);
    expect(await merge([copy, original])).toMatchObject({
      ...NO_CHANGE,
      added: 1,
    });
    expect((await journal.entry('a')).note).toBe('original');
  });

  test('does not take a copy in another file for the same copy', async () => {
    await merge([original, copy]);
    await merge([original, { ...copy, note: 'another' }]);
    expect(await notes()).toEqual(['another', 'copy', 'original']);
  });
});

describe("yesterday's export", () => {
  const tags = [fileTag('work'), fileTag('home'), fileTag('job')];
  const entries = [
    fileEntry('a', { tagIds: ['work', 'home'] }),
    fileEntry('b', { tagIds: ['work'] }),
  ];
  beforeEach(() => merge(entries, tags));

  test('gives a deleted tag its links again, on an entry edited since too', async () => {
    await journal.deleteTag('work');
    await journal.save(form('b', { note: 'edited since' }));
    expect(await merge(entries, tags)).toMatchObject({
      ...NO_CHANGE,
      relinked: 2,
      tagsAdded: 1,
      returningTags: ['work'],
    });
    expect(await journal.entry('a')).toMatchObject(entries[0]);
    expect(await journal.entry('b')).toMatchObject({
      note: 'edited since',
      tagNames: ['work'],
    });
  });

  test('links a tag that was deleted and made again', async () => {
    await journal.deleteTag('work');
    await journal.createTag('Work');
    expect(await merge(entries, tags)).toMatchObject({
      ...NO_CHANGE,
      relinked: 2,
    });
    expect(await tagNamesOf('a')).toEqual(['Work', 'home']);
  });

  test('takes a merged tag for no edit, and removes no link', async () => {
    await journal.mergeTags('work', 'job');
    expect(await merge(entries, tags)).toMatchObject({
      edited: 0,
      relinked: 2,
    });
    expect(await tagNamesOf('b')).toEqual(['work', 'job']);
  });

  test('does not put back a tag that an edit took off', async () => {
    await journal.save(form('b'));
    expect(await merge(entries, tags)).toMatchObject({
      ...NO_CHANGE,
      outdated: 1,
    });
  });
});

test('entries more than two days ahead are counted', async () => {
  const entries = [0, 2, 3, 400].map(days =>
    fileEntry(`in-${days}`, {
      occurredAt: `${shiftDay(today(), days)}T12:00:00.000+00:00`,
    }),
  );
  expect(await merge(entries)).toMatchObject({
    added: 4,
    ahead: 2,
    lastDate: entries[3].localDate,
  });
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
  await journal.save(form('a', { note: 'one', newTagNames: ['z', 'y'] }));
  await journal.save(form('b', { note: 'two', newTagNames: ['y', 'x'] }));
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
