import fc from 'fast-check';
import { EARLIEST_DATE, LATEST_DATE } from '@/constants/limits';
import {
  boundsOf,
  dateOf,
  placeInSecond,
  SECOND_SPAN,
  secondOf,
} from '@/services/repos/position';
import { RuleError } from '@/utils/errors';
import { stampWithOffset } from '@/utils/time/stamps';
import { byTime, fileEntry, idsOf, openJournal } from './support';

const anyEntry = fc
  .tuple(
    fc.integer({
      min: Date.parse(EARLIEST_DATE),
      max: Date.parse(`${LATEST_DATE}T23:59:59.999Z`),
    }),
    fc.integer({ min: -1439, max: 1439 }),
  )
  .map(([wall, offset]) =>
    fileEntry('a', {
      occurredAt: stampWithOffset(wall - offset * 60_000, offset),
    }),
  );

test("every position of an entry's second is a safe integer within its own day", () => {
  fc.assert(
    fc.property(anyEntry, entry => {
      const day = boundsOf({ from: entry.localDate, to: entry.localDate });
      for (const counter of [0, SECOND_SPAN - 1]) {
        const position = secondOf(entry) + counter;
        expect(Number.isSafeInteger(position)).toBe(true);
        expect(dateOf(position)).toBe(entry.localDate);
        expect(position).toBeGreaterThanOrEqual(day.first);
        expect(position).toBeLessThanOrEqual(day.last);
      }
    }),
    { numRuns: 500 },
  );
});

test('one day ends where the next begins', () => {
  expect(boundsOf({ from: null, to: '2024-02-29' }).last + 1).toBe(
    boundsOf({ from: '2024-03-01', to: null }).first,
  );
});

test('a range beyond the calendar is cut down to it', () => {
  expect(boundsOf({ from: '0001-01-01', to: '9999-12-31' })).toEqual(
    boundsOf({ from: null, to: null }),
  );
  for (const date of ['1899-12-31', '2200-01-01']) {
    const { first, last } = boundsOf({ from: date, to: date });
    expect(first).toBeGreaterThan(last);
  }
});

test.each([
  ['2020-03-10', '2020-03-14T12:00:00.000Z'],
  ['2020-03-18', '2020-03-14T12:00:00.000Z'],
  ['1899-12-31', '1899-12-31T12:00:00.000Z'],
  ['2200-01-01', '2200-01-01T12:00:00.000Z'],
  ['2020-03-14', 'noon'],
])('an entry on %s at %s has no position', (localDate, occurredAt) => {
  expect(() => secondOf({ localDate, occurredAt })).toThrow(RuleError);
});

describe('within one second', () => {
  const at = (id, position) => ({ entry: fileEntry(id), position });

  test('only the entries in the way are moved', () => {
    const residents = [at('a', 0), at('c', 1), at('e', 5)];
    expect(placeInSecond(0, residents, [fileEntry('d')])).toEqual([at('d', 2)]);
    expect(placeInSecond(0, residents, [fileEntry('b')])).toEqual([
      at('b', 1),
      at('c', 2),
    ]);
  });

  test('an entry is refused sooner than spill into the next', () => {
    const residents = [at('a', SECOND_SPAN - 1)];
    expect(() => placeInSecond(0, residents, [fileEntry('b')])).toThrow(
      RuleError,
    );
  });
});

test('entries come back by day, instant, creation and id, however they arrived', async () => {
  const crowded = fc
    .record({
      id: fc.uuid(),
      ms: fc.constantFrom(-1, 0, 0, 1, 999, 1000),
      offset: fc.constantFrom(0, 0, 540, -480),
      created: fc.nat(2),
    })
    .map(({ id, ms, offset, created }) =>
      fileEntry(id, {
        occurredAt: stampWithOffset(Date.UTC(2020, 2, 2) + ms, offset),
        createdAt: new Date(created).toISOString(),
      }),
    );
  const arrivals = fc.uniqueArray(fc.tuple(crowded, fc.nat(5)), {
    selector: ([entry]) => entry.id,
    maxLength: 30,
    size: 'max',
  });
  const { journal, contents } = await openJournal();

  await fc.assert(
    fc.asyncProperty(arrivals, async all => {
      await journal.erase();
      for (let turn = 0; turn <= 5; turn++) {
        const entries = all.filter(a => a[1] === turn).map(a => a[0]);
        await journal.merge({ entries, tags: [] });
      }
      expect(idsOf((await contents()).entries)).toEqual(
        idsOf(all.map(([entry]) => entry).sort(byTime)),
      );
    }),
    { numRuns: 60 },
  );
});
