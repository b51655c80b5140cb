import { useEffect, useState, type Ref } from 'react';
import type { View } from 'react-native';
import {
  PointerType,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LocalDate } from '@/types/time';
import { dateAt, type GridLayout } from '@/utils/grid/yearGrid';
import { useGridGesture } from './useGridGesture';
import { useScrollGuard } from './useScrollGuard';

export interface PointedDay {
  date: LocalDate;
  /** From the top of the window. */
  gridTop: number;
  byFinger: boolean;
}

interface Pointing {
  pointed: PointedDay | null;
  gesture: ComposedGesture;
  /** For the view that has the gesture. */
  surface: Ref<View>;
}

/** The day under a finger or a mouse, and the gesture that follows it and opens it. */
export function usePointedDay(year: number, layout: GridLayout): Pointing {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const [pointed, setPointed] = useState<PointedDay | null>(null);
  const surface = useScrollGuard(pointed !== null, () => setPointed(null));

  useEffect(() => {
    if (pointed?.byFinger) {
      haptics.selection();
    }
  }, [haptics, pointed]);

  // A keyboard can change the year or the screen under a resting mouse.
  useEffect(() => {
    setPointed(null);
    return navigation.addListener('blur', () => setPointed(null));
  }, [navigation, year]);

  const gesture = useGridGesture({
    onPoint(touch) {
      const date = dateAt(touch, year, layout);
      const gridTop = touch.absoluteY - touch.y;
      const byFinger = touch.pointerType === PointerType.TOUCH;
      const next = date === null ? null : { date, gridTop, byFinger };
      setPointed(last => (last?.date === date ? last : next));
    },
    onLeave: () => setPointed(null),
    onChoose(touch) {
      const date = dateAt(touch, year, layout);
      if (date) {
        navigation.navigate('Day', { date });
      }
    },
  });

  return { pointed, gesture, surface };
}
