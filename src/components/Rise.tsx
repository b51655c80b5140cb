import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Slides up into place from `from` points below. It takes taps from the first frame. */
export function Rise({
  from,
  style,
  ...rest
}: ViewProps & { from: number }): ReactNode {
  const offset = useSharedValue(from);
  const moving = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    offset.set(
      withTiming(0, { duration: 160, easing: Easing.out(Easing.cubic) }),
    );
  }, [offset]);

  return <Animated.View {...rest} style={[style, moving]} />;
}
