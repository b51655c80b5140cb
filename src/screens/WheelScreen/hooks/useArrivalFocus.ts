import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { moveFocus } from '../focus';

/** Each level replaces the control that had the focus, so one of the new ones takes it. */
export function useArrivalFocus(wanted: boolean): RefObject<View | null> {
  const control = useRef<View>(null);
  // This changes as a preloaded wheel opens.
  const screen = wanted ? use(NavigationContext) : undefined;
  useEffect(() => {
    if (screen?.isFocused() && control.current) {
      moveFocus(control.current);
    }
  }, [screen]);
  return control;
}
