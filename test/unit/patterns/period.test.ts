import fc from 'fast-check';
import { spansAround } from '@/utils/patterns/beforeAndAfter';
import { longerPeriod, rangeOf } from '@/utils/patterns/period';
import { splitRange, unitFor } from '@/utils/patterns/timeColumns';
import { shiftDay } from '@/utils/time/calendar';
import { countDays } from '@/utils/time/ranges';

const days = (from, to) => ({ from, to });
const period = (kind, offset = 0) => ({ kind, offset });
const OLD = days('2020-05-05', '2020-06-06');

test.each(['Pacific/Auckland', 'America/Nuuk', 'Pacific/Honolulu'])(
  '30 days starts 29 days before today, and a year is a calendar year, in %s',
  zone => {
    setTimeZone(zone);
    for (const [shown, today, from, to] of [
      [period('recent'), '2026-03-30', '2026-03-01', '2026-03-30'],
      [period('recent'), '2027-01-01', '2026-12-03', '2027-01-01'],
      [period('recent'), '2028-03-01', '2028-02-01', '2028-03-01'],
      [period('recent', -1), '2026-03-30', '2026-01-30', '2026-02-28'],
      [period('year'), '2027-01-01', '2027-01-01', '2027-12-31'],
      [period('year', -2), '2027-01-01', '2025-01-01', '2025-12-31'],
      [period('all'), '2027-01-01', '2020-05-05', '2027-01-01'],
    ]) {
      expect(rangeOf(shown, today, OLD)).toEqual({ from, to });
    }
  },
);

test.each([
  ['2026-03-31', '2026-03-31'],
  ['2026-04-01', '2026-04-01'],
  ['2026-04-02', '2026-04-01'],
])(
  'after a flight west, with an entry on %s, 30 days ends on %s',
  (last, to) => {
    const logged = days('2020-01-01', last);
    expect(rangeOf(period('recent'), '2026-03-30', logged)).toEqual(
      days('2026-03-01', to),
    );
    expect(rangeOf(period('recent', -1), '2026-03-30', logged).to).toBe(
      '2026-02-28',
    );
  },
);

test.each([
  [period('recent'), '2026-10-14', '2024-01-01', period('year')],
  [period('recent', -12), '2026-10-14', '2024-01-01', period('year', -1)],
  [period('recent'), '2027-01-09', '2024-01-01', period('all')],
  [period('year'), '2026-10-14', '2024-01-01', period('all')],
  [period('year'), '2026-10-14', '2026-02-01', null],
  [period('recent'), '2026-10-14', '2026-10-01', null],
  [period('all'), '2026-10-14', '2024-01-01', null],
])(
  'the period after %j on %s holds more of a journal begun on %s',
  (shown, today, first, longer) => {
    expect(longerPeriod(shown, today, days(first, today))).toEqual(longer);
  },
);

test.each([
  [days('2026-03-01', '2026-04-01'), 'day', 32],
  [days('2028-01-01', '2028-12-31'), 'month', 12],
  [days('2024-02-10', '2026-10-14'), 'quarter', 12],
  [days('2016-02-10', '2026-10-14'), 'year', 11],
])('%j is drawn by %s', (range, unit, columns) => {
  expect(unitFor(range)).toBe(unit);
  expect(splitRange(range, unit)).toHaveLength(columns);
});

test('before and after are equal spans of up to 90 days, inside the journal', () => {
  const dayAfterStart = n => shiftDay('2026-01-01', n);
  fc.assert(
    fc.property(fc.nat(400), fc.integer({ min: -5, max: 405 }), (last, n) => {
      const spans = spansAround(
        dayAfterStart(n),
        days(dayAfterStart(0), dayAfterStart(last)),
      );
      const length = Math.min(90, n, last - n + 1);
      expect(spans).toEqual(
        length < 1
          ? null
          : {
              before: days(dayAfterStart(n - length), dayAfterStart(n - 1)),
              after: days(dayAfterStart(n), dayAfterStart(n + length - 1)),
            },
      );
    }),
  );
  expect(spansAround('0002-01-01', OLD)).toBeNull();
  expect(countDays(spansAround('2020-06-06', OLD).before)).toBe(1);
});
