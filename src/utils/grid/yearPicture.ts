import type { PrimaryId } from '@/types/emotion';
import { mixOf, PRIMARIES } from '@/utils/emotions/catalogue';
import { formatShare } from '@/utils/patterns/breakdown';
import { monthsOf } from '@/utils/time/calendar';
import { countOf, formatDate } from '@/utils/time/format';
import { joinPatches, type Patch } from './cellShapes';
import { countLeaves } from './describeDays';
import {
  layOutGrid,
  paintYear,
  type GridLayout,
  type Point,
  type YearContents,
} from './yearGrid';

/** The picture is laid out in points, of this many pixels each: 1440 across. */
export const PICTURE_PIXEL_RATIO = 4;

const WIDTH = 360;

/**
 * Where each part starts, in each shape. A story keeps clear of a lock screen's
 * clock, and of the sides that a tall phone crops from a wallpaper.
 */
const SHAPES = {
  portrait: {
    height: 450,
    margin: 20,
    title: 16,
    grid: 84,
    rowHeight: 21,
    legend: 348,
    wordmark: 416,
  },
  story: {
    height: 640,
    margin: 40,
    title: 128,
    grid: 200,
    rowHeight: 22,
    legend: 480,
    wordmark: 556,
  },
};

export type PictureShape = keyof typeof SHAPES;

type Frame = (typeof SHAPES)[PictureShape];

export interface Box extends Point {
  width: number;
  height: number;
}

/** One line of text, in the middle of its box's height. */
export interface Label extends Box {
  text: string;
  size: number;
  weight: 'regular' | 'semibold' | 'bold';
  tone: 'text' | 'textSecondary';
  align: 'left' | 'center';
}

/** A primary's icon on a disc of its colour. */
export interface Badge extends Point {
  id: PrimaryId;
  diameter: number;
  iconSize: number;
}

/** All that the picture holds, in points. */
export interface YearPicture {
  width: number;
  height: number;
  grid: Point & GridLayout;
  /** Measured from the grid's corner. */
  patches: Patch[];
  labels: Label[];
  badges: Badge[];
  /** Huefelt's mark, before its name. */
  mark: Box;
  /** For a screen reader. */
  description: string;
}

const TYPE = {
  title: { size: 36, weight: 'bold', tone: 'text', align: 'left' },
  subtitle: {
    size: 14,
    weight: 'regular',
    tone: 'textSecondary',
    align: 'left',
  },
  month: { size: 10, weight: 'semibold', tone: 'textSecondary', align: 'left' },
  primary: {
    size: 10,
    weight: 'regular',
    tone: 'textSecondary',
    align: 'center',
  },
  share: { size: 11, weight: 'semibold', tone: 'text', align: 'center' },
  wordmark: { size: 12, weight: 'bold', tone: 'textSecondary', align: 'left' },
} as const;

const BADGE = { diameter: 22, iconSize: 14 };

/** The seven primaries, each with its share of the year's entries, if there are any. */
function layOutLegend(
  { cells }: YearContents,
  { margin, legend: y }: Frame,
): Pick<YearPicture, 'labels' | 'badges'> {
  const mix = mixOf(countLeaves([...cells.values()]));
  const total = mix.reduce((sum, { count }) => sum + count, 0);
  // The first and last names, centred under their discs, end near the margins.
  const first = margin + 16;
  const step = (WIDTH - 2 * first) / (PRIMARIES.length - 1);

  const labels = PRIMARIES.flatMap(({ id, name }, index): Label[] => {
    const count = mix.find(share => share.primaryId === id)?.count ?? 0;
    const box = { x: first + (index - 1) * step, width: 2 * step, height: 15 };
    const named = { ...TYPE.primary, ...box, y: y + 25, text: name };
    const share = { ...TYPE.share, ...box, y: y + 40 };
    return total > 0
      ? [named, { ...share, text: formatShare(count, total) }]
      : [named];
  });
  const badges = PRIMARIES.map(({ id }, index) => {
    const x = first + index * step - BADGE.diameter / 2;
    return { ...BADGE, id, x, y };
  });
  return { labels, badges };
}

export function layOutPicture(
  contents: YearContents,
  shape: PictureShape,
): YearPicture {
  const { year, cells } = contents;
  const frame = SHAPES[shape];
  const { margin, rowHeight } = frame;
  const line = (x: number, y: number, height: number): Box => ({
    x,
    y,
    width: WIDTH - x,
    height,
  });

  const months = monthsOf(year).map(month => formatDate(month, 'monthShort'));
  const letters = Math.max(3, ...months.map(name => name.length));
  const room = WIDTH - 2 * margin - 6 * (letters + 1);
  const layout = layOutGrid(room, rowHeight, PICTURE_PIXEL_RATIO);
  const days = cells.size > 0 ? ` · ${countOf(cells.size, 'day')}` : '';
  const subtitle = `My year in feelings${days}`;
  const legend = layOutLegend(contents, frame);
  const mark = { x: WIDTH / 2 - 30, y: frame.wordmark, width: 16, height: 16 };

  return {
    width: WIDTH,
    height: frame.height,
    grid: { ...layout, x: WIDTH - margin - layout.width, y: frame.grid },
    patches: joinPatches(paintYear(contents, layout)),
    badges: legend.badges,
    mark,
    description: `${year}. ${subtitle}. ${legend.labels.map(({ text }) => text).join(' ')}`,
    labels: [
      { ...TYPE.title, ...line(margin, frame.title, 42), text: String(year) },
      {
        ...TYPE.subtitle,
        ...line(margin, frame.title + 40, 20),
        text: subtitle,
      },
      ...months.map((text, row) => ({
        ...TYPE.month,
        ...line(margin, frame.grid + row * rowHeight, rowHeight),
        text,
      })),
      ...legend.labels,
      { ...TYPE.wordmark, ...line(mark.x + 20, mark.y, 16), text: 'Huefelt' },
    ],
  };
}
