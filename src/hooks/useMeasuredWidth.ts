import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useAppWidth } from './useAppWidth';

/**
 * A view's width, and the `onLayout` that measures it. So that the first frame
 * is not blank, it starts as the app's own width less `margins`.
 */
export function useMeasuredWidth(
  margins: number,
): [number, (event: LayoutChangeEvent) => void] {
  const guess = useAppWidth() - margins;
  const [measured, setMeasured] = useState(0);
  return [
    measured || guess,
    // A right guess needs no second drawing.
    ({ nativeEvent: { layout } }) =>
      setMeasured(layout.width === guess ? 0 : layout.width),
  ];
}
