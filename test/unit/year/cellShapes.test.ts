import fc from 'fast-check';
import { FULL_VIEW, joinPatches, paintCell } from '@/utils/grid/cellShapes';
import { dayCell } from '@/utils/grid/dayCell';
import { LEAVES, PRIMARIES, primaryOf } from '@/utils/emotions/catalogue';

const BOX = { x: 0, y: 0, width: 60, height: 100, radius: 10, pixelRatio: 1 };
const [JOY, FEAR, ANGER] = ['cheerful', 'anxious', 'annoyed'];

/** A path moves to its box, and goes on from there in relative steps. */
function cornersOf(path) {
  const [start, ...steps] = path
    .match(/[Mmla][^mlaz]+/g)
    .map(step => step.slice(1).split(' ').slice(-2).map(Number));
  let place = start;
  return steps.map(
    step => (place = step.map((by, axis) => +(place[axis] + by).toFixed(3))),
  );
}

/** Each patch as `[ink, left, right, top, bottom]`. */
function paint(leaves, view = FULL_VIEW, box = BOX) {
  return paintCell(dayCell('2026-03-14', leaves), box, view).map(
    ({ ink, path }) => {
      const extent = axis => {
        const values = cornersOf(path).map(corner => corner[axis]);
        return [Math.min(...values), Math.max(...values)];
      };
      return [ink, ...extent(0), ...extent(1)];
    },
  );
}

/** The polygon through a path's corners, and the bulge of each of its arcs. */
function areaOf(path, radius) {
  const corners = cornersOf(path);
  return path.match(/[mla]/g).reduce((area, command, n) => {
    const [[x0, y0], [x1, y1]] = [corners.at(n - 1), corners[n]];
    const angle =
      command === 'a'
        ? 2 * Math.asin(Math.hypot(x1 - x0, y1 - y0) / 2 / radius)
        : 0;
    return (
      area + (x0 * y1 - x1 * y0 + radius ** 2 * (angle - Math.sin(angle))) / 2
    );
  }, 0);
}

test.each([1, 2, 4, 5])(
  'a day of one primary is one solid cell, with %i entries',
  count => {
    const leaves = ['helpless', ...Array(count - 1).fill(FEAR)];
    expect(paint(leaves, FULL_VIEW, { ...BOX, seam: 1 })).toEqual([
      ['fear', 0, 60, 0, 100],
    ]);
  },
);

test('two to four entries are equal stripes in time order, a hairline above a foot a fifth high', () => {
  expect(paint([FEAR, JOY, FEAR, ANGER])).toEqual([
    ['fear', 0, 15, 0, 76],
    ['joy', 15, 30, 0, 76],
    ['fear', 30, 45, 0, 76],
    ['anger', 45, 60, 0, 76],
    ['fear', 0, 60, 80, 100],
  ]);
});

test('a full-size cell parts two entries of one colour', () => {
  expect(paint([JOY, JOY, FEAR], FULL_VIEW, { ...BOX, seam: 1 })).toEqual([
    ['joy', 0, 20, 0, 76],
    ['joy', 21, 40, 0, 76],
    ['fear', 40, 60, 0, 76],
    ['joy', 0, 60, 80, 100],
  ]);
});

test('3 Joy and 2 Fear are 60% and 40%, the dominant first', () => {
  expect(paint([FEAR, JOY, JOY, JOY, FEAR])).toEqual([
    ['joy', 0, 36, 0, 76],
    ['fear', 36, 60, 0, 76],
    ['joy', 0, 60, 80, 100],
  ]);
});

test('unsplit, Joy, Joy, Fear, Fear, Anger is Fear alone', () => {
  const leaves = [JOY, JOY, FEAR, FEAR, ANGER];
  const inks = isolated => paint(leaves, { isSplit: false, isolated });
  expect(inks(null)).toEqual([['fear', 0, 60, 0, 100]]);
  expect(inks('fear')).toEqual(inks(null));
  expect(inks('joy')).toEqual([['empty', 0, 60, 0, 100]]);
});

test.each([
  [1, 1, 50],
  [1, 30, 80],
  [30, 1, 20],
  [3, 0, 0],
])(
  'isolated, %i Joy with %i Fear is a bar that rises to %i',
  (joy, fear, top) => {
    const leaves = [...Array(joy).fill(JOY), ...Array(fear).fill(FEAR)];
    expect(
      paint(leaves, { isSplit: true, isolated: 'joy' }).filter(
        ([ink]) => ink !== 'empty',
      ),
    ).toEqual([['joy', 0, 60, top, 100]]);
  },
);

const anyLeaves = fc
  .tuple(
    fc.array(fc.constantFrom(...LEAVES.map(({ id }) => id)), { minLength: 1 }),
    fc.constantFrom(0, 0, 200),
  )
  .map(([leaves, more]) => [...leaves, ...Array(more).fill(JOY)]);

const anyBox = fc
  .record({
    x: fc.nat(400),
    y: fc.nat(400),
    width: fc.integer({ min: 7, max: 14 }),
    pixelRatio: fc.constantFrom(1, 2, 2.625, 3),
  })
  .map(box => ({ ...box, height: 21, radius: box.width * 0.25 }));

const anyView = fc.record({
  isSplit: fc.boolean(),
  isolated: fc.option(fc.constantFrom(...PRIMARIES.map(({ id }) => id)), {
    freq: 2,
  }),
});

test('in any view, the patches add up to the rounded cell, less the gap above a foot', () => {
  fc.assert(
    fc.property(anyLeaves, anyBox, anyView, (leaves, box, view) => {
      const { width, height, radius, pixelRatio } = box;
      const primaries = new Set(leaves.map(primaryOf));
      const hasFoot = view.isSplit && !view.isolated && primaries.size > 1;
      const gap = hasFoot
        ? Math.round((height / 24) * pixelRatio) / pixelRatio
        : 0;
      const painted = paintCell(
        dayCell('2026-03-14', leaves),
        box,
        view,
      ).reduce((sum, { path }) => sum + areaOf(path, radius), 0);
      expect(painted).toBeCloseTo(
        width * (height - gap) - (4 - Math.PI) * radius ** 2,
        1,
      );
    }),
    { numRuns: 500 },
  );
});

test('every primary of a day has a stripe of at least a pixel', () => {
  fc.assert(
    fc.property(anyLeaves, anyBox, (leaves, box) => {
      const stripes = paint(leaves, FULL_VIEW, box).filter(
        patch => patch[3] < box.y + box.height / 2,
      );
      expect(new Set(stripes.map(([ink]) => ink))).toEqual(
        new Set(leaves.map(id => primaryOf(id).id)),
      );
      stripes.forEach(([, left, right], n) => {
        expect(left).toBe(stripes[n - 1]?.[2] ?? box.x);
        expect((right - left) * box.pixelRatio).toBeGreaterThan(0.99);
      });
    }),
  );
});

test('patches of one colour become one path', () => {
  const patches = paintCell(dayCell('2026-03-14', [JOY, FEAR, JOY]), BOX);
  const [first, second, third, foot] = patches.map(({ path }) => path);
  expect(joinPatches(patches)).toEqual([
    { ink: 'joy', path: first + third + foot },
    { ink: 'fear', path: second },
  ]);
});
