import fc from 'fast-check';
import { LEAVES } from '@/utils/emotions/catalogue';
import { countNamed, mostNamed, neverNamed } from '@/utils/patterns/vocabulary';

const IDS = LEAVES.map(({ id }) => id);
const anyCounts = fc.dictionary(
  fc.constantFrom(...IDS),
  fc.integer({ min: 1, max: 9 }),
  { maxKeys: 42, size: 'max' },
);

test("equal counts keep the wheel's order", () => {
  const top = mostNamed({ guilty: 2, calm: 2, lonely: 5 }).items;
  expect(top.map(({ leaf }) => leaf.id)).toEqual(['lonely', 'calm', 'guilty']);
});

test('the bars are the ten largest counts', () => {
  fc.assert(
    fc.property(anyCounts, counts => {
      const largest = Object.values(counts)
        .sort((a, b) => b - a)
        .slice(0, 10);
      expect(
        mostNamed(counts).items.map(({ leaf }) => counts[leaf.id]),
      ).toEqual(largest);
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

test.each([
  [Array(12).fill(1), 'and 2 more, once each'],
  [[...Array(13).fill(2), 1, 1], 'and 3 more, twice each'],
  [[9, ...Array(10).fill(3)], 'and 1 more, 3 times'],
  [[...Array(10).fill(2), 1, 1], null],
  [Array(10).fill(1), null],
  [[], null],
])('a list cut inside a tie says so: %j', (sizes, tieNote) => {
  const counts = Object.fromEntries(sizes.map((size, n) => [IDS[n], size]));
  expect(mostNamed(counts).tieNote).toBe(tieNote);
});
