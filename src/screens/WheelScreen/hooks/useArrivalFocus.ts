import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { moveFocus } from '../focus';

/** Each level replaces the control that had the focus, so one of the new ones takes it. */
export function useArrivalFocus(wanted: boolean): RefObject<View | null> {
  const control = useRef<View>(null);
  useEffect(() => {
    if (wanted && control.current) {
      moveFocus(control.current);
    }
  }, [wanted]);
  return control;
}
