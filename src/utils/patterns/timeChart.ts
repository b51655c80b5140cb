import type { TimeColumn } from '@/types/patterns';
import { isPleasant } from '@/utils/emotions/sides';
import { paintSolid, type Patch } from '@/utils/grid/cellShapes';
import { countOn } from './breakdown';

/** The chart always has room for this many entries on each side, so that one or two stay small. */
const LEAST_REACH = 3;

/** How much of its column's width a bar fills, and its most in points. */
const BAR_SHARE = 0.76;
const WIDEST_BAR = 40;

/** Between the line and the bars, and between one family and the next. */
const LINE_GAP = 2;
const FAMILY_GAP = 1;
const CORNER = 3;

export interface ChartSize {
  width: number;
  height: number;
  pixelRatio: number;
}

export interface TimeChart {
  patches: Patch[];
  /** How far the line is from the top. */
  lineY: number;
}

/** Stacks each column's pleasant entries above a line and its hard ones below, all to one scale. */
export function paintTimeChart(
  columns: TimeColumn[],
  size: ChartSize,
): TimeChart {
  const reach = (side: 'pleasant' | 'hard'): number =>
    Math.max(LEAST_REACH, ...columns.map(column => countOn(side, column)));
  const perEntry =
    (size.height - 2 * LINE_GAP) / (reach('pleasant') + reach('hard'));
  const lineY = reach('pleasant') * perEntry + LINE_GAP;
  const slot = size.width / columns.length;
  const width = Math.min(slot * BAR_SHARE, WIDEST_BAR);

  const patches = columns.flatMap(({ mix, pleasant }, index) => {
    let counted = 0;
    return mix.map(({ primaryId, count }) => {
      const top = lineY + (counted - pleasant) * perEntry;
      counted += count;
      const gap = Math.min(FAMILY_GAP, (count * perEntry) / 4);
      const height = count * perEntry - gap;
      const box = {
        x: (index + 0.5) * slot - width / 2,
        y: top + gap / 2 + (isPleasant(primaryId) ? -LINE_GAP : LINE_GAP),
        width,
        height,
        radius: Math.min(CORNER, height / 5, width / 4),
        pixelRatio: size.pixelRatio,
      };
      return paintSolid(primaryId, box);
    });
  });
  return { patches, lineY };
}
