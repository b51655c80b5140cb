import { RuleError } from '@/utils/errors';
import { stampAt } from '@/utils/time/stamps';
import {
  edit,
  form,
  idsOf,
  namesOf,
  openJournal,
  setClock,
  ZONES,
} from './support';

let db, journal, changes, contents, find, expectSound;

beforeEach(async () => {
  setClock('2026-12-01T12:00:00.000Z');
  ({ db, journal, changes, contents, find, expectSound } = await openJournal());
});

afterEach(async () => {
  jest.useRealTimers();
  await expectSound();
});

const logAt = (id, occurredAt) =>
  journal.save(form(id, { occurredAt })).then(result => result.entry);

describe.each(ZONES)('on a device in %s', zone => {
  beforeEach(() => setTimeZone(zone));

  test('an entry from Los Angeles keeps its day and time when its note is edited', async () => {
    const saved = await logAt('a', '2026-03-01T20:00:00.000-08:00');
    await journal.save(edit(saved, { note: 'landed' }));
    expect(await journal.day('2026-03-01')).toMatchObject([
      {
        occurredAt: '2026-03-01T20:00:00.000-08:00',
        localDate: '2026-03-01',
        note: 'landed',
      },
    ]);
    expect(await journal.day('2026-03-02')).toEqual([]);
  });

  test('00:30 in Auckland and 23:30 in Honolulu each land on their own day', async () => {
    setTimeZone('Pacific/Auckland');
    await logAt('auckland', stampAt(Date.parse('2026-03-13T11:30Z')));
    setTimeZone('Pacific/Honolulu');
    await logAt('honolulu', stampAt(Date.parse('2026-03-15T09:30Z')));
    setTimeZone(zone);
    expect(idsOf(await journal.day('2026-03-14'))).toEqual([
      'auckland',
      'honolulu',
    ]);
  });

  test('a day lived twice across the date line stays in one piece', async () => {
    await logAt('tokyo', '2026-03-02T09:00:00.000+09:00');
    await logAt('landed', '2026-03-01T18:00:00.000-08:00');
    await logAt('morning', '2026-03-02T08:00:00.000-08:00');
    expect(idsOf((await contents()).entries)).toEqual([
      'landed',
      'tokyo',
      'morning',
    ]);
  });

  test("autumn's repeated hour is ordered by instant, and an edit keeps the instant", async () => {
    const second = await logAt('second', '2026-11-01T01:10:30.250-08:00');
    await logAt('first', '2026-11-01T01:50:00.000-07:00');
    await journal.save(edit(second, { emotionId: 'lonely' }));
    expect(await journal.day('2026-11-01')).toMatchObject([
      { id: 'first' },
      { id: 'second', occurredAt: '2026-11-01T01:10:30.250-08:00' },
    ]);
  });

  test('a changed time moves the entry, with its tags and its place in Search', async () => {
    const { entry: saved } = await journal.save(
      form('a', { note: 'commute', newTagNames: ['work'] }),
    );
    const occurredAt = '2025-12-31T23:59:00.000-10:00';
    await journal.save(edit(saved, { occurredAt }));
    expect(await journal.day(saved.localDate)).toEqual([]);
    expect(await journal.day('2025-12-31')).toMatchObject([
      { tagNames: ['work'] },
    ]);
    expect(await find('commute 2025-12-31')).toEqual(['a']);
  });
});

describe('saving', () => {
  test('twice in quick succession stores one entry and one tag', async () => {
    const input = form('a', { newTagNames: ['work'] });
    const [first, second] = await Promise.all([
      journal.save(input).then(result => result.entry),
      journal.save(input).then(result => result.entry),
    ]);
    expect(second).toEqual(first);
    expect(await contents()).toMatchObject({
      entries: [first],
      tags: [{ name: 'work' }],
    });
    expect(changes).toEqual(['entry-added', 'draft']);
  });

  test.each([
    [{ occurredAt: '2026-12-01T12:01:00.000+00:00' }, /in the future/],
    [{ occurredAt: '2020-03-14' }, /date and a time/],
    [{ note: 'a'.repeat(5200) }, /200 characters over/],
    [{ emotionId: 'sadness' }, /Choose a feeling/],
    [{ newTagNames: ['fine', 'x'.repeat(31)] }, /up to 30/],
  ])('a form that breaks a rule keeps its draft (%#)', async (bad, message) => {
    const input = form('a', bad);
    await journal.saveDraft(input);
    const saving = journal.save(input).then(result => result.entry);
    await expect(saving).rejects.toThrow(RuleError);
    await expect(saving).rejects.toThrow(message);
    expect(await contents()).toEqual({ entries: [], tags: [] });
    expect(await journal.drafts()).toMatchObject([input]);
    expect(changes).toEqual(['draft']);
  });

  test.each([
    ['5,000 emoji', '😀'.repeat(5000)],
    ['line breaks and spaces', '  one\r\n\n\ttwo   three \u2028'],
    ['NUL', 'before\0after'],
    ['lone surrogates', '\ud83d\n\ude00 \ud83d\0'],
    ['code', '\'); DROP TABLE entries; -- <b>"\\u0000" ? ?1 ["a"]'],
    ['only digits', '007'],
  ])('a note with %s gives it back exactly', async (_, note) => {
    await journal.saveDraft(form('a', { note }));
    expect((await journal.draft('a')).note).toBe(note);
    await journal.save(form('a', { note }));
    expect((await journal.entry('a')).note).toBe(note);
    await journal.restoreEntry(await journal.deleteEntry('a'));
    expect((await contents()).entries[0].note).toBe(note);
  });

  test('leaves the words after a NUL or a lone surrogate searchable', async () => {
    await journal.save(form('a', { note: 'one\0two \ud83dthree' }));
    expect(await find('two three')).toEqual(['a']);
  });

  test('after the clock went back still edits, and the edit is the later version', async () => {
    const saved = await logAt('a', '2026-12-01T12:00:00.000+00:00');
    setClock('2026-11-30T12:00:00.000Z');
    const { entry: edited } = await journal.save(
      edit(saved, { note: 'later' }),
    );
    expect(edited.createdAt).toBe(saved.createdAt);
    expect(edited.updatedAt > saved.updatedAt).toBe(true);

    await journal.merge({ entries: [saved], tags: [] });
    expect((await journal.entry('a')).note).toBe('later');
  });

  test('keeps tags in the order chosen, and takes a typed name for the tag that has it', async () => {
    const work = await journal.createTag('Work');
    const home = await journal.createTag('home');
    await journal.save(
      form('a', {
        tagIds: [home.id, 'deleted', home.id],
        newTagNames: ['WORK', ' Sleep ', 'sleep'],
      }),
    );
    expect(await journal.entry('a')).toMatchObject({
      tagIds: [home.id, work.id, expect.any(String)],
      tagNames: ['home', 'Work', 'Sleep'],
    });
  });

  test('a plain entry takes nine statements', async () => {
    const heard = jest.fn();
    db.intercept(heard);
    await journal.save(form('a', { note: 'hello' }));
    expect(heard).toHaveBeenCalledTimes(9);
  });
});

describe('deleting', () => {
  let saved;
  beforeEach(async () => {
    saved = (
      await journal.save(
        form('a', { note: 'commute', newTagNames: ['work', 'rain'] }),
      )
    ).entry;
  });

  test('takes the entry out of the grid, Search and the counts, and leaves its tags', async () => {
    expect(await journal.deleteEntry('a')).toEqual(saved);
    expect(
      await journal.cells({ from: '2020-01-01', to: '2020-12-31' }),
    ).toEqual([]);
    expect(await find('commute')).toEqual([]);
    expect(await journal.leafCounts()).toEqual({});
    expect(namesOf(await journal.tags())).toEqual(['rain', 'work']);
    expect(await journal.deleteEntry('a')).toBeNull();
  });

  test('can be undone, once', async () => {
    const deleted = await journal.deleteEntry('a');
    await journal.restoreEntry(deleted);
    expect(changes).toEqual(['entry-added', 'entry-deleted', 'entry-restored']);
    await journal.restoreEntry(deleted);
    expect((await contents()).entries).toEqual([saved]);
    expect(await find('commute')).toEqual(['a']);
  });

  test('can be undone after one of its tags has gone', async () => {
    const deleted = await journal.deleteEntry('a');
    await journal.deleteTag(saved.tagIds[0]);
    await journal.restoreEntry(deleted);
    expect((await journal.entry('a')).tagNames).toEqual(['rain']);
  });
});
