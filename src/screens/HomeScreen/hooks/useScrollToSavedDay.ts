import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';
import { size, space } from '@/theme';
import { monthIndexOf } from '@/utils/time/calendar';
import { ROWS } from '@/utils/grid/yearGrid';
import type { SavedEntry } from './useYearView';

/** What a toast covers of the bottom of the screen. */
const COVERED = size.button + space.xxl;

interface SavedDayScroll {
  body: RefObject<ScrollView | null>;
  content: RefObject<View>;
  grid: RefObject<View | null>;
  onBodyLayout(event: LayoutChangeEvent): void;
}

/** After a save, scrolls as near to the top as leaves the entry's cell in view. */
export function useScrollToSavedDay(saved: SavedEntry): SavedDayScroll {
  const body = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const grid = useRef<View>(null);
  const bodyHeight = useRef(Infinity);
  useScrollToTop(body);

  useEffect(() => {
    if (saved && content.current) {
      grid.current?.measureLayout(
        content.current,
        (_x, top, _width, height) => {
          const rowEnd = top + (height * (monthIndexOf(saved.date) + 1)) / ROWS;
          const y = Math.max(0, rowEnd + COVERED - bodyHeight.current);
          body.current?.scrollTo({ y, animated: false });
        },
      );
    }
  }, [saved]);

  return {
    body,
    content: content as RefObject<View>,
    grid,
    onBodyLayout({ nativeEvent }) {
      bodyHeight.current = nativeEvent.layout.height || bodyHeight.current;
    },
  };
}
