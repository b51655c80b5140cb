import { useWindowDimensions } from 'react-native';
import { size } from '@/theme';

/** A phone's whole width, or that of the column in a wide window. */
export function useAppWidth(): number {
  return Math.min(useWindowDimensions().width, size.column);
}
