import fc from 'fast-check';
import {
  datesOf,
  daysIn,
  isLocalDate,
  lastDays,
  monthOf,
  monthRange,
  monthsOf,
  shiftDay,
  shiftMonth,
  weeksOf,
  yearRange,
} from '@/utils/time/calendar';
import { anyDate, ZONES } from './support';

const DAY = 86_400_000;

describe.each(ZONES)('in %s', zone => {
  beforeEach(() => setTimeZone(zone));

  test('February has 28 or 29 days', () => {
    const years = [1900, 2000, 2024, 2026, 2100];
    expect(years.map(year => daysIn(`${year}-02`))).toEqual([
      28, 29, 29, 28, 28,
    ]);
    expect(monthsOf(2024).flatMap(datesOf)).toHaveLength(366);
    expect(monthsOf(2026).flatMap(datesOf)).toHaveLength(365);
  });

  test.each([
    ['2026-03-08', '2026-03-09'],
    ['2026-03-28', '2026-03-29'],
    ['2026-09-05', '2026-09-06'],
    ['2026-11-01', '2026-11-02'],
    ['2026-12-31', '2027-01-01'],
    ['2024-02-28', '2024-02-29'],
    // Samoa and Kiritimati each skipped one of these days.
    ['2011-12-30', '2011-12-31'],
    ['1994-12-30', '1994-12-31'],
  ])('%s is followed by %s', (day, next) => {
    expect(shiftDay(day, 1)).toBe(next);
    expect(shiftDay(next, -1)).toBe(day);
    expect(datesOf(monthOf(next))).toContain(next);
  });

  test('days are counted as they are in UTC', () => {
    fc.assert(
      fc.property(
        anyDate,
        fc.integer({ min: -800, max: 800 }),
        (date, days) => {
          const shifted = shiftDay(date, days);
          expect(isLocalDate(shifted)).toBe(true);
          expect(Date.parse(shifted) - Date.parse(date)).toBe(days * DAY);
        },
      ),
    );
  });

  test('months and ranges cross New Year', () => {
    expect(shiftMonth('2026-12', 1)).toBe('2027-01');
    expect(shiftMonth('2026-01', -14)).toBe('2024-11');
    expect(monthRange('2024-02')).toEqual({
      from: '2024-02-01',
      to: '2024-02-29',
    });
    expect(yearRange(2026)).toEqual({ from: '2026-01-01', to: '2026-12-31' });
    expect(lastDays(30, '2027-01-07')).toEqual({
      from: '2026-12-09',
      to: '2027-01-07',
    });
  });

  test("a month's weeks hold each of its days once, under the right weekday", () => {
    fc.assert(
      fc.property(anyDate.map(monthOf), fc.nat(6), (month, firstWeekday) => {
        const weeks = weeksOf(month, firstWeekday);
        const isOwn = date => monthOf(date) === month;
        expect(weeks.flat().filter(isOwn)).toEqual(datesOf(month));
        for (const week of weeks) {
          expect(week.some(isOwn)).toBe(true);
          expect(week.map(date => new Date(date).getUTCDay())).toEqual(
            [0, 1, 2, 3, 4, 5, 6].map(day => (firstWeekday + day) % 7),
          );
        }
      }),
    );
  });
});

test.each([
  '2026-02-29',
  '2026-04-31',
  '2026-13-01',
  '2026-00-10',
  '2026-01-00',
  '2026-1-1',
  '2026-01-01T00:00',
  '2026-01-01\n',
  '',
])('%j is not a date', text => {
  expect(isLocalDate(text)).toBe(false);
});
