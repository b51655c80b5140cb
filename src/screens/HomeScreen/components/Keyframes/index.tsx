import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';
import type { KeyframesProps } from './types';

/** The screen that was on top takes this long to slide away. */
const DELAY_MS = 250;

/** A view that plays its frames once, when it appears. */
export function Keyframes({
  property,
  frames,
  duration,
  onEnd,
  style,
  ...rest
}: KeyframesProps): ReactNode {
  const progress = useAnimatedValue(0);
  const end = useEffectEvent(() => onEnd?.());

  useEffect(() => {
    const playing = Animated.timing(progress, {
      toValue: 1,
      duration,
      delay: DELAY_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    playing.start(({ finished }) => finished && end());
    return playing.stop;
  }, [duration, progress]);

  const value = progress.interpolate({
    inputRange: frames.map(([offset]) => offset),
    outputRange: frames.map(([, then]) => then),
  });
  const move = property === 'scale' ? { scale: value } : { translateY: value };
  return <Animated.View {...rest} style={[style, { transform: [move] }]} />;
}
