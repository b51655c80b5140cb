import { useWindowDimensions } from 'react-native';
import { size, space } from '@/theme';
import { clamp } from '@/utils/grid/cellShapes';

/** At each side, outside the calendar's card and inside it. */
export interface CalendarGutters {
  margin: number;
  padding: number;
}

/** On a narrow screen the padding gives way, and then the margin, to keep each day a thumb wide. */
export function useCalendarGutters(): CalendarGutters {
  const spare = (useWindowDimensions().width - 7 * size.touch) / 2;
  const margin = clamp(spare, 0, space.lg);
  return { margin, padding: clamp(spare - margin, 0, space.sm) };
}
