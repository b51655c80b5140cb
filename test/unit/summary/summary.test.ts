import { createServices } from '@/services/createServices';
import { checkDates, previousRange } from '@/utils/summary/dates';
import { firstPageOf, listOf, toSummaryEntry } from '@/utils/summary/document';
import { paperFor } from '@/utils/summary/paper';
import { monthRange, yearRange } from '@/utils/time/calendar';
import { sampleJournal } from '../../../dev/sample';
import { createStandIns } from '../../adapters';

const TODAY = '2025-12-20';
const YEAR = yearRange(2025);

async function summaryOver({ entries, tags }, change = () => ({})) {
  const { journal, summary } = createServices(createStandIns());
  await journal.merge({
    tags,
    entries: entries.map((entry, n) => ({ ...entry, ...change(n) })),
  });
  return summary;
}

describe('a summary', () => {
  const sample = sampleJournal({
    entries: 900,
    perDay: 2,
    seed: 7,
    lastDate: TODAY,
  });
  const within = ({ from, to }) =>
    sample.entries.filter(
      each => each.localDate >= from && each.localDate <= to,
    );
  let summary;
  const pageFor = async (range, withTags = true) =>
    firstPageOf(await summary.figures(range), withTags, TODAY);

  beforeAll(async () => {
    const tags = sample.tags.map((tag, n) => ({ ...tag, name: `TAG${n}` }));
    summary = await summaryOver({ ...sample, tags }, () => ({
      note: 'NOTE',
      word: 'WORD',
    }));
  });

  test.each([
    [true, true],
    [true, false],
    [false, true],
    [false, false],
  ])(
    'with tags %s and notes %s holds those and no more',
    async (tags, notes) => {
      const page = await pageFor(YEAR, tags);
      const list = (await summary.entries(YEAR, true)).map(entry =>
        toSummaryEntry(entry, { tags, notes }),
      );
      const holds = (part, word) => JSON.stringify(part).includes(word);
      expect(page.sections.at(-1).heading).toBe('What stands out');
      expect(
        [page, page.sections.at(-1), list].map(part => holds(part, 'TAG')),
      ).toEqual([tags, tags, tags]);
      expect(['NOTE', 'WORD'].map(word => holds([page, list], word))).toEqual([
        notes,
        notes,
      ]);
    },
  );

  test("lists the period's entries in time order, and keeps no note unless asked", async () => {
    const entries = await summary.entries(YEAR, false);
    expect(entries.map(({ id }) => id)).toEqual(
      within(YEAR).map(({ id }) => id),
    );
    expect(JSON.stringify(entries)).not.toMatch(/NOTE|WORD/);
  });

  test('counts the days so far, and sets the month beside the one before', async () => {
    const [december, november] = ['2025-12', '2025-11'].map(monthRange);
    const { title, subtitle, sections } = await pageFor(december);
    const days = new Set(within(december).map(each => each.localDate)).size;
    expect(title).toBe('December 2025');
    expect(subtitle).toMatch(
      `${within(december).length} entries on ${days} of 20 days so far`,
    );
    expect(sections[1].rows[1]).toMatchObject({
      label: 'November 2025',
      figures: [
        expect.stringContaining(`· ${within(november).length} entries`),
      ],
    });
  });

  test.each([
    [monthRange('2016-02'), 29],
    [{ from: '2015-12-20', to: '2016-01-10' }, 22],
    [{ from: '2015-12-20', to: '2016-03-01' }, 73],
    [{ from: '2014-12-31', to: '2016-12-31' }, 732],
  ])('of an empty period is its blank days alone: %j', async (range, days) => {
    const { subtitle, sections } = await pageFor(range);
    expect(subtitle).toBe('Nothing was logged in this period.');
    expect(sections).toHaveLength(1);
    expect(
      sections[0].rows.flatMap(({ drawing }) => drawing.patches),
    ).toHaveLength(days);
  });

  test("marks each of a year's days with the initial of its colour", async () => {
    const { patches, labels } = (await pageFor(YEAR)).sections[0].rows[0]
      .drawing;
    const inks = patches
      .map(({ ink }) => ink)
      .filter(ink => !['empty', 'ahead'].includes(ink));
    expect(inks).toHaveLength(
      new Set(within(YEAR).map(each => each.localDate)).size,
    );
    expect(labels.filter(({ on }) => on).map(({ text }) => text)).toEqual(
      inks.map(ink => ink[0].toUpperCase()),
    );
  });
});

test('past a limit, it asks for a shorter period', async () => {
  const sample = sampleJournal({ entries: 5001, perDay: 30 });
  const summary = await summaryOver(sample, n => ({
    tagIds: [],
    note: n <= 400 ? 'a'.repeat(5000) : '',
  }));
  const shorter = { ...YEAR, to: '2025-12-30' };
  await expect(summary.entries(YEAR, false)).rejects.toThrow(
    /5,000 entries.*5,001.*shorter period/,
  );
  await expect(summary.entries(shorter, true)).rejects.toThrow(
    /2,000,000 characters.*shorter period/,
  );
  expect((await summary.entries(shorter, false)).length).toBeGreaterThan(4900);
});

test('a list says when it is a selection, and gives no time where none was given', () => {
  const entries = ['09:30:00', '12:00:00'].map(time =>
    toSummaryEntry(
      {
        id: time,
        emotionId: 'calm',
        localDate: TODAY,
        occurredAt: `${TODAY}T${time}.000+13:00`,
      },
      {},
    ),
  );
  expect(entries.map(({ when }) => when)).toEqual([
    expect.stringMatching(/^Sat, Dec 20, 2025 · 9:30/),
    'Sat, Dec 20, 2025',
  ]);
  expect(listOf(entries, new Set())).toEqual({ heading: 'Entries', entries });
  expect(listOf(entries, new Set(['09:30:00']))).toEqual({
    heading: 'Selected entries',
    entries: [entries[1]],
  });
  expect(listOf([], new Set())).toBeNull();
});

test.each([
  [monthRange('2028-03'), monthRange('2028-02')],
  [yearRange(2029), yearRange(2028)],
  [
    { from: '2026-01-05', to: '2026-01-14' },
    { from: '2025-12-26', to: '2026-01-04' },
  ],
])('the period before %j', (range, previous) => {
  expect(previousRange(range)).toEqual(previous);
});

test.each([
  [null, 'a first and a last day'],
  ['0202-01-01', 'between 1900 and 2199'],
  ['20255-01-01', 'between 1900 and 2199'],
  ['2026-01-01', "can't be after"],
  ['2015-12-31', 'up to ten years'],
])('a first day of %s is refused', (from, problem) => {
  expect(checkDates({ ...YEAR, from }).problem).toContain(problem);
});

test('the paper is Letter where that is usual, and otherwise A4', () => {
  expect(
    ['US', 'CA', 'MX', 'GB', 'JP', null].map(region => paperFor(region).width),
  ).toEqual([612, 612, 612, 595, 595, 595]);
});
