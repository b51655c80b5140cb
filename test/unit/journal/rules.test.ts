import fc from 'fast-check';
import { dayCell } from '@/utils/grid/dayCell';
import { LEAVES, leavesOf, primaryOf } from '@/utils/emotions/catalogue';
import { noteProblem, timeProblem } from '@/utils/entry/entryRules';
import { tagKey, tagNameProblem } from '@/utils/tags/tagName';
import { countCharacters, isStorable } from '@/utils/text/characters';
import { setClock, ZONES } from './support';

afterEach(() => jest.useRealTimers());

describe("a day's cell", () => {
  const cellOf = primaries =>
    dayCell(
      '2026-03-14',
      primaries.split(' ').map(id => leavesOf(id)[0].id),
    );

  test.each([
    ['sadness', 'sadness', 'sadness:1'],
    ['joy fear', 'fear', 'joy:1 fear:1'],
    ['joy joy fear', 'joy', 'joy:1 joy:1 fear:1'],
    ['fear joy fear joy', 'joy', 'fear:1 joy:1 fear:1 joy:1'],
    ['fear joy joy joy fear', 'joy', 'joy:3 fear:2'],
    ['joy joy fear fear anger', 'fear', 'fear:2 joy:2 anger:1'],
  ])('of %s is mostly %s, striped %s', (primaries, dominant, stripes) => {
    const { dominantPrimaryId, segments } = cellOf(primaries);
    expect(dominantPrimaryId).toBe(dominant);
    expect(segments.map(s => `${s.primaryId}:${s.count}`).join(' ')).toBe(
      stripes,
    );
  });

  test('goes to the latest of the most frequent primaries, and its stripes hold every entry', () => {
    const leaves = fc.array(fc.constantFrom(...LEAVES.map(({ id }) => id)), {
      minLength: 1,
      maxLength: 12,
    });
    fc.assert(
      fc.property(leaves, ids => {
        const primaries = ids.map(id => primaryOf(id).id);
        const countOf = id => primaries.filter(each => each === id).length;
        const most = Math.max(...primaries.map(countOf));
        const { dominantPrimaryId, segments } = dayCell('2026-03-14', ids);
        const striped = segments.flatMap(s => Array(s.count).fill(s.primaryId));

        expect(dominantPrimaryId).toBe(
          primaries.findLast(id => countOf(id) === most),
        );
        if (ids.length <= 4) {
          expect(striped).toEqual(primaries);
          expect(segments).toHaveLength(ids.length);
        } else {
          expect(striped[0]).toBe(dominantPrimaryId);
          expect(striped.sort()).toEqual(primaries.sort());
          expect(segments).toHaveLength(new Set(primaries).size);
        }
      }),
      { numRuns: 500 },
    );
  });
});

describe("a tag's name", () => {
  test.each([
    ['Work', 'WORK'],
    [' work\t', 'work'],
    ['Straße', 'STRASSE'],
    ['STRAẞE', 'strasse'],
    ['İş', 'iş'],
    ['I\u0307ş', 'iş'],
    ['café', 'cafe\u0301'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['οδος', 'οδοσ'],
    ['ﬁlm', 'FILM'],
    ['한', '\u1112\u1161\u11ab'],
  ])('%s is the same as %s', (a, b) => {
    expect(tagKey(a)).toBe(tagKey(b));
  });

  test.each([
    ['café', 'cafe'],
    ['sınır', 'sinir'],
    ['мой', 'мои'],
    ['day off', 'dayoff'],
  ])('%s differs from %s', (a, b) => {
    expect(tagKey(a)).not.toBe(tagKey(b));
  });

  test('has one key however it is composed', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), name => {
        expect(tagKey(name.normalize('NFD'))).toBe(tagKey(name));
      }),
      { numRuns: 500 },
    );
  });

  test('has one key in any case', () => {
    const unit = fc.constantFrom(...'aZiI ßẞéÉσςΣΐǆǅЁйﬁᾳ字😀');
    fc.assert(
      fc.property(fc.string({ unit }), name => {
        expect(tagKey(name.toUpperCase())).toBe(tagKey(name));
        expect(tagKey(name.toLowerCase())).toBe(tagKey(name));
        expect(tagKey(tagKey(name))).toBe(tagKey(name));
      }),
      { numRuns: 500 },
    );
  });

  test.each(['a', ` ${'😀'.repeat(30)} `, '<b>"; DROP TABLE tags'])(
    'may be %j',
    name => expect(tagNameProblem(name)).toBeNull(),
  );

  test.each([
    ['', /Enter a name/],
    [' \n\u3000', /Enter a name/],
    ['😀'.repeat(31), /up to 30 characters/],
    ['a\0b', /can't be saved/],
    ['a\ud83d', /can't be saved/],
  ])('may not be %j', (name, problem) => {
    expect(tagNameProblem(name)).toMatch(problem);
  });
});

describe('text', () => {
  test('is counted in code points', () => {
    expect(['', 'abc', '😀', 'e\u0301', '\ud83d'].map(countCharacters)).toEqual(
      [0, 3, 1, 2, 1],
    );
  });

  test('can be stored as it is if it is well formed and has no NUL', () => {
    const unit = fc.constantFrom('a', '\0', '😀', '\ud83d', '\ude00');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 4 }), text => {
        expect(isStorable(text)).toBe(
          text.isWellFormed() && !text.includes('\0'),
        );
      }),
    );
  });

  test("over a note's limit is told by how much", () => {
    expect(noteProblem('😀'.repeat(5000))).toBeNull();
    expect(noteProblem('😀'.repeat(5001))).toMatch(/^1 character over/);
    expect(noteProblem('a'.repeat(5200))).toMatch(/^200 characters over/);
  });
});

describe.each(ZONES)("an entry's time, in %s,", zone => {
  beforeEach(() => {
    setTimeZone(zone);
    setClock('2026-03-14T12:00:00.000Z');
  });

  test('may be now, on any clock, and no later', () => {
    expect(timeProblem('2026-03-15T02:00:00.000+14:00')).toBeNull();
    expect(timeProblem('2026-03-14T02:00:00.001-10:00')).toBe(
      "Time can't be in the future",
    );
  });

  test('may lie ahead if it has not been changed', () => {
    const ahead = '2026-03-14T20:00:00.000+00:00';
    expect(timeProblem(ahead, ahead)).toBeNull();
    expect(timeProblem('2026-03-14T19:00:00.000+00:00', ahead)).not.toBeNull();
  });

  test('goes back as far as 1900', () => {
    expect(timeProblem('1900-01-01T00:00:00.000+14:00')).toBeNull();
    expect(timeProblem('1899-12-31T23:59:00.000-12:00')).toMatch(/1900/);
  });

  test('must exist and carry its offset', () => {
    for (const stamp of [
      '',
      '2026-02-30T12:00:00.000+00:00',
      '2026-03-01T24:00:00.000+00:00',
      '2026-03-01T12:61:00.000+00:00',
      '2026-03-01T12:00:00.000+99:00',
      '2026-03-01T12:00:00.000',
    ]) {
      expect(timeProblem(stamp)).toBe('Enter a date and a time');
    }
  });
});
