import { yearRange } from '@/utils/time/calendar';
import { LEAVES } from '@/utils/emotions/catalogue';
import {
  edit,
  fileEntries,
  fileEntry,
  fileTag,
  form,
  idsOf,
  openJournal,
  ZONES,
} from './support';

let db, journal, contents;

beforeEach(async () => {
  ({ db, journal, contents } = await openJournal());
});

const add = (entries, tags = []) => journal.merge({ entries, tags });

test('an empty journal has nothing to show', async () => {
  expect(await journal.overview()).toEqual({
    entryCount: 0,
    firstDate: null,
    lastDate: null,
  });
  expect(await journal.cells(yearRange(2026))).toEqual([]);
  expect(await journal.leafCounts()).toEqual({});
  expect(await journal.familiarLeaves()).toEqual([]);
  expect(await journal.entry('a')).toBeNull();
});

test.each(ZONES)('a year holds its own days, read in %s', async zone => {
  setTimeZone(zone);
  await add(
    [
      ['2023-12-31T23:59:59.999-12:00', 'lonely'],
      ['2024-01-01T00:00:00.000+14:00', 'calm'],
      ['2024-02-29T20:00:00.000+00:00', 'cheerful'],
      ['2024-02-29T08:00:00.000+00:00', 'lonely'],
      ['2024-12-31T23:59:59.999-12:00', 'calm'],
      ['2025-01-01T00:00:00.000+14:00', 'lonely'],
    ].map(([occurredAt, emotionId], n) =>
      fileEntry(`e${n}`, { occurredAt, emotionId }),
    ),
  );
  expect(await journal.cells(yearRange(2024))).toMatchObject([
    { date: '2024-01-01', dominantPrimaryId: 'peace' },
    {
      date: '2024-02-29',
      dominantPrimaryId: 'joy',
      emotionIds: ['lonely', 'cheerful'],
    },
    { date: '2024-12-31', dominantPrimaryId: 'peace' },
  ]);
  expect(await journal.leafCounts(yearRange(2024))).toEqual({
    calm: 2,
    cheerful: 1,
    lonely: 1,
  });
  expect(await journal.leafCounts()).toEqual({
    calm: 2,
    cheerful: 1,
    lonely: 3,
  });
  expect(await journal.overview()).toEqual({
    entryCount: 6,
    firstDate: '2023-12-31',
    lastDate: '2025-01-01',
  });
});

test('the six familiar leaves mix an old habit with the latest ones', async () => {
  const [habit, ...recent] = idsOf(LEAVES).slice(0, 9);
  await add(fileEntries(108, n => ({ emotionId: recent[n - 100] ?? habit })));
  expect(await journal.familiarLeaves()).toEqual([
    habit,
    ...recent.reverse().slice(0, 5),
  ]);
});

test('what a screen reads or saves never goes through every entry', async () => {
  const entries = fileEntries(20, () => ({ tagIds: ['work'] }));
  await add(entries, [fileTag('work')]);
  const statements = [];
  db.intercept((...statement) => statements.push(statement));
  await journal.overview();
  await journal.cells(yearRange(2019));
  await journal.day('2019-01-01');
  await journal.entry('e1');
  await journal.leafCounts();
  await journal.leafCounts(yearRange(2019));
  await journal.familiarLeaves();
  await journal.tags();
  await journal.tagSummaries();
  await journal.drafts();
  await journal.saveDraft(edit(entries[0], { note: 'more' }));
  await journal.saveEntry(edit(entries[0], { newTagNames: ['new'] }));
  await journal.renameTag('work', 'job');
  await journal.deleteEntry('e1');
  db.intercept(null);

  const scans = [];
  for (const [statement, params] of statements) {
    const plan = await db.all(`EXPLAIN QUERY PLAN ${statement}`, params);
    const growing = /^SCAN (entries|entry_tags|link|notes)\b|AUTOMATIC/;
    if (plan.some(({ detail }) => growing.test(detail))) {
      scans.push(statement);
    }
  }
  expect(scans).toEqual([expect.stringMatching(/position DESC LIMIT \?$/)]);
});

describe('reading the whole journal', () => {
  const tags = [fileTag('work')];
  const entries = fileEntries(1200, n => ({ note: `n${n}`, tagIds: ['work'] }));
  beforeEach(() => add(entries, tags));

  test('gives it as it stood at the start, while entries go on being saved', async () => {
    const batches = [];
    let deletingTag;
    const tagsRead = await journal.readAll(async (batch, total) => {
      expect(total).toBe(1200);
      if (batches.push(batch) > 1) {
        return;
      }
      deletingTag = journal.deleteTag('work');
      const { occurredAt } = entries[900];
      await journal.saveEntry(form('a', { occurredAt, newTagNames: ['new'] }));
      await journal.saveEntry(edit(entries[0], { occurredAt }));
      await journal.saveEntry(edit(entries[700], { note: 'once' }));
      await journal.saveEntry(edit(entries[700], { note: 'twice' }));
      await journal.deleteEntry('e1100');
      await journal.renameTag('work', 'job');
    });

    expect(batches).toHaveLength(5);
    expect(batches.flat()).toEqual(entries);
    expect(tagsRead).toEqual(tags);
    await deletingTag;
    expect((await contents()).entries[699]).toMatchObject({
      note: 'twice',
      tagIds: [],
    });
  });

  test('holds nothing up after its reader has failed', async () => {
    const failure = new Error('no space');
    await expect(journal.readAll(() => Promise.reject(failure))).rejects.toBe(
      failure,
    );
    await journal.erase();
    expect(await contents()).toEqual({ entries: [], tags: [] });
  });
});
