import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { space } from '@/theme';
import {
  boxOf,
  type GridLayout,
  type YearPicture,
} from '@/utils/grid/yearGrid';
import { usePointedDay, type PointedDay } from '../hooks/usePointedDay';
import { Callout } from './Callout';
import { CellRing } from './CellRing';

interface Props extends Omit<YearPicture, 'view'> {
  layout: GridLayout;
}

/** Lies over the cells and holds all that a pointer changes, so that they are never redrawn. */
export function PointerLayer({ year, today, cells, layout }: Props): ReactNode {
  const { pointed, gesture, surface } = usePointedDay(year, layout);
  const { width, height } = layout;

  const highlight = ({ date, gridTop, byFinger }: PointedDay): ReactNode => {
    const box = boxOf(date, layout);
    return (
      <>
        <CellRing box={box} thickness={2.5} />
        <Callout
          date={date}
          cell={cells.get(date)}
          isAhead={date > today}
          bottom={gridTop + box.y - (byFinger ? space.xl : space.sm)}
        />
      </>
    );
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          ref={surface}
          collapsable={false}
          style={[styles.surface, { width, height }]}
        />
      </GestureDetector>
      {pointed && highlight(pointed)}
    </View>
  );
}

const styles = StyleSheet.create({ surface: { cursor: 'pointer' } });
