import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const BATCH = 100;

/** How many screens before the end the next batch is added. */
const SCREENS_AHEAD = 3;

interface GrowingList<Item> {
  shown: Item[];
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** The start of a long list, which grows as its scroll view nears the end. */
export function useGrowingList<Item>(items: Item[]): GrowingList<Item> {
  const [length, setLength] = useState(BATCH);
  return {
    shown: items.slice(0, length),
    onScroll({ nativeEvent }) {
      const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
      const screensLeft =
        (contentSize.height - contentOffset.y) / layoutMeasurement.height;
      if (screensLeft < SCREENS_AHEAD && length < items.length) {
        setLength(length + BATCH);
      }
    },
  };
}
