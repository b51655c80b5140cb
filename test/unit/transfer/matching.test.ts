import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { splitNote } from '@/services/transfer/rows/splitNote';
import { noteProblem } from '@/utils/entry/entryRules';
import { RuleError } from '@/utils/errors';
import { DAYLIO_HEADER, openImports, sample } from './otherApps';

const daylio = (...rows) =>
  DAYLIO_HEADER +
  rows.map((row, n) => `2025-01-0${9 - n},,,9:00,${row}\n`).join('');

test('moods are listed with their counts, the unmatched first, and Import waits for them', async () => {
  const { check } = await openImports();
  const { preview, apply } = await check(daylio('Meh', 'meh', 'zzq', 'rad'));
  expect(preview.moods).toMatchObject([
    { name: 'zzq', count: 1, leafId: null },
    { name: 'meh', count: 2, leafId: 'numb', likely: ['numb', 'calm'] },
    { name: 'rad', count: 1, leafId: 'cheerful' },
  ]);
  await expect(apply()).rejects.toThrow('Choose a feeling for every mood.');
});

test('a poor match can be undone and done again, and choices are kept until the journal is erased', async () => {
  const { check, journal, rows } = await openImports();
  const file = daylio('zzq,walk');
  const first = await check(file);
  const [{ key }] = first.preview.moods;
  await first.apply(undefined, { [key]: 'proud' });
  expect(await journal.lastImport()).toMatchObject({
    entryCount: 1,
    tagCount: 1,
  });
  await journal.undoImport();
  expect([await rows(), await journal.tags()]).toEqual([[], []]);
  expect(JSON.stringify(await journal.moodMatches())).not.toContain('zzq');

  const second = await check(file);
  expect(second.preview.moods[0].leafId).toBe('proud');
  await second.apply(undefined, { [key]: 'tender' });
  expect((await rows())[0].slice(1, 4)).toEqual(['tender', 'zzq', ['walk']]);
});

test('a later export follows a renamed tag, and changes no entry that the journal has', async () => {
  const { bring, journal, rows } = await openImports();
  await bring(`${DAYLIO_HEADER}2025-01-08,,,9:00,rad,walk | nap`);
  const idOf = async name =>
    (await journal.tags()).find(tag => tag.name === name).id;
  await journal.renameTag(await idOf('walk'), 'stroll');
  await journal.deleteTag(await idOf('nap'));
  await bring(daylio('good,walk', 'bad,walk | nap,,changed'));
  expect((await rows()).map(row => row.slice(2))).toEqual([
    ['rad', ['stroll'], ''],
    ['good', ['stroll'], ''],
  ]);
  expect(await journal.tags()).toHaveLength(1);
});

test('long names are shortened, stay apart, and are listed', async () => {
  const { bring, rows } = await openImports();
  const long = ending => `a long walk by the river with ${ending}`;
  const { shortened } = await bring(
    `${DAYLIO_HEADER}2025-01-01,,,9:00,${long('joy')},${long('Ann')} | ${long('Bo')}`,
  );
  await bring(daylio(`rad,${long('Cy')} | ${long('Ann')}`));
  expect(shortened.map(({ full }) => full)).toEqual(
    ['joy', 'Ann', 'Bo'].map(long),
  );
  expect((await rows()).map(row => row.slice(2, 4))).toEqual([
    [
      'a long walk by the river with…',
      ['a long walk by the river with…', 'a long walk by the river wi… 2'],
    ],
    [
      'rad',
      ['a long walk by the river wi… 3', 'a long walk by the river with…'],
    ],
  ]);
});

test('a long note goes on in further entries', async () => {
  const { bring, entries } = await openImports();
  const note = 'word 😀 '.repeat(1500).trim();
  expect(await bring(daylio(`rad,,,${note}`))).toMatchObject({
    entryCount: 3,
    longNoteCount: 1,
  });
  expect((await entries()).map(entry => entry.note).join('')).toBe(note);
  expect(await bring(daylio(`rad,,,${note}`))).toMatchObject({ entryCount: 0 });
});

test('the parts of any note fit, and join up to it', () => {
  const run = fc.tuple(fc.constantFrom('a', ' ', '😀', '\n'), fc.nat(6000));
  fc.assert(
    fc.property(fc.array(run, { maxLength: 5 }), runs => {
      const note = runs.map(([unit, count]) => unit.repeat(count)).join('');
      const parts = splitNote(note);
      expect(parts.join('')).toBe(note);
      expect(
        parts.filter(part => noteProblem(part) || !part.isWellFormed()),
      ).toEqual([]);
    }),
  );
});

describe('fuzzed', () => {
  const backupJson = Buffer.from(
    Buffer.from(
      unzipSync(new Uint8Array(sample('backup.daylio')))['backup.daylio'],
    ).toString(),
    'base64',
  );
  const packed = json =>
    zipSync({
      'backup.daylio': new Uint8Array(Buffer.from(json.toString('base64'))),
    });
  const scrap = fc.oneof(
    fc.uint8Array({ maxLength: 2 }),
    fc
      .constantFrom(
        ...'",;|\n\r\0<&:-.0139',
        'null',
        '[]',
        '{}',
        '1e99',
        '9999',
        '\\ud800',
        '\u200b',
        '__proto__',
      )
      .map(text => Buffer.from(text)),
  );
  const mangled = whole =>
    fc
      .array(fc.tuple(fc.noBias(fc.nat(whole.length)), fc.nat(4), scrap), {
        minLength: 1,
        maxLength: 3,
      })
      .map(edits =>
        edits.reduce(
          (bytes, [at, cut, put]) =>
            Buffer.concat([
              bytes.subarray(0, at),
              put,
              bytes.subarray(at + cut),
            ]),
          whole,
        ),
      );

  test.each([
    ...[
      'daylio.csv',
      'daylio-old.csv',
      'backup.daylio',
      'how-we-feel.csv',
      'pixels.json',
      'pixy.json',
      'spreadsheet.csv',
    ].map(name => [name, mangled(sample(name))]),
    ["a backup's JSON", mangled(backupJson).map(packed)],
  ])(
    '%s gives a clear error, or entries that import would accept again',
    async (_, files) => {
      const { bring, exported, journal, plan } = await openImports();
      let accepted = 0;
      await fc.assert(
        fc.asyncProperty(files, async content => {
          const result = await bring(content).catch(error => error);
          if (result.entryCount === undefined) {
            // An unforeseen failure would be the cause of a general message.
            expect(result).toBeInstanceOf(RuleError);
            expect(result.cause).toBeUndefined();
          } else {
            accepted++;
            expect((await plan(await exported())).summary).toMatchObject({
              added: 0,
              edited: 0,
            });
            await journal.undoImport();
          }
        }),
        { numRuns: 120 },
      );
      expect(accepted).toBeGreaterThan(0);
    },
  );
});
