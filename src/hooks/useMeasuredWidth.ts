import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { size } from '@/theme';

/**
 * A view's width, and the `onLayout` that measures it. So that the first frame
 * is not blank, it starts as the app's own width less `margins`.
 */
export function useMeasuredWidth(
  margins: number,
): [number, (event: LayoutChangeEvent) => void] {
  const guess = Math.min(useWindowDimensions().width, size.column) - margins;
  const [measured, setMeasured] = useState(0);
  return [
    measured || guess,
    ({ nativeEvent }) => setMeasured(nativeEvent.layout.width),
  ];
}
