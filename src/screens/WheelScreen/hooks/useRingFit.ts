import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, useTextScale } from '@/theme';

/** The header, the finder and the line under the ring. */
const AROUND_RING = 232;

/** The diameters that the longest names need at 100% text, in the usual type and in the small. */
const ROOMY = 340;
const LEAST = 288;

export interface RingFit {
  diameter: number;
  /** Whether the names need the smaller type. */
  tight: boolean;
}

/** The ring that suits the window, or null if names at the user's text size would not fit in one. */
export function useRingFit(): RingFit | null {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scale = Math.max(1, useTextScale());
  const across = Math.min(width, size.column) - 2 * space.lg;
  const down = height - top - bottom - AROUND_RING * scale;
  const diameter = Math.max(LEAST * scale, Math.min(across, down));
  return diameter > across
    ? null
    : { diameter, tight: diameter < ROOMY * scale };
}
