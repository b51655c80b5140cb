import { RuleError } from '@/utils/errors';
import {
  edit,
  fileEntry,
  form,
  idsOf,
  namesOf,
  openJournal,
  setClock,
} from './support';

let db, journal, changes, contents, find, expectSound;

beforeEach(async () => {
  setClock('2026-03-14T12:00:00Z');
  ({ db, journal, changes, contents, find, expectSound } = await openJournal());
});

afterEach(async () => {
  jest.useRealTimers();
  await expectSound();
});

const MIXED = form('a', {
  emotionId: 'lonely',
  word: 'homesick',
  note: 'A long call',
  newTagNames: ['family'],
  alsoFeeling: [
    { id: 'b', emotionId: 'cheerful', word: 'chuffed' },
    { id: 'c', emotionId: 'calm' },
  ],
});

describe("the user's own word", () => {
  test('is trimmed, found by search, and can be changed or removed', async () => {
    const { entry } = await journal.save(
      form('a', { word: ' Sehnsücht ', note: 'rain' }),
    );
    expect(await journal.entry('a')).toMatchObject({ word: 'Sehnsücht' });
    expect(await find('sucht rain')).toEqual(['a']);
    expect(await find('"rain sehn"')).toEqual([]);

    await journal.save(edit(entry, { word: 'wistful' }));
    expect([await find('sucht'), await find('wist')]).toEqual([[], ['a']]);
    await journal.save(edit(entry, { word: ' ' }));
    expect(await journal.entry('a')).not.toHaveProperty('word');
  });

  test('has up to 30 code points, of any kind', async () => {
    for (const word of ['😀'.repeat(30), 'a\0b\ud83d']) {
      await journal.save(form('a', { word }));
      expect(await journal.entry('a')).toMatchObject({ word });
    }
    const word = 'x'.repeat(31);
    const alsoFeeling = [{ id: 'c', emotionId: 'lonely', word }];
    for (const fields of [{ word }, { alsoFeeling }]) {
      await expect(journal.save(form('b', fields))).rejects.toThrow(
        '1 character over the limit of 30',
      );
    }
  });

  test('teaches the finder its latest leaf, until it is deleted', async () => {
    const taught = async () =>
      (await journal.taughtWords()).map(each => Object.values(each).join(' '));
    await journal.save(form('a', { word: 'meh' }));
    jest.advanceTimersByTime(1000);
    await journal.save(form('b', { word: 'meh', emotionId: 'numb' }));
    expect(await taught()).toEqual(['meh numb']);

    const deleted = await journal.deleteEntry('b');
    expect(await taught()).toEqual(['meh calm']);
    await journal.save(form('a'));
    expect(await taught()).toEqual([]);
    await journal.restoreEntry(deleted);
    expect(await taught()).toEqual(['meh numb']);
  });

  test('teaches nothing when it came from a file, until the user rewrites it', async () => {
    const { entry: own } = await journal.save(form('own', { word: 'mine' }));
    const entry = fileEntry('a', { word: 'rad' });
    const updatedAt = '2030-01-01T00:00:00.000Z';
    await journal.merge({
      entries: [entry, { ...own, word: 'theirs', updatedAt }],
      tags: [],
    });
    await journal.save(edit(entry, { note: 'x', emotionId: 'excited' }));
    expect(await journal.taughtWords()).toEqual([]);
    await journal.save(edit(entry, { word: 'serene' }));
    expect(await journal.taughtWords()).toEqual([
      { word: 'serene', emotionId: 'calm' },
    ]);
  });
});

describe('several feelings', () => {
  test('become entries of one time and tags, and the first has the note and wins a tie', async () => {
    const { entry } = await journal.save(MIXED);
    const shared = { occurredAt: MIXED.occurredAt, tagNames: ['family'] };
    const at = time => ({ ...shared, createdAt: `2026-03-14T${time}Z` });
    expect(await journal.day(entry.localDate)).toMatchObject([
      { id: 'c', note: '', ...at('11:59:59.998') },
      { id: 'b', note: '', word: 'chuffed', ...at('11:59:59.999') },
      { id: 'a', note: 'A long call', word: 'homesick', ...at('12:00:00.000') },
    ]);
    expect(
      await journal.cells({ from: entry.localDate, to: entry.localDate }),
    ).toMatchObject([{ dominantPrimaryId: 'sadness' }]);
    expect(changes).toEqual(['entry-added']);
  });

  test('are stored once by two quick taps, and only the first can be undone', async () => {
    const [first, second] = await Promise.all([MIXED, MIXED].map(journal.save));
    expect((await contents()).entries).toHaveLength(3);
    expect([first.undo, second.undo]).toEqual([expect.any(Function), null]);
  });

  test('are at most four', async () => {
    const alsoFeeling = [...'bcde'].map(id => ({ id, emotionId: 'calm' }));
    await expect(journal.save({ ...MIXED, alsoFeeling })).rejects.toThrow(
      'up to 3 more',
    );
  });

  test('are kept in a draft', async () => {
    await journal.saveDraft(MIXED);
    expect(await journal.draft('a')).toMatchObject(MIXED);
  });
});

describe('undoing a Save', () => {
  test('removes its entries and new tags, and makes its note a draft again', async () => {
    const old = await journal.createTag('old');
    const input = { ...MIXED, tagIds: [old.id] };
    await (await journal.save(input)).undo();
    expect(await contents()).toEqual({ entries: [], tags: [old] });
    expect(await journal.taughtWords()).toEqual([]);
    expect(await journal.drafts()).toMatchObject([{ ...input, isEdit: false }]);
    expect(changes.at(-1)).toBe('save-undone');

    await journal.saveDraft({ ...input, note: 'A longer call' });
    await journal.save(await journal.draft('a'));
    expect(await find('family')).toEqual(['a', 'b', 'c']);
  });

  test('leaves no draft without a note, and keeps a new tag that is in use', async () => {
    const { undo } = await journal.save(
      form('a', { newTagNames: ['saved', 'drafted', 'idle'] }),
    );
    await journal.save(form('b', { newTagNames: ['saved'] }));
    await journal.saveDraft(form('c', { newTagNames: ['drafted'] }));
    await undo();
    expect(namesOf(await journal.tags())).toEqual(['saved', 'drafted']);
    expect(idsOf(await journal.drafts())).toEqual(['c']);
  });

  test('brings back the version before an edit, as the latest', async () => {
    const { entry: before } = await journal.save({ ...MIXED, alsoFeeling: [] });
    const { entry, undo } = await journal.save(
      form('a', { occurredAt: '2021-01-01T08:00:00.000Z', newTagNames: ['x'] }),
    );
    await undo();
    const { entries, tags } = await contents();
    expect(entries).toEqual([{ ...before, updatedAt: expect.any(String) }]);
    expect(entries[0].updatedAt > entry.updatedAt).toBe(true);
    expect(namesOf(tags)).toEqual(['family']);
    expect(await journal.taughtWords()).toMatchObject([{ word: 'homesick' }]);
    expect(await journal.drafts()).toEqual([]);
  });

  test('is refused once the entry has changed again', async () => {
    const { entry, undo } = await journal.save(MIXED);
    await journal.save(edit(entry, { note: 'More that matters' }));
    await expect(undo()).rejects.toThrow(RuleError);
    expect((await contents()).entries).toHaveLength(3);
  });
});

describe('an edit', () => {
  test.each([
    [{ emotionId: 'lonely' }, ['entries']],
    [{ tagIds: [] }, ['entries', 'entry_tags']],
    [{ note: 'other' }, ['entries', 'note_index', 'notes']],
    [{ occurredAt: '2021-01-01T08:00:00.000Z' }, ['entries', 'note_index']],
  ])(
    'of %j updates the row, and writes to %j alone',
    async (fields, tables) => {
      const { entry } = await journal.save(
        form('a', { note: 'long commute', newTagNames: ['work'] }),
      );
      const heard = [];
      db.intercept(statement => heard.push(statement));
      await journal.save(edit(entry, fields));
      db.intercept(null);

      const sql = heard.join('\n');
      const writes = sql.matchAll(
        /(?:INTO|UPDATE|DELETE FROM) ((?:entr|note)\w+)/g,
      );
      expect(new Set(Array.from(writes, ([, table]) => table))).toEqual(
        new Set(tables),
      );
      expect(sql).not.toMatch(/(INTO|DELETE FROM) entries/);
      expect(await journal.entry('a')).toMatchObject({
        note: entry.note,
        tagIds: entry.tagIds,
        ...fields,
      });
    },
  );

  test('never takes updatedAt past what import accepts', async () => {
    const updatedAt = '2199-12-31T23:59:59.999Z';
    const entry = fileEntry('a', { updatedAt });
    await journal.merge({ entries: [entry], tags: [] });
    await journal.save(edit(entry, { note: 'later' }));
    expect(await journal.entry('a')).toMatchObject({
      note: 'later',
      updatedAt,
    });
  });
});

test('the revision counts changes to entries and tags, and tells which entries came after it', async () => {
  expect(await journal.revision()).toBe(0);
  const { entry } = await journal.save(MIXED);
  await journal.saveDraft(form('d', { note: 'typing' }));
  await journal.save(edit(entry));
  expect(await journal.revision()).toBe(1);

  await journal.renameTag(entry.tagIds[0], 'kin');
  await journal.save(edit(entry, { tagIds: [] }));
  await journal.restoreEntry(await journal.deleteEntry('b'));
  expect(await journal.revision()).toBe(5);
  expect(
    await Promise.all([0, 1, 3, 5].map(journal.countChangedSince)),
  ).toEqual([3, 2, 1, 0]);
});
