import type { PrimaryId, Share } from '@/types/emotion';
import { emotionOf, PRIMARIES } from '@/utils/emotions/catalogue';
import { paintSolid, type CellBox } from '@/utils/grid/cellShapes';
import type { Drawing, DrawingLabel } from './types';

// Each patch of colour carries its family's initial, so that a summary reads in
// black and white. No two families share one.

/** The size of a drawing's text. */
export const LABEL_SIZE = 8;

/** The width of a drawing that takes half the page. */
export const HALF_WIDTH = 245;

/** A printer's dots to the point, to which the edges inside a cell are rounded. */
export const PRINT_PIXEL_RATIO = 4;

const NARROWEST_WITH_INITIAL = 7;
const BAR_HEIGHT = 10;
const BAR_GAP = 1;
const BADGE_SIDE = 11;

/** Where each share lies across a box. */
function spansOf(
  shares: Share[],
  box: Pick<CellBox, 'x' | 'width'>,
): { primaryId: PrimaryId; x: number; width: number }[] {
  const total = shares.reduce((sum, { count }) => sum + count, 0);
  let right = box.x;
  return shares.map(({ primaryId, count }) => {
    const width = (box.width * count) / total;
    right += width;
    return { primaryId, x: right - width, width };
  });
}

/** The initial of each stripe of a box that is wide enough for one. */
export function initialsOn(
  shares: Share[],
  box: Pick<CellBox, 'x' | 'y' | 'width' | 'height'>,
): DrawingLabel[] {
  return spansOf(shares, box)
    .filter(({ width }) => width >= NARROWEST_WITH_INITIAL)
    .map(({ primaryId, x, width }) => ({
      text: emotionOf(primaryId).name.charAt(0),
      x: x + width / 2,
      y: box.y + box.height / 2 + 0.36 * LABEL_SIZE,
      anchor: 'middle',
      on: primaryId,
    }));
}

function drawShares(shares: Share[], width: number, height: number): Drawing {
  const box = { x: 0, y: 0, width, height, pixelRatio: PRINT_PIXEL_RATIO };
  return {
    width,
    height,
    labels: initialsOn(shares, box),
    patches: spansOf(shares, box).map(span => {
      const gap = Math.min(BAR_GAP, span.width / 2);
      return paintSolid(span.primaryId, {
        ...box,
        x: span.x + gap / 2,
        width: span.width - gap,
        radius: Math.min(height / 5, span.width / 4),
      });
    }),
  };
}

/** A bar of families, each as wide as its share. */
export function drawMix(mix: Share[]): Drawing {
  return drawShares(mix, HALF_WIDTH, BAR_HEIGHT);
}

/** Each family's initial on its colour. */
export const BADGES = Object.fromEntries(
  PRIMARIES.map(({ id }) => [
    id,
    drawShares([{ primaryId: id, count: 1 }], BADGE_SIDE + BAR_GAP, BADGE_SIDE),
  ]),
) as Record<PrimaryId, Drawing>;
