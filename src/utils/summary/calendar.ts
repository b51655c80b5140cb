import type { DayCell } from '@/types/journal';
import type { DateRange, LocalDate } from '@/types/time';
import { paintBlank, paintCell, type CellBox } from '@/utils/grid/cellShapes';
import { describeFeelings } from '@/utils/grid/describeDays';
import { boxOf, layOutGrid, ROWS } from '@/utils/grid/yearGrid';
import { splitRange } from '@/utils/patterns/timeColumns';
import { dayOf, monthIndexOf, monthOf, yearOf } from '@/utils/time/calendar';
import { formatDate, formatNumber } from '@/utils/time/format';
import { countDays } from '@/utils/time/ranges';
import { weekdayName, weekdaysInOrder } from '@/utils/time/weekdays';
import { weekdayOf } from '@/utils/time/weeks';
import {
  HALF_WIDTH,
  initialsOn,
  LABEL_SIZE,
  PRINT_PIXEL_RATIO,
} from './drawings';
import type { Drawing, SummaryFigures, SummarySection } from './types';

/** A period of up to six weeks is drawn as weeks, and a longer one as rows of the year's grid. */
const MOST_DAYS_AS_WEEKS = 42;

/** The line of weekdays or day numbers along the top. */
const AXIS_HEIGHT = 12;

/** How much of a split cell's height is stripes, above its foot. */
const STRIPE_SHARE = 0.76;

const WEEK = { column: HALF_WIDTH / 7, row: 36, tile: 22, gap: 3 };

const MONTH_NAME_WIDTH = 44;
const MONTH_ROW_HEIGHT = 13;
const GRID = layOutGrid(
  2 * HALF_WIDTH - MONTH_NAME_WIDTH,
  MONTH_ROW_HEIGHT,
  PRINT_PIXEL_RATIO,
);

interface Days {
  cells: Map<LocalDate, DayCell>;
  today: LocalDate;
}

const datesIn = (range: DateRange): LocalDate[] =>
  splitRange(range, 'day').map(({ from }) => from);

/** Paints each date in its box, and describes those that have entries. */
function drawDays(
  placed: { date: LocalDate; box: CellBox }[],
  { cells, today }: Days,
  isSplit: boolean,
): Omit<Drawing, 'width' | 'height'> {
  const drawn = placed.map(({ date, box }) => {
    const cell = cells.get(date);
    if (!cell) {
      return { patches: paintBlank(box, date > today), labels: [], words: [] };
    }
    const patches = paintCell(cell, box, { isSplit, isolated: null });
    const labels =
      patches.length > 1
        ? initialsOn(cell.segments, {
            ...box,
            height: STRIPE_SHARE * box.height,
          })
        : initialsOn([{ primaryId: cell.dominantPrimaryId, count: 1 }], box);
    const words = [
      `${formatDate(date, 'monthDay')}: ${describeFeelings(cell)}.`,
    ];
    return { patches, labels, words };
  });
  return {
    patches: drawn.flatMap(day => day.patches),
    labels: drawn.flatMap(day => day.labels),
    description: drawn.flatMap(day => day.words).join(' ') || 'No entries',
  };
}

function drawWeeks(range: DateRange, days: Days): Drawing {
  const weekdays = weekdaysInOrder();
  const lead = weekdays.indexOf(weekdayOf(range.from));
  const isOneMonth = monthOf(range.from) === monthOf(range.to);
  const bottomOf = (place: number): number =>
    AXIS_HEIGHT + (Math.floor(place / 7) + 1) * WEEK.row;
  const placed = datesIn(range).map((date, index) => ({
    date,
    name:
      isOneMonth || (index > 0 && dayOf(date) > 1)
        ? formatNumber(dayOf(date))
        : formatDate(date, 'monthDay'),
    box: {
      x: ((lead + index) % 7) * WEEK.column + WEEK.gap / 2,
      y: bottomOf(lead + index) - WEEK.tile,
      width: WEEK.column - WEEK.gap,
      height: WEEK.tile,
      radius: 4,
      pixelRatio: PRINT_PIXEL_RATIO,
      seam: 0.5,
    },
  }));

  const drawing = drawDays(placed, days, true);
  for (const [column, weekday] of weekdays.entries()) {
    drawing.labels.push({
      text: weekdayName(weekday),
      x: (column + 0.5) * WEEK.column,
      y: LABEL_SIZE,
      anchor: 'middle',
    });
  }
  for (const { name, box } of placed) {
    const x = box.x + box.width / 2;
    drawing.labels.push({ text: name, x, y: box.y - 2, anchor: 'middle' });
  }
  const height = bottomOf(lead + placed.length - 1) + WEEK.gap;
  return { ...drawing, width: HALF_WIDTH, height };
}

function drawMonths(months: DateRange[], days: Days): Drawing {
  const placed = months.flatMap((month, row) =>
    datesIn(month).map(date => {
      const box = boxOf(date, GRID);
      box.x += MONTH_NAME_WIDTH;
      box.y += AXIS_HEIGHT + (row - monthIndexOf(date)) * GRID.rowHeight;
      box.radius = box.height / 5;
      return { date, box };
    }),
  );

  const drawing = drawDays(placed, days, false);
  for (const day of [1, 5, 10, 15, 20, 25, 30]) {
    drawing.labels.push({
      text: formatNumber(day),
      x: MONTH_NAME_WIDTH + (day - 0.5) * GRID.columnWidth,
      y: LABEL_SIZE,
      anchor: 'middle',
    });
  }
  months.forEach(({ from }, row) => {
    const year =
      row === 0 || monthIndexOf(from) === 0 ? ` ${yearOf(from)}` : '';
    drawing.labels.push({
      text: formatDate(from, 'monthShort') + year,
      x: 0,
      y: AXIS_HEIGHT + (row + 0.7) * GRID.rowHeight,
      anchor: 'start',
    });
  });
  return {
    ...drawing,
    width: MONTH_NAME_WIDTH + GRID.width,
    height: AXIS_HEIGHT + months.length * GRID.rowHeight,
  };
}

/** The period's days, with the cells of Month or of the year's grid. */
export function calendarSection(
  { range, cells }: SummaryFigures,
  today: LocalDate,
): SummarySection {
  const days = { today, cells: new Map(cells.map(cell => [cell.date, cell])) };
  if (countDays(range) <= MOST_DAYS_AS_WEEKS) {
    return { heading: 'Calendar', rows: [{ drawing: drawWeeks(range, days) }] };
  }
  const months = splitRange(range, 'month');
  const pieces =
    months.length <= ROWS + 1
      ? [months]
      : splitRange(range, 'year').map(year => splitRange(year, 'month'));
  return {
    heading: 'Calendar',
    isWide: true,
    rows: pieces.map(piece => ({ drawing: drawMonths(piece, days) })),
    note: 'A day has the colour and initial of its commonest family, or of the latest in a tie.',
  };
}
