import { MONTH, PART_OF_DAY, WEEKDAY } from '@/services/repos/entryClock';
import { partOfDayAt } from '@/utils/time/partOfDay';
import { yearRange } from '@/utils/time/calendar';
import { LEAVES } from '@/utils/emotions/catalogue';
import {
  edit,
  fileEntries,
  fileEntry,
  fileTag,
  form,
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
  expect(await journal.recentLeaves()).toEqual([]);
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

test('the recent leaves are those of the last 150 entries, the newest first', async () => {
  const entries = fileEntries(160, n => ({ emotionId: LEAVES[n % 42].id }));
  await add(entries);
  expect(await journal.recentLeaves()).toEqual(
    entries
      .map(({ emotionId }) => emotionId)
      .reverse()
      .slice(0, 150),
  );
});

test.each([
  ['2026-03-01', ['2025-03-01', '2021-03-01']],
  ['2028-02-29', ['2020-02-29']],
  ['2021-03-01', []],
  ['2010-03-01', []],
])('"On this day" for %s finds %j', async (today, dates) => {
  const days = [
    '2020-02-29',
    '2021-03-01',
    '2025-03-01',
    '2025-03-02',
    '2026-03-01',
  ];
  await add(
    days.map(day =>
      fileEntry(day, { occurredAt: `${day}T23:59:00.000-12:00` }),
    ),
  );
  expect((await journal.onThisDay(today)).map(({ date }) => date)).toEqual(
    dates,
  );
});

test("SQL reads the month, weekday and part of day from an entry's own clock", async () => {
  const times = [
    '00:00:00',
    '04:59:59',
    '05:00:00',
    '11:59:59',
    '12:00:00',
    '12:00:01',
    '17:00:00',
    '21:59:59',
    '22:00:00',
  ];
  await add(
    times.map((time, n) =>
      fileEntry(`e${n}`, { occurredAt: `2026-03-01T${time}.000+14:00` }),
    ),
  );
  expect(
    await db.all(
      `SELECT ${MONTH} AS month, ${WEEKDAY} AS weekday, ${PART_OF_DAY} AS part FROM entries ORDER BY position`,
    ),
  ).toEqual(
    times.map(time => ({
      month: '2026-03',
      weekday: 0,
      part: partOfDayAt(time),
    })),
  );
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
  await journal.recentLeaves();
  await journal.onThisDay('2026-01-01');
  await journal.taughtWords();
  await journal.lastImport();
  await journal.tags();
  await journal.tagSummaries();
  await journal.drafts();
  await journal.saveDraft(edit(entries[0], { note: 'more' }));
  await journal.save(edit(entries[0], { newTagNames: ['new'] }));
  const { occurredAt } = entries[5];
  const moved = edit(entries[2], { occurredAt, note: 'moved', word: 'meh' });
  await (await journal.save(moved)).undo();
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
      await journal.save(form('a', { occurredAt, newTagNames: ['new'] }));
      await journal.save(edit(entries[0], { occurredAt }));
      await journal.save(edit(entries[700], { note: 'once' }));
      await journal.save(edit(entries[700], { note: 'twice' }));
      await journal.save(
        edit(entries[1000], { occurredAt: entries[1].occurredAt }),
      );
      await journal.save(form('a', { occurredAt, note: 'edited' }));
      await journal.restoreEntry(await journal.deleteEntry('e1199'));
      await journal.deleteEntry('e1100');
      await journal.renameTag('work', 'job');
    });

    expect(batches).toHaveLength(5);
    expect(batches.flat()).toEqual(entries);
    expect(tagsRead).toEqual(tags);
    await deletingTag;
    expect(await journal.entry('e700')).toMatchObject({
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
