import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { ResultPage } from './useResults';

interface ListReset extends Pick<ScrollViewProps, 'onScroll'> {
  key: number;
}

/**
 * A new search shows from its first entry. A list at its top just takes the new
 * rows. Any other is mounted afresh, as scrolling it back would show a blank frame.
 */
export function useListReset({ listKey, newer }: ResultPage): ListReset {
  const [shown, setShown] = useState({ listKey, key: 0 });
  const [isScrolled, setScrolled] = useState(false);
  if (listKey !== shown.listKey) {
    setShown({ listKey, key: isScrolled || newer ? shown.key + 1 : shown.key });
    setScrolled(false);
  }
  return {
    key: shown.key,
    onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0),
  };
}
