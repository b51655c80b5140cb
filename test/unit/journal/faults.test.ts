import { createJournal } from '@/services/journal';
import { explain, StorageError } from '@/utils/errors';
import { FAULTS } from '../../support/database';
import {
  edit,
  fileEntries,
  fileEntry,
  fileTag,
  form,
  openJournal,
  setClock,
} from './support';

const ENTRIES = fileEntries(60, n => ({
  note: `long commute ${n}`,
  tagIds: [['work'], ['job'], ['job', 'work']][n % 3],
}));
const updatedAt = '2021-01-01T00:00:00.000Z';

const importing = count => journal =>
  journal.merge({
    entries: [
      ...fileEntries(count, () => ({ note: 'imported', updatedAt })),
      fileEntry('a', { occurredAt: ENTRIES[9].occurredAt, tagIds: ['gym'] }),
    ],
    tags: [fileTag('gym')],
  });

const WRITES = {
  save: journal =>
    journal.save(
      form('new', {
        note: 'rainy',
        word: 'soggy',
        tagIds: ['job'],
        newTagNames: ['gym'],
        alsoFeeling: [{ id: 'also', emotionId: 'lonely' }],
      }),
    ),
  'edit that moves a neighbour': journal =>
    journal.save(
      edit(ENTRIES[1], { note: 'rainy', occurredAt: ENTRIES[2].occurredAt }),
    ),
  delete: journal => journal.deleteEntry('e1'),
  undo: journal =>
    journal.restoreEntry(fileEntry('a', { note: 'rainy', tagIds: ['job'] })),
  draft: journal => journal.saveDraft(form('new', { note: 'rainy' })),
  'tag rename': journal => journal.renameTag('job', 'office'),
  'tag merge': journal => journal.mergeTags('job', 'work'),
  'tag delete': journal => journal.deleteTag('job'),
  'small import': importing(1),
  'large import': importing(520),
};

async function usedJournal() {
  const opened = await openJournal();
  const { db, journal, changes, contents, find } = opened;
  await journal.merge({
    entries: ENTRIES,
    tags: [fileTag('work'), fileTag('job')],
  });
  await journal.saveDraft(form('new', { note: 'typing', tagIds: ['job'] }));
  await journal.saveDraft(edit(ENTRIES[1], { note: 'typing' }));
  changes.length = 0;

  /** All that can be seen of it, but for the random ids of new tags. */
  async function state() {
    return JSON.stringify([
      await contents(),
      await createJournal({ db }).drafts(),
      await Promise.all(['commute', 'rainy', 'job'].map(text => find(text))),
      await db.all('SELECT sql FROM sqlite_schema ORDER BY name'),
    ]).replace(/[\da-f-]{36}/g, 'uuid');
  }
  return { ...opened, state };
}

beforeEach(() => setClock('2026-03-14'));
afterEach(() => jest.useRealTimers());

describe.each([
  ['io', /could not be read or written/],
  ['full', /out of storage space/],
])('with each statement failing in turn (%s)', (code, message) => {
  test.each(Object.entries(WRITES))(
    '%s does all or nothing',
    async (name, write) => {
      const undisturbed = await usedJournal();
      const heard = jest.fn();
      undisturbed.db.intercept(heard);
      await write(undisturbed.journal);
      const statements = heard.mock.calls.length;

      const { db, journal, changes, state, expectSound } = await usedJournal();
      const before = await state();
      for (let failing = 1; failing <= statements; failing++) {
        let count = 0;
        db.intercept(() => {
          if (++count === failing) {
            throw new Error(FAULTS[code]);
          }
        });
        const error = await write(journal).catch(reason => reason);
        db.intercept(null);

        expect(error).toBeInstanceOf(StorageError);
        expect(explain(error)).toMatch(message);
        expect(changes.splice(0)).toEqual(name === 'draft' ? ['draft'] : []);
        expect(await state()).toBe(before);
        await expectSound();
      }

      await write(journal);
      expect(changes).toHaveLength(1);
      expect(await state()).not.toBe(before);
      expect(await state()).toBe(await undisturbed.state());
      await expectSound();
    },
  );
});

test.each([
  ['save', j => j.save(form('e1', { note: '😀 rainy day'.repeat(450) }))],
  ['import', importing(200)],
])(
  'a disk that fills up at any page of a %s loses nothing',
  async (_, write) => {
    const { db, journal, state, expectSound } = await usedJournal();
    await journal.discardDraft('e1');
    await db.run('VACUUM');
    const before = await state();
    const [{ page_count: size }] = await db.all('PRAGMA page_count');

    let room = 0;
    for (; ; room++) {
      await db.run(`PRAGMA max_page_count = ${size + room}`);
      const error = await write(journal).then(
        () => null,
        reason => reason,
      );
      await expectSound();
      if (!error) {
        break;
      }
      expect(error).toMatchObject({ name: 'StorageError', code: 'full' });
      expect(await state()).toBe(before);
    }
    expect(room).toBeGreaterThan(1);
    expect(await state()).not.toBe(before);
  },
);
