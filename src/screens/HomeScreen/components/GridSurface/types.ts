import type { Point } from '@/utils/grid/yearGrid';

/** How long a finger must rest before it slides over the days. */
export const HOLD_MS = 220;

/** How far it may drift, in points, and still be at rest. */
export const SLOP = 10;

/** A finger's or a mouse's place on the grid. */
export interface GridPoint extends Point {
  /** From the top of the window. */
  gridTop: number;
  byFinger: boolean;
}

/**
 * A finger slides over the days after a short hold, or at once if it sets off
 * sideways. One that sets off up or down is left to scroll the screen.
 */
export interface GridSurfaceProps {
  onPoint(point: GridPoint): void;
  onLeave(): void;
  /** A tap, a click, or the end of a slide. */
  onChoose(point: GridPoint): void;
}
