import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { RuleError } from '@/utils/errors';
import { openSearch, queryOf } from './support';

let db, search, log, find;

beforeEach(async () => {
  ({ db, search, log, find } = await openSearch());
});

afterEach(() => db.close());

describe('a keyword', () => {
  test.each([
    ['COMMUTE', 'long commute'],
    ['mute', 'long commute'],
    ['g', 'long commute'],
    ['cafe', 'Café'],
    ['Café', 'cafe'],
    ['lodz', 'Łódź'],
    ['strasse', 'Straße'],
    ["can't", 'can’t'],
    ['еще', 'Ещё'],
    ['работ', 'Работа'],
    ['仕事', '今日は仕事が大変'],
    ['仕事が大', '今日は仕事が大変'],
    ['😭', 'ugh😭'],
    ['gh😭', 'ugh😭'],
    ['ㅠㅠ', 'ㅋㅋㅠㅠ'],
    ['امل', 'أمل'],
    ['らーめん', 'ラーメン'],
    ['hausarbeit', 'Haus\u00adarbeit'],
  ])('%s finds %s in a note, a tag and an own word', async (typed, text) => {
    await log({ id: 'note', note: text });
    await log({ id: 'tag', tags: [text] });
    await log({ id: 'word', word: text });
    await log({ note: 'other', word: 'other', tags: ['other'] });
    expect(await find(typed)).toEqual(['word', 'tag', 'note']);
  });

  test.each([
    ['दिल', 'दाल'],
    ['ข้าว', 'ขาว'],
    ['パン', 'バン'],
    ['하', '한국'],
    ['мой', 'мои'],
    ['commute', 'common mute'],
  ])('%s does not find %s', async (typed, text) => {
    await log({ note: text, tags: [text] });
    expect(await find(typed)).toEqual([]);
  });

  test("matches the start of an emotion's name, at any level", async () => {
    await log({ id: 'drained', emotionId: 'drained' });
    await log({ emotionId: 'calm' });
    for (const typed of ['sad', 'LOW', 'drain', 'd']) {
      expect(await find(typed)).toEqual(['drained']);
    }
    expect(await find('rain')).toEqual([]);
  });

  test("matches the start of a later word in an emotion's name", async () => {
    await log({ id: 'hit', emotionId: 'guilty' });
    for (const typed of ['critical', 'self-crit', 'self critical']) {
      expect(await find(typed)).toEqual(['hit']);
    }
    expect(await find('ritical')).toEqual([]);
  });

  test('with a # also matches the tag of that name, or one being typed', async () => {
    await log({ id: 'tag', tags: ['Work'] });
    await log({ id: 'longer', tags: ['workout'] });
    await log({ id: 'written', note: 'so much #work' });
    await log({ note: 'work', tags: ['homework'] });
    expect(await find('#work')).toEqual(['written', 'tag']);
    expect(await find('#wor')).toEqual(['written', 'longer', 'tag']);
    expect(await find('#')).toEqual(['written']);
  });

  test.each(['%', '_', '*', '-', '"', 'AND', 'NEAR', 'a*c', '5"x', "'); --"])(
    '%s is only characters',
    async typed => {
      await log({ id: 'literal', note: `x${typed}y` });
      await log({ note: 'abc xyz' });
      expect(await find(typed)).toEqual(['literal']);
    },
  );

  test("that is a year, a month or a day also matches the entry's date", async () => {
    await log({ id: 'mention', date: '2026-02-28', note: 'due 2026-03-14' });
    await log({ id: 'first', occurredAt: '2026-03-01T00:30:00.000+13:00' });
    await log({ id: 'middle', date: '2026-03-14' });
    await log({ id: 'last', occurredAt: '2026-03-31T23:30:00.000-10:00' });
    await log({ date: '2026-04-01' });
    expect(await find('2026-03')).toEqual([
      'last',
      'middle',
      'first',
      'mention',
    ]);
    expect(await find('2026-03-14')).toEqual(['middle', 'mention']);
    for (const typed of ['March 2026', 'mar 2026', '"march 2026"']) {
      expect(await find(typed)).toEqual(['last', 'middle', 'first']);
    }
    expect(await find('March 14, 2026')).toEqual(['middle']);
    expect(await find('2026')).toHaveLength(5);
    expect(await find('2025')).toEqual([]);
    expect(await find('0000-01')).toEqual([]);
    expect(await find('9999-12-31')).toEqual([]);
  });
});

describe('several words', () => {
  test('must all match, each in any field', async () => {
    await log({ id: 'all', emotionId: 'lonely', note: 'late', tags: ['work'] });
    await log({ emotionId: 'lonely', note: 'late' });
    await log({ emotionId: 'calm', note: 'late for work' });
    expect(await find('work sad late')).toEqual(['all']);
  });

  test('are a phrase between double quotes', async () => {
    await log({ id: 'phrase', note: 'a long\ncommute' });
    await log({ id: 'apart', note: 'the commute was long' });
    expect(await find('long commute')).toEqual(['apart', 'phrase']);
    expect(await find('"long commute"')).toEqual(['phrase']);
    expect(await find('"long comm')).toEqual(['phrase']);
  });

  test('are no phrase across a note and an own word', async () => {
    await log({ id: 'both', note: 'so', word: 'homesick' });
    expect(await find('so homesick')).toEqual(['both']);
    expect(await find('"so homesick"')).toEqual([]);
  });

  test('work up to 200, and get a message beyond', async () => {
    const note = Array.from({ length: 200 }, (_, n) => `w${n}x`).join(' ');
    await log({ id: 'long', note, tags: note.split(' ') });
    expect(await find(note)).toEqual(['long']);
    await expect(find(`${note} more`)).rejects.toEqual(
      new RuleError('Search for up to 200 words at a time.'),
    );
  });
});

describe('filters', () => {
  let work, sleep;

  beforeEach(async () => {
    const tags = ['work', 'sleep'];
    [work, sleep] = (
      await log({ id: 'a', date: '2026-03-01', emotionId: 'lonely', tags })
    ).tagIds;
    await log({
      id: 'b',
      date: '2026-03-02',
      emotionId: 'numb',
      tags: ['work'],
    });
    await log({ id: 'c', date: '2026-03-03', emotionId: 'calm', tags });
    await log({
      id: 'd',
      date: '2026-03-04',
      emotionId: 'proud',
      note: 'work',
    });
  });

  test('with none, the whole history is listed', async () => {
    expect(await find('')).toEqual(['d', 'c', 'b', 'a']);
  });

  test('an emotion includes its leaves, and several mean any', async () => {
    expect(await find({ emotionIds: ['sadness'] })).toEqual(['b', 'a']);
    expect(await find({ emotionIds: ['alone', 'calm'] })).toEqual(['c', 'a']);
  });

  test('several tags mean all', async () => {
    expect(await find({ tagIds: [work] })).toEqual(['c', 'b', 'a']);
    expect(await find({ tagIds: [work, sleep] })).toEqual(['c', 'a']);
  });

  test('a tag can be left out', async () => {
    expect(await find({ withoutTagIds: [sleep] })).toEqual(['d', 'b']);
    expect(await find({ withoutTagIds: [sleep, work] })).toEqual(['d']);
    expect(await find({ tagIds: [work], withoutTagIds: [sleep] })).toEqual([
      'b',
    ]);
  });

  test("weekday, month and part of the day go by the entry's own date and clock", async () => {
    await log({ id: 'auckland', occurredAt: '2026-02-01T00:30:00.000+13:00' });
    await log({ id: 'untimed', occurredAt: '2026-02-02T12:00:00.000-08:00' });
    await log({ id: 'early', occurredAt: '2026-02-03T05:00:00.000+09:00' });
    await log({ id: 'honolulu', occurredAt: '2026-02-28T23:30:00.000-10:00' });
    expect(await find({ weekdays: [0] })).toEqual(['a', 'auckland']);
    expect(await find({ months: ['2026-01', '2026-03'] })).toEqual([
      'd',
      'c',
      'b',
      'a',
    ]);
    expect(await find({ partsOfDay: ['night'] })).toEqual([
      'honolulu',
      'auckland',
    ]);
    expect(await find({ partsOfDay: ['afternoon'] })).toEqual([
      'd',
      'c',
      'b',
      'a',
    ]);
    expect(await find({ partsOfDay: ['morning', null] })).toEqual([
      'early',
      'untimed',
    ]);
  });

  test('a date range includes both ends, and either may be open', async () => {
    expect(await find({ from: '2026-03-02', to: '2026-03-03' })).toEqual([
      'c',
      'b',
    ]);
    expect(await find({ from: '2026-03-04' })).toEqual(['d']);
    expect(await find({ to: '2026-03-01' })).toEqual(['a']);
  });

  test('combine with each other and with the keyword', async () => {
    const filters = {
      emotionIds: ['sadness'],
      tagIds: [work],
      to: '2026-03-03',
    };
    expect(await find({ ...filters, text: 'sleep' })).toEqual(['a']);
  });

  test('the summary gives the primaries among the results', async () => {
    expect(await search.summary(queryOf({ tagIds: [work] }))).toEqual({
      count: 3,
      mix: [
        { primaryId: 'sadness', count: 2 },
        { primaryId: 'peace', count: 1 },
      ],
    });
  });
});

test('a day is never listed in two pieces, whatever the zones', async () => {
  await log({ id: 'tokyo', occurredAt: '2026-03-02T09:00:00.000+09:00' });
  await log({ id: 'landed', occurredAt: '2026-03-01T18:00:00.000-08:00' });
  await log({ id: 'morning', occurredAt: '2026-03-02T08:00:00.000-08:00' });
  expect(await find('')).toEqual(['morning', 'tokyo', 'landed']);
});

test.each([
  ['deleted', opened => opened.journal.deleteEntry('secret')],
  ['rewritten', opened => opened.log({ id: 'secret', note: 'fine' })],
  ['erased', opened => opened.journal.erase()],
])(
  'no letter of a note that was %s stays in the index file',
  async (_, remove) => {
    const folder = mkdtempSync(join(tmpdir(), 'huefelt-'));
    const opened = await openSearch(join(folder, 'journal.db'));
    const secret = '秘密の日記です';
    const lettersOnDisk = () =>
      [...secret].filter(letter =>
        readdirSync(folder).some(name =>
          readFileSync(join(folder, name)).includes(letter),
        ),
      );

    await opened.log({ id: 'secret', note: secret });
    for (let n = 0; n < 20; n++) {
      await opened.log({ note: `an ordinary day, number ${n}` });
    }
    expect(lettersOnDisk()).toEqual([...secret]);
    await remove(opened);
    expect(lettersOnDisk()).toEqual([]);

    await opened.db.close();
    rmSync(folder, { recursive: true });
  },
);
