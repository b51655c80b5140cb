import fc from 'fast-check';
import {
  arcOf,
  foldedArc,
  partAt,
  pointAt,
  wedgePath,
} from '@/utils/wheel/ring';

const RING = { outer: 150, inner: 60 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const wedge = fc
  .constantFrom(3, 7)
  .chain(count => fc.tuple(fc.nat(count - 1), fc.constant(count)));

test('the first wedge straddles the top, and the rest follow clockwise', () => {
  const parts = [
    [140, 10],
    [160, 10],
    [290, 170],
    [160, 290],
    [140, 290],
    [10, 170],
    [150, 150],
    [5, 5],
  ];
  expect(parts.map(([x, y]) => partAt(RING, 7, { x, y }))).toEqual([
    0,
    0,
    2,
    3,
    4,
    5,
    'hub',
    null,
  ]);
});

test('any point of a wedge belongs to it', () => {
  fc.assert(
    fc.property(
      wedge,
      between(-0.499, 0.499),
      between(60.1, 149.9),
      ([index, count], across, radius) => {
        const point = pointAt(RING, (index + across) / count, radius);
        expect(partAt(RING, count, point)).toBe(index);
      },
    ),
  );
});

test('a wedge is drawn where its taps are taken', () => {
  fc.assert(
    fc.property(wedge, ([index, count]) => {
      const path = wedgePath(RING, arcOf(index, count), 5, 12);
      const ends = [...path.matchAll(/(-?[\d.]+) (-?[\d.]+)(?=[A-Z])/g)];
      // A point wider all round, since the path's numbers are rounded.
      const wider = { outer: RING.outer + 1, inner: RING.inner - 1 };
      const parts = ends.map(([, x, y]) =>
        partAt(wider, count, { x: +x + 1, y: +y + 1 }),
      );
      expect(parts).toEqual(Array(8).fill(index));
    }),
  );
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'three wedges fold into wedge %i of seven, each by the short way',
  parent => {
    const folded = [0, 1, 2].map(index =>
      foldedArc(index, 3, arcOf(parent, 7)),
    );
    expect(
      new Set(folded.map(({ middle }) => Math.round(middle * 21 + 21) % 21))
        .size,
    ).toBe(3);
    folded.forEach(({ middle }, index) => {
      expect(partAt(RING, 7, pointAt(RING, middle, 100))).toBe(parent);
      expect(Math.abs(middle - arcOf(index, 3).middle)).toBeLessThan(0.5);
    });
  },
);
