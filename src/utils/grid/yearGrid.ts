import type { DayCell } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { datesOf, dayOf, monthIndexOf, monthsOf } from '@/utils/time/calendar';
import {
  clamp,
  paintBlank,
  paintCell,
  toPixel,
  type CellBox,
  type CellView,
  type Patch,
} from './cellShapes';

export const COLUMNS = 31;
export const ROWS = 12;

const ROW_GAP = 3;
const COLUMN_GAP = 0.14;
const CORNER = 0.3;

/** How far outside the grid a finger may stray and still point at a day. */
const REACH = 32;

/** In points. Each day has a slot of one column by one row, with its cell in the middle. */
export interface GridLayout {
  width: number;
  height: number;
  columnWidth: number;
  rowHeight: number;
  pixelRatio: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The widest grid that fits, with every slot the same whole number of pixels. */
export function layOutGrid(
  room: number,
  wantedRowHeight: number,
  pixelRatio: number,
): GridLayout {
  const pixels = Math.max(2, Math.floor((room * pixelRatio) / COLUMNS));
  const columnWidth = pixels / pixelRatio;
  const rowHeight = toPixel(wantedRowHeight, pixelRatio);
  return {
    width: columnWidth * COLUMNS,
    height: rowHeight * ROWS,
    columnWidth,
    rowHeight,
    pixelRatio,
  };
}

export function boxOf(date: LocalDate, layout: GridLayout): CellBox {
  const { columnWidth, rowHeight, pixelRatio } = layout;
  const snap = (points: number): number => toPixel(points, pixelRatio);
  const gapX = Math.max(1 / pixelRatio, snap(columnWidth * COLUMN_GAP));
  const gapY = snap(ROW_GAP);
  const width = columnWidth - gapX;
  return {
    x: (dayOf(date) - 1) * columnWidth + gapX - snap(gapX / 2),
    y: monthIndexOf(date) * rowHeight + gapY - snap(gapY / 2),
    width,
    height: rowHeight - gapY,
    radius: width * CORNER,
    pixelRatio,
  };
}

/** The day nearest to a point in that point's row, or null well outside the grid. */
export function dateAt(
  { x, y }: Point,
  year: number,
  { width, height, columnWidth, rowHeight }: GridLayout,
): LocalDate | null {
  if (Math.max(-x, x - width, -y, y - height) > REACH) {
    return null;
  }
  const nearest = (items: string[], place: number): string =>
    items[clamp(Math.floor(place), 0, items.length - 1)] as string;
  return nearest(
    datesOf(nearest(monthsOf(year), y / rowHeight)),
    x / columnWidth,
  );
}

/** What a year's grid shows. */
export interface YearContents {
  year: number;
  today: LocalDate;
  cells: Map<LocalDate, DayCell>;
  view: CellView;
}

/** Gives every day's patches, in order. */
type YearPainter = (days: Omit<YearContents, 'view'>) => Patch[];

/** A painter that remembers each cell, so that after a save it paints only the one that changed. */
export function createYearPainter(
  view: CellView,
  layout: GridLayout,
): YearPainter {
  const painted = new WeakMap<DayCell, Patch[]>();
  return ({ year, today, cells }) =>
    monthsOf(year)
      .flatMap(datesOf)
      .flatMap(date => {
        const cell = cells.get(date);
        if (!cell) {
          return paintBlank(boxOf(date, layout), date > today);
        }
        const patches =
          painted.get(cell) ?? paintCell(cell, boxOf(date, layout), view);
        painted.set(cell, patches);
        return patches;
      });
}

export function paintYear(contents: YearContents, layout: GridLayout): Patch[] {
  return createYearPainter(contents.view, layout)(contents);
}
