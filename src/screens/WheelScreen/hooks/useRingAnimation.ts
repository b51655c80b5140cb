import { useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Runs from 0 to 1 as a ring opens. With reduced motion it starts at 1. */
export function useRingAnimation(): SharedValue<number> {
  const opening = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    opening.set(
      withTiming(1, { duration: 260, easing: Easing.out(Easing.cubic) }),
    );
  }, [opening]);
  return opening;
}
