import fc from 'fast-check';
import { lookOf } from '@/theme/emotionLook';
import { PRIMARIES } from '@/utils/emotions/catalogue';
import { pointAt } from '@/utils/wheel/ring';
import {
  baselinePath,
  FAMILY_WEDGES,
  outlinePath,
  partAt,
  PRIMARY_WEDGES,
} from '@/utils/wheel/wedges';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const pointsOf = path =>
  [...path.matchAll(/([\d.]+) ([\d.]+)(?=[A-Z]|$)/g)].map(([, x, y]) => ({
    x: +x,
    y: +y,
  }));

test.each([
  [170, 10, 0, 1],
  [190, 10, 0, 2],
  [180, 90, 0, 0],
  [350, 200, 2, 4],
  [190, 350, 3, 5],
  [170, 270, 4, 6],
  [10, 200, 5, 8],
  [180, 180, 'hub', 'hub'],
  [5, 5, null, null],
])(
  'at %i, %i lie part %s of the first ring and part %s of the second',
  (x, y, first, second) => {
    expect(partAt(PRIMARY_WEDGES, { x, y })).toBe(first);
    expect(partAt(FAMILY_WEDGES, { x, y })).toBe(second);
  },
);

describe.each([
  ['first', PRIMARY_WEDGES],
  ['second', FAMILY_WEDGES],
])('on the %s ring', (_, wedges) => {
  test('any point of a wedge belongs to it', () => {
    fc.assert(
      fc.property(
        fc.nat(wedges.length - 1),
        between(-0.499, 0.499),
        between(0, 1),
        (index, across, out) => {
          const { inner, outer, middle, span } = wedges[index];
          const point = pointAt(
            wedges[index],
            middle + across * span,
            inner + out * (outer - inner),
          );
          expect(partAt(wedges, point)).toBe(index);
        },
      ),
    );
  });

  test('a wedge is drawn where its taps are taken', () => {
    wedges.forEach((wedge, index) => {
      expect(
        pointsOf(outlinePath(wedge)).map(point => partAt(wedges, point)),
      ).toEqual(Array(8).fill(index));
    });
  });
});

test('no name runs from right to left, which would be upside down', () => {
  for (const wedge of FAMILY_WEDGES) {
    const [start, end] = pointsOf(baselinePath(wedge, 12));
    expect(end.x).toBeGreaterThanOrEqual(start.x);
  }
});

// axe cannot judge text in an SVG.
test.each(PRIMARIES)('names on $name have a contrast of 4.5', ({ id }) => {
  const luminance = color =>
    color
      .match(/\w\w/g)
      .map(channel => ((parseInt(channel, 16) / 255 + 0.055) / 1.055) ** 2.4)
      .reduce(
        (sum, value, at) => sum + value * [0.2126, 0.7152, 0.0722][at],
        0.05,
      );
  const { color, onColor, pale, onPale } = lookOf(id);
  for (const pair of [
    [color, onColor],
    [pale, onPale],
  ]) {
    const both = pair.map(luminance);
    expect(Math.max(...both) / Math.min(...both)).toBeGreaterThanOrEqual(4.5);
  }
});
