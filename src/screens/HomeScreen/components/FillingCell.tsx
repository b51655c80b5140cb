import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';
import { DayTile } from '@/components/DayTile';
import { useTheme } from '@/contexts/ThemeContext';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { DayCell } from '@/types/journal';
import type { CellBox } from '@/utils/grid/cellShapes';

const ZOOM = 3;

const onPhone = Platform.OS !== 'web';

const TIMING: Animated.TimingAnimationConfig = {
  toValue: 1,
  duration: 700,
  easing: Easing.linear,
  // On a phone the form takes this long to slide away.
  delay: onPhone ? 250 : 0,
  useNativeDriver: onPhone,
};

interface Props {
  box: CellBox;
  cell: DayCell | undefined;
  isSplit: boolean;
}

/** Plays once: the cell swells, fills from its foot and settles back into the grid. */
export function FillingCell({ box, ...day }: Props): ReactNode {
  const { colors, shadows } = useTheme();
  const [isOver, setOver] = useState(useReducedMotion());
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isOver) {
      const filling = Animated.timing(progress, TIMING);
      filling.start(({ finished }) => setOver(finished));
      return filling.stop;
    }
  }, [isOver, progress]);

  if (isOver) {
    return null;
  }
  const width = box.width * ZOOM;
  const height = box.height * ZOOM;
  const radius = box.radius * ZOOM;
  const scale = progress.interpolate({
    inputRange: [0, 0.2, 0.75, 1],
    outputRange: [1 / ZOOM, 1, 1, 1 / ZOOM],
  });
  const translateY = progress.interpolate({
    inputRange: [0.1, 0.55],
    outputRange: [0, -height],
    extrapolate: 'clamp',
  });
  const swelling = {
    left: box.x + (box.width - width) / 2,
    top: box.y + (box.height - height) / 2,
    borderRadius: radius,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 3px ${colors.card}, ${shadows.raised}`,
    transform: [{ scale }],
  };
  const cover = {
    backgroundColor: colors.emptyDay,
    transform: [{ translateY }],
  };
  return (
    <Animated.View testID="filling-cell" style={[styles.cell, swelling]}>
      <DayTile {...day} width={width} height={height} radius={radius} />
      <Animated.View style={[StyleSheet.absoluteFill, cover]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
