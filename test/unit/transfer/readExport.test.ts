import fc from 'fast-check';
import { parseJson } from '@/services/transfer/files/parseJson';
import { bytePieces, textPieces } from '@/services/transfer/files/pieces';
import { readExport } from '@/services/transfer/readExport';
import { RuleError } from '@/utils/errors';
import { sourceOf } from '../../adapters/files';
import {
  ENTRY,
  TAG,
  contentOf,
  fileOf,
  manyEntries,
  openTransfer,
} from './support';

const CLEAN = { entries: [ENTRY], tags: [TAG] };

const read = content => readExport(sourceOf(content));
const withEntry = changes => fileOf([{ ...ENTRY, ...changes }]);
const withTag = changes => fileOf([], { tags: [{ ...TAG, ...changes }] });
const utf16 = text => Buffer.from(`\ufeff${text}`, 'utf16le');

async function refusal(content) {
  const error = await read(content).catch(thrown => thrown);
  expect(error).toBeInstanceOf(RuleError);
  return error.message;
}

describe('a file as tools save it', () => {
  it.each([
    ['a byte-order mark', `\ufeff${fileOf()}`],
    ['UTF-16', utf16(fileOf())],
    ['big-endian UTF-16', utf16(fileOf()).swap16()],
    ['CRLF and blank lines', `\n${fileOf()}\n\n`.replaceAll('\n', '\r\n')],
    ['escapes', fileOf().replace('é 😭', '\\u00E9 \\ud83d\\ude2d')],
    ['keys in any order', JSON.stringify({ ...CLEAN, schemaVersion: 1 })],
    ['a version as text', fileOf([ENTRY], { schemaVersion: '1' })],
    ['version 2', fileOf([ENTRY], { schemaVersion: 2 })],
    ['a blank word', withEntry({ word: ' ' })],
    ['a null word', withEntry({ word: null })],
    ['fields of its own', withEntry({ weather: 'rain' })],
    ['upper-case ids', fileOf().replace(/a1b2c3d4/g, 'A1B2C3D4')],
    ["an emotion's name", withEntry({ emotionId: ' Lonely' })],
    ['no localDate', withEntry({ localDate: undefined })],
    ['a time on localDate', withEntry({ localDate: '2026-03-01T00:00:00Z' })],
    ['a local createdAt', withEntry({ createdAt: '2026-03-02T13:00+09:00' })],
    ...[
      '2026-03-01T20:00:00-08:00',
      '2026-03-01 20:00:00 -0800',
      '2026-03-01t20:00-08',
      '2026-03-01T20:00:00,0000000-08:00',
    ].map(occurredAt => [occurredAt, withEntry({ occurredAt })]),
  ])('reads the same with %s', async (_, content) => {
    expect(await read(content)).toStrictEqual(CLEAN);
  });

  it.each([null, undefined])('takes %s for no note or tags', async none => {
    const { entries } = await read(withEntry({ note: none, tagIds: none }));
    expect(entries).toEqual([{ ...ENTRY, note: '', tagIds: [] }]);
  });

  it('names a tag that version 1 let be invisible', async () => {
    const { tags } = await read(withTag({ name: '\u200b' }));
    expect(tags[0].name).toBe('Unnamed');
  });

  it('gives no time that it would refuse', async () => {
    const data = await read(withEntry({ updatedAt: '2199-12-31T23:00-08:00' }));
    expect(await read(fileOf(data.entries))).toEqual(data);
  });

  it('keeps characters that lie across two pieces of a long file', async () => {
    const entries = manyEntries(60).map((entry, n) => ({
      ...entry,
      note: `${'x'.repeat(n)}\ud800${'😀\ufeff語'.repeat(1600)}`,
    }));
    const progress = [];
    const data = await readExport(sourceOf(fileOf(entries)), done =>
      progress.push(done),
    );
    expect(data.entries).toEqual(entries);
    expect(progress.length).toBeGreaterThan(2);
    expect(progress).toEqual([...progress].sort());
    expect((await read(utf16(fileOf(entries)))).entries).toEqual(entries);
  });
});

describe('a refusal names its cause', () => {
  const three = fileOf(manyEntries(3));

  it.each([
    ['', 'This file is empty.'],
    ['"id","occurredAt"\r\n', "isn't a journal"],
    ['<html>', "isn't a journal"],
    ['null', "isn't a journal"],
    ['{"name": "a package"}', "isn't a journal"],
    [Buffer.from(fileOf(), 'latin1'), "isn't UTF-8 text"],
    [three.slice(0, three.indexOf('entry-2')), 'cut off after entry 2.'],
    [three.replace('"entry-1",', '"entry-1"'), 'JSON after entry 1.'],
    [three + three, "isn't valid JSON after entry 3."],
    ['{"schemaVersion": 3, "days": {}}', 'newer version of Huefelt'],
    [fileOf([], { schemaVersion: undefined }), 'schemaVersion must be 1 or 2.'],
    [fileOf([], { entries: {} }), 'no list of entries.'],
    [fileOf([ENTRY, 7]), 'Entry 2 must be an object.'],
    [withEntry({ id: undefined }), 'Entry 1 (2026-03-01): id is missing.'],
    [withEntry({ id: 'a\0b' }), 'is not an id.'],
    [withEntry({ emotionId: 'sadness' }), '“sadness” is not one of the 42'],
    [withEntry({ word: '😀'.repeat(31) }), "word can't be used."],
    [withEntry({ note: 12 }), 'note must be text.'],
    [withEntry({ note: '😀'.repeat(5001) }), '1 character over the limit'],
    [withEntry({ tagIds: ['gone'] }), "“gone” is not among the file's tags."],
    [withEntry({ occurredAt: '2026-03-01T20:00:00' }), 'with its UTC offset'],
    [withEntry({ occurredAt: '01/03/2026 20:00' }), 'with its UTC offset'],
    [withEntry({ updatedAt: '2026-02-30T20:00Z' }), 'updatedAt “2026-02-30'],
    [withEntry({ occurredAt: '1899-12-31T20:00Z' }), 'between 1900 and 2199'],
    [withEntry({ occurredAt: ENTRY.createdAt }), 'another day than localDate'],
    [
      withEntry({ localDate: '01/03/2026' }),
      '“01/03/2026” is not a date such as',
    ],
    [three.replace('"entry-1"', 'NaN'), "isn't valid JSON after entry 1."],
    [withTag({ name: 'x'.repeat(31) }), "Tag 1: name can't be used."],
    [withTag({ name: ' ' }), "Tag 1: name can't be used."],
  ])('case %#', async (content, cause) => {
    expect(await refusal(content)).toContain(cause);
  });

  it('refuses a file past the limit by its first bytes', async () => {
    const file = { size: 250_000_001, read: jest.fn(sourceOf(fileOf()).read) };
    await expect(readExport(file)).rejects.toThrow(
      'This file is too large: 251 MB, and the limit is 250 MB.',
    );
    expect(file.read.mock.calls).toEqual([[0, 4]]);
  });

  it('gives up on a long file soon after its damage', async () => {
    const file = sourceOf(`{"entries": [NaN${', 1'.repeat(3e6)}]}`);
    jest.spyOn(file, 'read');
    await expect(readExport(file)).rejects.toThrow("isn't valid JSON");
    expect(file.read.mock.calls.at(-1)[1]).toBeLessThan(file.size / 2);
  });

  it.each([
    ['[0,', 30e6, '32 levels of nesting'],
    ['[', 30e6, '32 levels of nesting'],
    ['{"a":', 30e6, '32 levels of nesting'],
    ['{},', 60e6, '100 lists and objects in a kilobyte'],
  ])('refuses a file full of %s early on', async (unit, size, limit) => {
    const file = sourceOf(`[${unit.repeat(size / unit.length)}`);
    jest.spyOn(file, 'read');
    await expect(readExport(file)).rejects.toThrow(
      `past the limit of ${limit}.`,
    );
    expect(file.read.mock.calls.at(-1)[1]).toBeLessThan(size / 6);
  });

  it('does not blame the file for a failed read', async () => {
    const failure = new Error('EIO');
    const file = { size: 10, read: () => Promise.reject(failure) };
    await expect(readExport(file)).rejects.toBe(failure);
  });
});

describe('fuzzed', () => {
  const whole = Buffer.from(fileOf(manyEntries(2)));

  const mangled = fc
    .array(
      fc.tuple(
        fc.nat(whole.length),
        fc.nat(3),
        fc.oneof(
          fc.uint8Array({ maxLength: 2 }),
          fc.constantFrom(...'"\\{}[],:0-e ').map(char => Buffer.from(char)),
        ),
      ),
      { minLength: 1, maxLength: 3 },
    )
    .map(edits =>
      edits.reduce(
        (bytes, [at, cut, put]) =>
          Buffer.concat([bytes.subarray(0, at), put, bytes.subarray(at + cut)]),
        whole,
      ),
    );

  it('calls a file cut off wherever it is cut', async () => {
    for (let length = 1; length < whole.length; length++) {
      expect(await refusal(whole.subarray(0, length))).toContain('cut off');
    }
  });

  it('parses exactly what JSON.parse does', async () => {
    const json = fc.json({ stringUnit: 'binary' }).map(t => Buffer.from(t));
    await fc.assert(
      fc.asyncProperty(fc.oneof(mangled, json), async bytes => {
        let expected;
        try {
          const decoder = new TextDecoder('utf-8', { fatal: true });
          expected = { value: JSON.parse(decoder.decode(bytes)) };
        } catch {
          expected = expect.any(RuleError);
        }
        const parsing = parseJson(textPieces(bytePieces(sourceOf(bytes))));
        expect(
          await parsing.then(
            value => ({ value }),
            error => error,
          ),
        ).toEqual(expected);
      }),
      { numRuns: 1000, examples: [[Buffer.from('{}\xe2', 'latin1')]] },
    );
  });

  it('either refuses a file clearly or stores just what it read', async () => {
    const { journal, exported } = await openTransfer();
    const odd = fc.oneof(
      fc.jsonValue({ stringUnit: 'binary' }),
      fc.date({ noInvalidDate: true }),
      fc.stringMatching(
        /^2[01]\d\d-[01]\d-[0-3]\dT[0-2]\d:[0-6]\d[+-][0-2]\d$/,
      ),
    );
    const oddEntry = fc
      .tuple(fc.constantFrom(...Object.keys(ENTRY)), odd)
      .map(([key, value]) => withEntry({ localDate: null, [key]: value }));
    const oddTag = fc
      .tuple(fc.constantFrom(...Object.keys(TAG)), odd)
      .map(([key, value]) => withTag({ [key]: value }));
    let accepted = 0;

    await fc.assert(
      fc.asyncProperty(fc.oneof(mangled, oddEntry, oddTag), async content => {
        const data = await read(content).catch(error => error);
        if (!(data instanceof RuleError)) {
          accepted++;
          await journal.erase();
          await journal.merge(data);
          const stored = contentOf(await exported());
          expect(data.entries).toEqual(expect.arrayContaining(stored.entries));
          expect(stored.entries).toEqual(expect.arrayContaining(data.entries));
          expect(stored.tags).toEqual(data.tags);
        }
      }),
      { numRuns: 800 },
    );
    expect(accepted).toBeGreaterThan(40);
  });
});
