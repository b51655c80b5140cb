import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { createTransfer } from '@/services/transfer';
import { LEAVES } from '@/utils/emotions/catalogue';
import { stampWithOffset } from '@/utils/time/stamps';
import { tagKey, tagNameProblem } from '@/utils/tags/tagName';
import { FAULTS } from '../../support/database';
import { contentOf, fileOf, manyEntries, openTransfer } from './support';

const HEADER =
  '\ufeff"id","occurredAt","primary","secondary","leaf","tags","note"\r\n';

const readCsv = text => parse(text, { bom: true, columns: true });

afterEach(() => jest.useRealTimers());

describe('JSON', () => {
  it('has all four keys for an empty journal', async () => {
    const { exported } = await openTransfer();
    expect(JSON.parse(await exported())).toEqual({
      schemaVersion: 2,
      exportedAt: expect.stringMatching(/^\d{4}-.*Z$/),
      entries: [],
      tags: [],
    });
  });

  it('holds the entry saved a moment before, with every field', async () => {
    const { log, exported } = await openTransfer();
    const saving = log({
      word: 'homesick',
      note: 'long commute',
      newTagNames: ['work'],
    });
    const { entries, tags } = JSON.parse(await exported());
    const saved = await saving;
    expect(tags).toEqual([
      { id: saved.tagIds[0], name: 'work', createdAt: expect.any(String) },
    ]);
    expect(entries).toEqual([
      {
        id: 'entry-1',
        emotionId: 'lonely',
        occurredAt: '2026-03-01T20:00:00.000-08:00',
        localDate: '2026-03-01',
        word: 'homesick',
        note: 'long commute',
        tagIds: [tags[0].id],
        createdAt: saved.createdAt,
        updatedAt: saved.updatedAt,
      },
    ]);
  });
});

describe('CSV', () => {
  it('is only the header for an empty journal', async () => {
    const { exported } = await openTransfer();
    expect(await exported('csv')).toBe(HEADER);
  });

  it('quotes every value, doubles quotes and escapes tag names', async () => {
    const { log, exported } = await openTransfer();
    await log({
      note: 'He said "no",\nthen left',
      newTagNames: ['a;b', 'c\\'],
    });
    expect(await exported('csv')).toBe(
      `${HEADER}"entry-1","2026-03-01T20:00:00.000-08:00","Sadness","Alone","Lonely","a\\;b;c\\\\","He said ""no"",\nthen left"\r\n`,
    );
  });

  it.each([
    '=1+1',
    '+44 20',
    '- milk\n- eggs',
    '@home',
    '\tx',
    '\rx',
    "'=1",
    "''-x",
  ])('keeps %j from being a formula', async note => {
    const { load, exported } = await openTransfer();
    await load(fileOf([{ ...manyEntries(1)[0], note }]));
    expect(readCsv(await exported('csv'))[0].note).toBe(`'${note}`);
  });
});

it('gives any journal back: whole from JSON, and from CSV but for its escapes', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...'"\',;\\=+-@{}[] \t\r\n\0\ufeff\u2028'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  const tagName = fc
    .string({ unit, maxLength: 6 })
    .map(name => name.trim())
    .filter(name => !tagNameProblem(name));
  const input = fc.record({
    emotionId: fc.constantFrom(...LEAVES.map(({ id }) => id)),
    occurredAt: fc
      .tuple(fc.integer({ min: -2e9, max: 1.7e9 }), fc.nat(104))
      .map(([s, quarter]) => stampWithOffset(s * 1001, quarter * 15 - 720)),
    note: fc.string({ unit, maxLength: 30 }),
    newTagNames: fc.uniqueArray(tagName, { maxLength: 3, selector: tagKey }),
  });
  const guarded = text => (/^'*[=+\-@\t\r]/.test(text) ? `'${text}` : text);

  await fc.assert(
    fc.asyncProperty(fc.array(input, { maxLength: 6 }), async inputs => {
      const { journal, log, exported, load } = await openTransfer();
      for (const one of inputs) {
        await log(one);
      }
      const everything = () =>
        Promise.all(inputs.map((_, n) => journal.entry(`entry-${n + 1}`)));
      const before = await everything();

      const rows = readCsv(await exported('csv'));
      expect(rows).toHaveLength(inputs.length);
      for (const { id, occurredAt, note, tagNames } of before) {
        const escaped = tagNames.map(name =>
          name.replaceAll('\\', '\\\\').replaceAll(';', '\\;'),
        );
        expect(rows.find(row => row.id === id)).toMatchObject({
          occurredAt,
          note: guarded(note),
          tags: guarded(escaped.join(';')),
        });
      }

      const json = await exported();
      await journal.erase();
      await load(json);
      expect(await everything()).toEqual(before);
      expect(contentOf(await exported())).toEqual(contentOf(json));
    }),
    { numRuns: 40 },
  );
});

it.each(['json', 'csv'])('writes a long %s with progress', async format => {
  const { load, transfer, files } = await openTransfer();
  const entries = manyEntries(750).map((entry, n) => ({
    ...entry,
    occurredAt: stampWithOffset(Date.parse(entry.occurredAt) + n * 1000, -480),
  }));
  await load(fileOf(entries));
  const progress = [];
  await transfer.exportAs(format, done => progress.push(done));
  const [{ text }] = files.shared;
  const rows = format === 'csv' ? readCsv(text) : JSON.parse(text).entries;
  expect(rows).toHaveLength(750);
  expect(progress).toEqual([1 / 3, 2 / 3, 1]);
});

it('names the file with the local date', async () => {
  const { transfer, files } = await openTransfer();
  setTimeZone('Pacific/Auckland');
  jest.useFakeTimers({
    now: Date.parse('2026-03-13T11:30:00Z'),
    advanceTimers: true,
  });
  await transfer.exportAs('json');
  await transfer.exportAs('csv');
  expect(files.shared).toMatchObject([
    { name: 'huefelt-2026-03-14.json', mimeType: 'application/json' },
    { name: 'huefelt-2026-03-14.csv', mimeType: 'text/csv' },
  ]);
});

it('stops suggesting a backup only once an export is shared', async () => {
  const { transfer, files, settings, diagnostics } = await openTransfer();
  const record = jest.spyOn(diagnostics, 'record');
  files.failure = new Error('ENOSPC');
  await expect(transfer.exportAs('json')).rejects.toThrow(/free space/);
  files.failure = null;
  files.accepts = false;
  expect((await transfer.exportAs('json')).shared).toBe(false);
  expect((await settings.read()).copyOfferAnswer).toBeNull();

  files.accepts = true;
  expect((await transfer.exportAs('json')).shared).toBe(true);
  expect((await settings.read()).copyOfferAnswer).not.toBeNull();
  expect(record.mock.calls.map(([{ outcome }]) => outcome)).toEqual([
    'failed',
    'cancelled',
    'done',
  ]);
});

it('shares nothing if the journal cannot be read to its end', async () => {
  const { db, load, transfer, files } = await openTransfer();
  await load(fileOf(manyEntries(600)));
  const exporting = transfer.exportAs('json', () =>
    db.intercept(() => {
      throw new Error(FAULTS.io);
    }),
  );
  await expect(exporting).rejects.toMatchObject({ code: 'io' });
  expect(files.shared).toEqual([]);
});

describe('a cached export', () => {
  it.each([
    ['a delete', ({ journal }, entry) => journal.deleteEntry(entry.id)],
    ['an edit', ({ log }, entry) => log({ id: entry.id, note: 'other' })],
    ['a deleted tag', ({ journal }, e) => journal.deleteTag(e.tagIds[0])],
    ['a renamed tag', ({ journal }, e) => journal.renameTag(e.tagIds[0], 'b')],
    ['an erase', ({ journal }) => journal.erase()],
    ['a launch', app => createTransfer(app).start()],
  ])('is gone after %s', async (_, act) => {
    const app = await openTransfer();
    const entry = await app.log({ note: 'secret', newTagNames: ['a'] });
    await app.exported();
    await app.log({ note: 'a new entry removes nothing' });
    expect(app.files.cached).toHaveLength(1);
    await act(app, entry);
    expect(app.files.cached).toEqual([]);
  });
});
