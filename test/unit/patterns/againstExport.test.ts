import fc from 'fast-check';
import { createServices } from '@/services/createServices';
import { filtersOf } from '@/utils/patterns/factors';
import { NO_FILTERS } from '@/utils/search/searchQuery';
import { shiftDay } from '@/utils/time/calendar';
import { sampleJournal } from '../../../dev/sample';
import { seeded } from '../../../dev/sample/random';
import { createStandIns } from '../../adapters';
import * as plain from './plainCount';

const LAST_DAY = '2025-12-31';
const EDGE_TIMES = [
  '00:00:00',
  '04:59:59',
  '05:00:00',
  '12:00:00',
  '12:00:01',
  '17:00:00',
  '22:00:00',
];

/** A journal that travels between zones, with entries at the edges of the day's parts and a month without tags. */
function randomJournal(seed, size) {
  const random = seeded(seed);
  const { entries, tags } = sampleJournal({
    entries: size,
    seed,
    perDay: random.pick([1, 3, 8]),
  });
  return {
    tags,
    entries: entries.map(entry => ({
      ...entry,
      note: '',
      tagIds: entry.localDate.includes('-11-') ? [] : entry.tagIds,
      occurredAt: random.bool(0.15)
        ? entry.occurredAt.replace(/\d\d:\d\d:\d\d/, random.pick(EDGE_TIMES))
        : entry.occurredAt,
    })),
  };
}

async function checkFigures(journal, range) {
  const adapters = createStandIns();
  const services = createServices(adapters);
  await services.journal.merge(journal);
  await services.transfer.exportAs('json');
  const exported = JSON.parse(adapters.files.shared[0].text);
  const within = ({ from, to }) =>
    exported.entries.filter(
      each => each.localDate >= from && each.localDate <= to,
    );
  const entries = within(range);
  const patterns = await services.patterns.read(range);

  async function expectInSearch(filters, { count }) {
    const query = { ...NO_FILTERS, text: '', ...range, ...filters };
    expect((await services.search.summary(query)).count).toBe(count);
  }
  async function expectFigure(figure, filters, own) {
    expect(figure).toMatchObject(plain.breakdown(own));
    await expectInSearch(filters, figure);
  }

  await expectFigure(patterns.all, {}, entries);
  expect(plain.distinct(entries, each => each.localDate)).toHaveLength(
    patterns.dayCount,
  );

  const { columns } = patterns.overTime;
  expect(columns.flatMap(column => within(column.range))).toEqual(entries);
  for (const column of columns) {
    await expectFigure(column, column.range, within(column.range));
  }

  expect(new Set(patterns.byTag.map(({ id }) => id))).toEqual(
    new Set(entries.flatMap(each => each.tagIds)),
  );
  for (const tag of patterns.byTag) {
    const own = entries.filter(each => each.tagIds.includes(tag.id));
    await expectFigure(tag, { tagIds: [tag.id] }, own);
  }

  for (const [part, cells] of Object.entries(patterns.byTimeOfWeek)) {
    const inPart = entries.filter(each => plain.partOf(each) === part);
    for (const [weekday, cell] of cells.entries()) {
      const own = inPart.filter(each => plain.weekdayOf(each) === weekday);
      await expectFigure(
        cell,
        { weekdays: [weekday], partsOfDay: [part] },
        own,
      );
    }
  }

  expect(patterns.findings).toEqual(plain.findings(entries, exported.tags));
  for (const finding of patterns.findings) {
    for (const [group, filters] of Object.entries(filtersOf(finding))) {
      await expectInSearch(filters, finding[group]);
    }
  }
  return patterns.findings;
}

test("every figure equals a plain count over the export, and Search's count", async () => {
  const findings = [];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('Pacific/Auckland', 'Pacific/Honolulu', 'Asia/Kathmandu'),
      fc.nat(),
      fc.nat(900),
      fc.nat(60),
      fc.constantFrom(30, 200, 900, 2000),
      async (zone, seed, size, daysBack, length) => {
        setTimeZone(zone);
        const to = shiftDay(LAST_DAY, -daysBack);
        const range = { from: shiftDay(to, 1 - length), to };
        findings.push(
          ...(await checkFigures(randomJournal(seed, size), range)),
        );
      },
    ),
    {
      numRuns: 12,
      endOnFailure: true,
      examples: [['America/Nuuk', 1, 2000, 0, 3000]],
    },
  );
  // The cases reach every kind of finding, and some that leave months out.
  expect(plain.distinct(findings, ({ factor }) => factor.kind)).toHaveLength(3);
  expect(findings.some(({ monthsLeftOut }) => monthsLeftOut > 0)).toBe(true);
});
