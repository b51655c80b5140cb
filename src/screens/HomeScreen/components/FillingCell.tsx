import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DayTile } from '@/components/DayTile';
import { useTheme } from '@/contexts/ThemeContext';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { DayCell } from '@/types/journal';
import type { CellBox } from '@/utils/grid/cellShapes';
import { Keyframes } from './Keyframes';

const ZOOM = 3;
const DURATION_MS = 700;

interface Props {
  box: CellBox;
  cell: DayCell | undefined;
  isSplit: boolean;
}

/** Plays once: the cell swells, fills from its foot and settles back into the grid. */
export function FillingCell({ box, ...day }: Props): ReactNode {
  const { colors, shadows } = useTheme();
  const [isOver, setOver] = useState(useReducedMotion());
  const width = box.width * ZOOM;
  const height = box.height * ZOOM;
  const radius = box.radius * ZOOM;
  const place = {
    left: box.x + (box.width - width) / 2,
    top: box.y + (box.height - height) / 2,
    borderRadius: radius,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 3px ${colors.card}, ${shadows.raised}`,
  };

  return isOver ? null : (
    <Keyframes
      testID="filling-cell"
      property="scale"
      frames={[
        [0, 1 / ZOOM],
        [0.2, 1],
        [0.75, 1],
        [1, 1 / ZOOM],
      ]}
      duration={DURATION_MS}
      onEnd={() => setOver(true)}
      style={[styles.cell, place]}
    >
      <DayTile {...day} width={width} height={height} radius={radius} />
      <Keyframes
        property="translateY"
        frames={[
          [0, 0],
          [0.1, 0],
          [0.55, -height],
          [1, -height],
        ]}
        duration={DURATION_MS}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.emptyDay }]}
      />
    </Keyframes>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
