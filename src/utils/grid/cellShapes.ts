import type { PrimaryId, Share } from '@/types/emotion';
import type { DayCell } from '@/types/journal';
import { slicePath, type RoundedBox } from './slicePath';

/** A day's rounded rectangle, in points. */
export interface CellBox extends RoundedBox {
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

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(value, most));
}

export function toPixel(points: number, pixelRatio: number): number {
  return Math.round(points * pixelRatio) / pixelRatio;
}

/** How far below the top a box is filled to, when this fraction of it is. */
function levelOf(box: CellBox, fraction: number): number {
  return toPixel(box.height * (1 - fraction), box.pixelRatio);
}

function band(ink: Ink, box: CellBox, top = 0, bottom = box.height): Patch {
  return { ink, path: slicePath(box, [0, box.width], [top, bottom]) };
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
    return { ink: primaryId, path: slicePath(box, [left, right], [0, bottom]) };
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
