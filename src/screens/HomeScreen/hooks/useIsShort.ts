import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from '@/theme';

// The header, the year's card, the start of the next card and the tab bar.
const FIXED_HEIGHT = 400;
const TEXT_HEIGHT = 300;

/** Whether what follows the year's card would start out of sight. */
export function useIsShort(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom;
  return room < FIXED_HEIGHT + TEXT_HEIGHT * useTextScale();
}
