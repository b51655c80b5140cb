import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppWidth } from '@/hooks/useAppWidth';
import { space, useTextScale } from '@/theme';

/** The header, the finder and the line under the ring. */
const AROUND_RING = 232;

/** The diameters that the longest names need at 100% text, in the usual type and in the small. */
const ROOMY = 350;
const LEAST = 304;

export interface RingFit {
  diameter: number;
  /** Whether the names need the smaller type. */
  tight: boolean;
}

/** The ring that suits the window, or null if names at the user's text size would not fit in one. */
export function useRingFit(): RingFit | null {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scale = Math.max(1, useTextScale());
  const column = useAppWidth();
  const down = height - top - bottom - AROUND_RING * scale;
  // A ring takes from the margins, or scrolls, before it gets too small for its names.
  const diameter = Math.max(
    LEAST * scale,
    Math.min(column - 2 * space.lg, down),
  );
  return diameter > column - space.sm
    ? null
    : { diameter, tight: diameter < ROOMY * scale };
}
