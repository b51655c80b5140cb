import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DayTile } from '@/components/DayTile';
import { useTheme } from '@/contexts/ThemeContext';
import type { DayCell } from '@/types/journal';
import type { CellBox } from '@/utils/grid/cellShapes';

const ZOOM = 3;
const DURATION_MS = 700;

/** On a phone the form takes this long to slide away. */
const WAIT_MS = Platform.OS === 'web' ? 0 : 250;

interface Props {
  box: CellBox;
  cell: DayCell | undefined;
}

/** Plays once: the cell swells, fills from its foot and settles back into the grid. */
export function FillingCell({ box, cell }: Props): ReactNode {
  const { colors, shadows } = useTheme();
  const [isOver, setOver] = useState(useReducedMotion());
  const progress = useSharedValue(0);
  const width = box.width * ZOOM;
  const height = box.height * ZOOM;
  const radius = box.radius * ZOOM;

  useEffect(() => {
    const timing = { duration: DURATION_MS, easing: Easing.linear };
    progress.set(
      withDelay(
        WAIT_MS,
        withTiming(1, timing, () => scheduleOnRN(setOver, true)),
      ),
    );
  }, [progress]);

  const swelling = useAnimatedStyle(() => {
    const swell = interpolate(progress.get(), [0, 0.2, 0.75, 1], [0, 1, 1, 0]);
    const eased = swell * (2 - swell);
    return { transform: [{ scale: (1 + eased * (ZOOM - 1)) / ZOOM }] };
  });
  const lifting = useAnimatedStyle(() => {
    const lift = interpolate(progress.get(), [0.1, 0.55], [0, height], 'clamp');
    return { transform: [{ translateY: -lift }] };
  });

  const place = {
    left: box.x + (box.width - width) / 2,
    top: box.y + (box.height - height) / 2,
    borderRadius: radius,
    boxShadow: `0 0 0 3px ${colors.card}, ${shadows.raised}`,
  };
  const cover = { backgroundColor: colors.emptyDay };
  return isOver ? null : (
    <Animated.View testID="filling-cell" style={[styles.cell, place, swelling]}>
      <DayTile cell={cell} width={width} height={height} radius={radius} />
      <Animated.View style={[StyleSheet.absoluteFill, cover, lifting]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
