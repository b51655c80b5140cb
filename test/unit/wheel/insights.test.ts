import fc from 'fast-check';
import { LEAVES } from '@/utils/emotions/catalogue';
import {
  countNamed,
  neverNamed,
  rangeOf,
  topLeaves,
} from '@/utils/patterns/insights';

const IDS = LEAVES.map(({ id }) => id);
const anyCounts = fc.dictionary(
  fc.constantFrom(...IDS),
  fc.integer({ min: 1, max: 9 }),
  { maxKeys: 42, size: 'max' },
);

test.each(['Pacific/Auckland', 'America/Nuuk', 'Pacific/Honolulu'])(
  '30 days is today and the 29 before, and the year is the calendar year, in %s',
  zone => {
    setTimeZone(zone);
    expect(rangeOf('recent', '2026-03-30')).toEqual({
      from: '2026-03-01',
      to: '2026-03-30',
    });
    expect(rangeOf('recent', '2027-01-01')).toEqual({
      from: '2026-12-03',
      to: '2027-01-01',
    });
    expect(rangeOf('recent', '2028-03-01')).toEqual({
      from: '2028-02-01',
      to: '2028-03-01',
    });
    expect(rangeOf('year', '2027-01-01')).toEqual({
      from: '2027-01-01',
      to: '2027-12-31',
    });
    expect(rangeOf('all', '2027-01-01')).toBeUndefined();
  },
);

test("equal counts keep the wheel's order", () => {
  const top = topLeaves({ guilty: 2, calm: 2, lonely: 5 });
  expect(top.map(({ leaf }) => leaf.id)).toEqual(['lonely', 'calm', 'guilty']);
});

test('the bars are the ten largest counts', () => {
  fc.assert(
    fc.property(anyCounts, counts => {
      const largest = Object.values(counts)
        .sort((a, b) => b - a)
        .slice(0, 10);
      expect(topLeaves(counts).map(({ leaf }) => counts[leaf.id])).toEqual(
        largest,
      );
    }),
  );
});

test('every leaf is either named or listed as never named', () => {
  fc.assert(
    fc.property(anyCounts, counts => {
      const listed = neverNamed(counts).flatMap(({ leaves }) =>
        leaves.map(({ id }) => id),
      );
      expect([...listed, ...Object.keys(counts)].sort()).toEqual(
        [...IDS].sort(),
      );
      expect(countNamed(counts) + listed.length).toBe(42);
    }),
  );
});
