import type { ViewStyle } from 'react-native';
import { space } from '@/theme';
import type { Emotion } from '@/types/emotion';
import { PRIMARIES } from '@/utils/emotions/catalogue';
import {
  arcOf,
  foldedArc,
  pointAt,
  type Arc,
  type Ring,
} from '@/utils/wheel/ring';

/** The line around the wedge that has the keyboard's focus. */
export const FOCUS_WIDTH = 3;

/**
 * As parts of the radius: the hole, how far out the buttons sit, and the side of
 * one that stays inside its wedge. Names of three lines drop, to clear the hole.
 */
const OF_SEVEN = { hole: 0.39, reach: 0.7, drop: 0, side: 0.38 };
const OF_THREE = { hole: 0.33, reach: 0.64, drop: 0.08, side: 0.42 };

export interface RingLayout {
  ring: Ring;
  viewBox: string;
  hub: ViewStyle;
  buttonOf(index: number): ViewStyle;
  /** Primaries swell into place. Secondaries fan out from their primary's wedge. */
  startOf(index: number): Arc;
}

function squareAt(x: number, y: number, side: number): ViewStyle {
  return { left: x - side / 2, top: y - side / 2, width: side, height: side };
}

export function layOutRing(
  diameter: number,
  count: number,
  branch: Emotion | null,
): RingLayout {
  const { hole, reach, drop, side } = branch ? OF_THREE : OF_SEVEN;
  const outer = diameter / 2;
  const ring = { outer, inner: outer * hole };
  const parent = PRIMARIES.findIndex(({ id }) => id === branch?.id);
  const [edge, across] = [-FOCUS_WIDTH / 2, diameter + FOCUS_WIDTH];
  return {
    ring,
    viewBox: `${edge} ${edge} ${across} ${across}`,
    hub: squareAt(outer, outer, 2 * ring.inner - space.md),
    buttonOf(index) {
      const { x, y } = pointAt(ring, index / count, outer * reach);
      return squareAt(x, y > outer ? y + outer * drop : y, outer * side);
    },
    startOf: index =>
      branch
        ? foldedArc(index, count, arcOf(parent, PRIMARIES.length))
        : { middle: (index - 0.3) / count, span: 0.6 / count },
  };
}
