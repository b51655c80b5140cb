import fc from 'fast-check';
import { yearOf } from '@/utils/time/calendar';
import { FULL_VIEW } from '@/utils/grid/cellShapes';
import { dayCell } from '@/utils/grid/dayCell';
import { boxOf, dateAt, layOutGrid, paintYear } from '@/utils/grid/yearGrid';
import { anyDate, ZONES } from './support';

const LAYOUT = layOutGrid(310, 24, 2);

const anyScreen = fc.tuple(
  fc.integer({ min: 180, max: 420 }),
  fc.integer({ min: 24, max: 32 }),
  fc.constantFrom(1, 1.25, 2, 2.625, 3),
);

describe.each(ZONES)('in %s', zone => {
  beforeEach(() => setTimeZone(zone));

  test('a year has a cell for each of its days, and an entry that lies ahead shows', () => {
    const ahead = dayCell('2024-12-31', ['calm']);
    const cells = new Map([[ahead.date, ahead]]);
    const inks = year =>
      paintYear(
        { year, today: '2024-03-01', cells, view: FULL_VIEW },
        LAYOUT,
      ).map(({ ink }) => ink);

    expect(inks(2024)).toEqual([
      ...Array(31 + 29 + 1).fill('empty'),
      ...Array(304).fill('ahead'),
      'peace',
    ]);
    expect([1994, 2011].map(year => inks(year).length)).toEqual([365, 365]);
  });

  test('each corner of a cell points at its own day', () => {
    fc.assert(
      fc.property(anyDate, anyScreen, (date, screen) => {
        const layout = layOutGrid(...screen);
        const { x, y, width, height } = boxOf(date, layout);
        for (const part of [0.01, 0.99]) {
          const point = { x: x + part * width, y: y + part * height };
          expect(dateAt(point, yearOf(date), layout)).toBe(date);
        }
      }),
    );
  });
});

test('the grid fits its room, with every cell on whole pixels and its corners within its foot', () => {
  fc.assert(
    fc.property(anyDate, anyScreen, (date, [room, rowHeight, pixelRatio]) => {
      const layout = layOutGrid(room, rowHeight, pixelRatio);
      const { x, y, width, height, radius } = boxOf(date, layout);
      expect(layout.width).toBeLessThan(room + 1e-9);
      expect((room - layout.width) * pixelRatio).toBeLessThan(31);
      expect(width).toBeLessThan(layout.columnWidth);
      expect(radius).toBeLessThanOrEqual(height / 5);
      for (const points of [x, y, width, height]) {
        expect(points * pixelRatio).toBeCloseTo(
          Math.round(points * pixelRatio),
        );
      }
    }),
  );
});

test.each([
  [{ x: 305, y: 36 }, 2026, '2026-02-28'],
  [{ x: 305, y: 36 }, 2024, '2024-02-29'],
  [{ x: 305, y: 84 }, 2026, '2026-04-30'],
  [{ x: -20, y: -20 }, 2026, '2026-01-01'],
  [{ x: 330, y: 300 }, 2026, '2026-12-31'],
  [{ x: 100, y: -40 }, 2026, null],
  [{ x: 100, y: 330 }, 2026, null],
])('off the cells, %j in %i goes to %s', (point, year, date) => {
  expect(dateAt(point, year, LAYOUT)).toBe(date);
});
