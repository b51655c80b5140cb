import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppWidth } from '@/hooks/useAppWidth';
import { space, useTextScale } from '@/theme';

/** The header, the finder and the line under the ring. */
const AROUND_RING = 232;

/** The diameters that the longest names need at 100% text, in the usual type and in the small. */
const ROOMY = 350;
const LEAST = 304;

/** The header and two cards. */
const AROUND_SMALL_WHEEL = 350;

/** The small wheel's diameters: at least, to hold names at 100% text, and at most. */
const SMALL = { least: 120, named: 260, most: 290 };

export interface RingFit {
  diameter: number;
  /** Whether the names need the smaller type. */
  tight: boolean;
}

/** The height that is left for a wheel, once so much at 100% text is taken. */
function useHeightLeft(taken: number): { left: number; scale: number } {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scale = Math.max(1, useTextScale());
  return { left: height - top - bottom - taken * scale, scale };
}

/** The ring that suits the window, or null if names at the user's text size would not fit in one. */
export function useRingFit(): RingFit | null {
  const { left, scale } = useHeightLeft(AROUND_RING);
  const column = useAppWidth();
  // A ring takes from the margins, or scrolls, before it gets too small for its names.
  const diameter = Math.max(
    LEAST * scale,
    Math.min(column - 2 * space.lg, left),
  );
  return diameter > column - space.sm
    ? null
    : { diameter, tight: diameter < ROOMY * scale };
}

/** The small wheel gives way to the cards, and drops its names before they get too small to read. */
export function useSmallWheelFit(): { diameter: number; hasNames: boolean } {
  const { left, scale } = useHeightLeft(AROUND_SMALL_WHEEL);
  const across = useAppWidth() - 2 * space.lg;
  const diameter = Math.max(SMALL.least, Math.min(left, across, SMALL.most));
  return { diameter, hasNames: diameter >= SMALL.named * scale };
}
