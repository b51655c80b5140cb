import { breakdownOf } from '@/utils/patterns/breakdown';
import { paintTimeChart } from '@/utils/patterns/timeChart';

const SIZE = { width: 300, height: 160, pixelRatio: 2 };

/** Each bar's family, column, side of the line and height. */
function barsOf(...columns) {
  const { patches, lineY } = paintTimeChart(columns.map(breakdownOf), SIZE);
  return patches.map(({ ink, path }) => {
    const points = [...path.matchAll(/(-?[\d.]+) (-?[\d.]+)(?=[mlaz])/g)];
    // Each point is a step from the last.
    let level = 0;
    const ys = points.map(point => (level += Number(point[2])));
    expect(Math.min(...ys)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...ys)).toBeLessThanOrEqual(SIZE.height);
    return {
      ink,
      column: Math.floor((points[0][1] / SIZE.width) * columns.length),
      isAbove: ys.every(y => y < lineY),
      height: Math.max(...ys) - Math.min(...ys),
    };
  });
}

test('pleasant is above the line and hard below, to one scale, and a gap stays empty', () => {
  const bars = barsOf(
    { calm: 20, cheerful: 10, lonely: 10 },
    {},
    { anxious: 20 },
  );
  expect(bars).toMatchObject([
    { ink: 'joy', column: 0, isAbove: true },
    { ink: 'peace', column: 0, isAbove: true },
    { ink: 'sadness', column: 0, isAbove: false },
    { ink: 'fear', column: 2, isAbove: false },
  ]);
  const [joy, peace, sadness, fear] = bars.map(({ height }) => height);
  expect(sadness).toBeCloseTo(joy);
  expect(fear).toBeCloseTo(peace);
  expect(peace / joy).toBeCloseTo(2, 1);
});

test('a lone entry does not fill the chart', () => {
  expect(barsOf({ calm: 1 })[0].height).toBeLessThan(SIZE.height / 5);
});
