import { memo, useEffect, type ReactNode } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { boxOf, dateAt, type GridLayout } from '@/utils/grid/yearGrid';
import { clearPointedDay, usePointedDay } from '../hooks/usePointedDay';
import { CellRing } from './CellRing';
import { GridSurface } from './GridSurface';
import type { GridPoint } from './GridSurface/types';

interface Props {
  year: number;
  layout: GridLayout;
}

/** Lies over the cells, rings the day that is pointed at, and opens the one that is chosen. */
export const PointerLayer = memo(({ year, layout }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const pointed = usePointedDay();

  // A keyboard can change the year or the screen under a resting mouse.
  useEffect(() => clearPointedDay, [year]);
  useEffect(
    () => navigation.addListener('blur', clearPointedDay),
    [navigation],
  );

  function pointAt(point: GridPoint): void {
    const { gridTop, byFinger } = point;
    const date = dateAt(point, year, layout);
    if (!date) {
      clearPointedDay();
    } else if (date !== usePointedDay.getState()?.date) {
      const top = gridTop + boxOf(date, layout).y;
      usePointedDay.setState({ date, top, byFinger }, true);
      if (byFinger) {
        haptics.selection();
      }
    }
  }

  function open(point: GridPoint): void {
    const date = dateAt(point, year, layout);
    if (date) {
      navigation.navigate('Day', { date });
    }
  }

  return (
    <>
      <GridSurface
        onPoint={pointAt}
        onLeave={clearPointedDay}
        onChoose={open}
      />
      {pointed && (
        <CellRing box={boxOf(pointed.date, layout)} thickness={2.5} />
      )}
    </>
  );
});
