import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const OPENING = {
  animationName: { from: { transform: [{ scale: 0.94 }] } },
  animationDuration: 140,
  animationTimingFunction: 'ease-out',
} as const;

/** The square that holds a wheel. It swells into place, and is readable and takes taps from its first frame. */
export function Swell({
  diameter,
  children,
}: PropsWithChildren<{ diameter: number }>): ReactNode {
  const isStill = useReducedMotion();
  return (
    <Animated.View
      style={[
        styles.square,
        { width: diameter, height: diameter },
        !isStill && OPENING,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  square: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
