import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppWidth } from '@/hooks/useAppWidth';
import { space, useTextScale } from '@/theme';

/** At 100% text: the height of what else is on screen, and the diameters that the longest names need in the small type and the usual. */
const FULL = { around: 252, least: 304, roomy: 350 };

/** The same for the third level's picture, which gives way to the cards. */
const SMALL = { around: 350, least: 120, roomy: 260, most: 290 };

export interface RingFit {
  diameter: number;
  /** Whether the names need the smaller type. A tight picture has none. */
  tight: boolean;
}

/** The ring that suits the window, or null if names at the user's text size would not fit in one. */
export function useRingFit(level: number): RingFit | null {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scale = Math.max(1, useTextScale());
  const column = useAppWidth();
  const { around, roomy } = level === 3 ? SMALL : FULL;
  const room = Math.min(
    column - 2 * space.lg,
    height - top - bottom - around * scale,
  );
  // A full ring takes from the margins, or scrolls, before it gets too small for its names.
  const diameter =
    level === 3
      ? Math.max(SMALL.least, Math.min(SMALL.most, room))
      : Math.max(FULL.least * scale, room);
  return diameter > column - space.sm
    ? null
    : { diameter, tight: diameter < roomy * scale };
}
