import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Swells into place at each level, and takes taps from its first frame. */
export function Swell({
  level,
  style,
  ...rest
}: ViewProps & { level: number }): ReactNode {
  const scale = useSharedValue(1);
  const swelling = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(0.94);
    scale.set(withTiming(1, { duration: 140 }));
  }, [scale, level]);

  return <Animated.View {...rest} style={[style, swelling]} />;
}
