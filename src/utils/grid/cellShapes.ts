import type { PrimaryId, Share } from '@/types/emotion';
import type { DayCell } from '@/types/journal';

/** A day's rounded rectangle, in points. */
export interface CellBox {
  x: number;
  y: number;
  width: number;
  height: number;
  /** No more than a fifth of the height, or half the width. */
  radius: number;
  /** Pixels to a point. Edges inside the cell fall on whole pixels, to keep colours pure. */
  pixelRatio: number;
  /** The gap between neighbouring stripes of one colour, in a cell with room for it. */
  seam?: number;
}

/** `empty` is a day without entries, and `ahead` one that has yet to come. */
export type Ink = PrimaryId | 'empty' | 'ahead';

export interface Patch {
  ink: Ink;
  /** SVG path data. */
  path: string;
}

export interface CellView {
  /** Off, a day counts as its dominant primary alone. */
  isSplit: boolean;
  /** The only primary to draw. */
  isolated: PrimaryId | null;
}

export const FULL_VIEW: CellView = { isSplit: true, isolated: null };

/** A split cell's foot, and the hairline above it, as fractions of the cell's height. */
const FOOT = 1 / 5;
const FOOT_GAP = 1 / 24;

type Span = [from: number, to: number];

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(value, most));
}

export function toPixel(points: number, pixelRatio: number): number {
  return Math.round(points * pixelRatio) / pixelRatio;
}

const brief = (value: number): number => Math.round(value * 1000) / 1000;

/** The part of a box between two distances from its left, and two from its top. */
function slice(box: CellBox, [left, right]: Span, [top, bottom]: Span): string {
  const { width, height, radius } = box;
  const arc = `A${brief(radius)} ${brief(radius)} 0 0 1 `;
  const intoCorner = (x: number): number =>
    Math.max(0, radius - x, x - (width - radius));

  /** Clockwise along a level edge, which the corners pull `inwards` (down is 1). */
  const edge = (stops: number[], y: number, inwards: number): string[] =>
    stops.map((x, index) => {
      const dip =
        radius - Math.sqrt(Math.abs(radius ** 2 - intoCorner(x) ** 2));
      const last = stops[index - 1];
      const isCurved =
        inwards !== 0 && last !== undefined && intoCorner((last + x) / 2) > 0;
      return `${isCurved ? arc : 'L'}${brief(box.x + x)} ${brief(box.y + y + inwards * dip)}`;
    });

  const bends = [radius, width - radius].filter(x => left < x && x < right);
  const outline = [
    ...(top === 0
      ? edge([left, ...bends, right], top, 1)
      : edge([left, right], top, 0)),
    ...(bottom === height
      ? edge([left, ...bends, right].reverse(), bottom, -1)
      : edge([right, left], bottom, 0)),
  ];
  return `M${outline.join('').slice(1)}Z`;
}

/** How far below the top a box is filled to, when this fraction of it is. */
function levelOf(box: CellBox, fraction: number): number {
  return toPixel(box.height * (1 - fraction), box.pixelRatio);
}

function band(ink: Ink, box: CellBox, top = 0, bottom = box.height): Patch {
  return { ink, path: slice(box, [0, box.width], [top, bottom]) };
}

/** Each is as wide as its share, but none is lost for being under a pixel. */
function stripes(segments: Share[], box: CellBox, bottom: number): Patch[] {
  const { width, pixelRatio, seam = 0 } = box;
  const total = segments.reduce((sum, { count }) => sum + count, 0);
  const least = Math.min(1 / pixelRatio, width / segments.length);
  let counted = 0;
  let right = 0;
  return segments.map(({ primaryId, count }, index) => {
    const isRepeat = segments[index - 1]?.primaryId === primaryId;
    const left = isRepeat ? right + seam : right;
    counted += count;
    right = clamp(
      counted < total ? toPixel((width * counted) / total, pixelRatio) : width,
      left + least,
      width - least * (segments.length - 1 - index),
    );
    return { ink: primaryId, path: slice(box, [left, right], [0, bottom]) };
  });
}

/** How much of a day a primary holds, from 0 to 1. */
export function shareOf(
  cell: DayCell,
  primaryId: PrimaryId,
  isSplit: boolean,
): number {
  if (!isSplit) {
    return cell.dominantPrimaryId === primaryId ? 1 : 0;
  }
  const own = cell.segments
    .filter(segment => segment.primaryId === primaryId)
    .reduce((sum, { count }) => sum + count, 0);
  return own / cell.emotionIds.length;
}

/** A whole box in one ink. */
export function paintSolid(ink: Ink, box: CellBox): Patch {
  return band(ink, box);
}

export function paintBlank(box: CellBox, isAhead: boolean): Patch[] {
  return [band(isAhead ? 'ahead' : 'empty', box)];
}

/** Patches that cover the box, but for the gap above a foot. None overlap. */
export function paintCell(
  cell: DayCell,
  box: CellBox,
  { isSplit, isolated }: CellView = FULL_VIEW,
): Patch[] {
  if (isolated) {
    const share = shareOf(cell, isolated, isSplit);
    const level = levelOf(box, clamp(share, FOOT, 1 - FOOT));
    return share === 0 || share === 1
      ? [band(share ? isolated : 'empty', box)]
      : [band('empty', box, 0, level), band(isolated, box, level)];
  }
  if (shareOf(cell, cell.dominantPrimaryId, isSplit) === 1) {
    return [band(cell.dominantPrimaryId, box)];
  }
  const level = levelOf(box, FOOT);
  const gap = Math.max(
    1 / box.pixelRatio,
    toPixel(box.height * FOOT_GAP, box.pixelRatio),
  );
  return [
    ...stripes(cell.segments, box, level - gap),
    band(cell.dominantPrimaryId, box, level),
  ];
}

/** Joins patches into one for each ink. */
export function joinPatches(patches: Patch[]): Patch[] {
  const paths = new Map<Ink, string>();
  for (const { ink, path } of patches) {
    paths.set(ink, (paths.get(ink) ?? '') + path);
  }
  return Array.from(paths, ([ink, path]) => ({ ink, path }));
}
