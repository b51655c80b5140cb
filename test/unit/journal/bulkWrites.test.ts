import fc from 'fast-check';
import { entryRepo } from '@/services/repos/EntryRepo';
import { importRepo } from '@/services/repos/ImportRepo';
import { moodMatchRepo } from '@/services/repos/MoodMatchRepo';
import { revisionRepo } from '@/services/repos/RevisionRepo';
import { tagRepo } from '@/services/repos/TagRepo';
import { stampWithOffset } from '@/utils/time/stamps';
import {
  byTime,
  edit,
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

const importing = (entries, tags = []) =>
  db.transaction(async sql => {
    const importId = await importRepo(sql).begin();
    await tagRepo(sql).add(
      tags.map(id => fileTag(id)),
      importId,
    );
    await entryRepo(sql).put(entries, { importId });
    await revisionRepo(sql).advance();
  });

test('entries that are added, changed and moved among each other keep their order, links and text', async () => {
  const crowded = fc
    .record({
      id: fc.nat(39),
      ms: fc.constantFrom(0, 0, 1, 999, 1000),
      offset: fc.constantFrom(0, 0, 60, -480),
      created: fc.nat(2),
      emotionId: fc.constantFrom('calm', 'lonely'),
      note: fc.constantFrom('', 'rain', 'rainbow', 'sun'),
      tagIds: fc.shuffledSubarray(['x', 'y']),
    })
    .map(({ id, ms, offset, created, ...fields }) =>
      fileEntry(`e${id}`, {
        ...fields,
        occurredAt: stampWithOffset(Date.UTC(2020, 2, 2) + ms, offset),
        createdAt: new Date(created).toISOString(),
      }),
    );
  const batches = fc.sample(
    fc.uniqueArray(crowded, {
      selector: ({ id }) => id,
      maxLength: 25,
      size: 'max',
    }),
    150,
  );
  const model = new Map();
  await importing([], ['x', 'y']);
  for (const batch of batches) {
    await importing(batch);
    batch.forEach(entry => model.set(entry.id, entry));
    const expected = [...model.values()].sort(byTime);
    expect((await contents()).entries).toEqual(expected);
    expect((await find('rain')).reverse()).toEqual(
      idsOf(expected.filter(({ note }) => note.includes('rain'))),
    );
    await expectSound();
  }
});

test.each([
  [20, { note: 'changed' }, false],
  [200, { note: 'changed' }, true],
  [2000, { emotionId: 'lonely' }, false],
])(
  'giving %i of 10,000 entries %j rebuilds the index: %s',
  async (count, fields, isRebuilt) => {
    const entries = fileEntries(10_000, () => ({ note: 'tea' }));
    await importing(entries);
    const heard = [];
    db.intercept(statement => heard.push(statement));
    await importing(entries.slice(0, count).map(e => ({ ...e, ...fields })));
    expect(heard.join().includes('delete-all')).toBe(isRebuilt);
    await expectSound();
  },
);

describe('undoing an import', () => {
  test('removes what it added, but for what has been edited or used since', async () => {
    const { entry: own } = await journal.save(form('own'));
    const tags = ['idle', 'edited', 'used', 'drafted', 'renamed', 'bare'];
    const entries = fileEntries(5, n => ({ note: 'old', tagIds: [tags[n]] }));
    await importing([...entries, { ...own, note: 'updated' }], tags);
    expect(await journal.lastImport()).toMatchObject({
      entryCount: 5,
      tagCount: 6,
    });

    await journal.save(edit(entries[1], { note: 'mine' }));
    await journal.save(form('later', { tagIds: ['used'] }));
    await journal.saveDraft(form('draft', { tagIds: ['drafted'] }));
    await journal.renameTag('renamed', 'mine');
    await journal.restoreEntry(await journal.deleteEntry('e0'));
    await (await journal.save(edit(entries[2], { note: 'oops' }))).undo();
    expect(await journal.lastImport()).toMatchObject({
      entryCount: 4,
      tagCount: 2,
    });

    await journal.undoImport();
    const left = await contents();
    expect(idsOf(left.entries).sort()).toEqual(['e1', 'later', 'own']);
    expect(idsOf(left.tags)).toEqual(['drafted', 'edited', 'renamed', 'used']);
    expect(await journal.lastImport()).toBeNull();
    await expectSound();
  });

  test('reaches only the last one', async () => {
    await importing([fileEntry('first')], ['x']);
    for (const id of ['second', 'third']) {
      await importing([fileEntry(id, { tagIds: ['x'] })]);
      await journal.undoImport();
      await journal.undoImport();
    }
    expect(await contents()).toMatchObject({
      entries: [{ id: 'first' }],
      tags: [{ id: 'x' }],
    });
  });
});

test('a mood keeps the leaf that it was last matched to', async () => {
  await moodMatchRepo(db).put([
    ['meh', 'calm'],
    ['__proto__\0', 'lonely'],
  ]);
  await moodMatchRepo(db).put([['meh', 'numb']]);
  expect(await journal.moodMatches()).toEqual([
    ['__proto__\0', 'lonely'],
    ['meh', 'numb'],
  ]);
});
