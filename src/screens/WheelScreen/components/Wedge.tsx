import type { ReactNode } from 'react';
import Animated, {
  interpolate,
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';
import { wedgePath, type Arc, type Ring } from '@/utils/wheel/ring';
import { FOCUS_WIDTH } from '../ringLayout';

const GAP = 5;
const CORNER = 12;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  ring: Ring;
  /** It moves between the two as the ring opens. */
  from: Arc;
  to: Arc;
  opening: SharedValue<number>;
  color: string;
  pressed: boolean;
  focused: boolean;
}

export function Wedge({
  ring,
  from,
  to,
  opening,
  color,
  pressed,
  focused,
}: Props): ReactNode {
  const { colors } = useTheme();
  const shape = useAnimatedProps(() => {
    const arc = {
      middle: interpolate(opening.get(), [0, 1], [from.middle, to.middle]),
      span: interpolate(opening.get(), [0, 1], [from.span, to.span]),
    };
    return { d: wedgePath(ring, arc, GAP, CORNER) };
  });
  return (
    <AnimatedPath
      animatedProps={shape}
      fill={color}
      stroke={focused ? colors.text : 'none'}
      strokeWidth={FOCUS_WIDTH}
      opacity={pressed ? 0.65 : 1}
    />
  );
}
