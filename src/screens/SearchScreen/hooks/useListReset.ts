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
  const [shown, setShown] = useState({ listKey, key: 0, isJump: !!newer });
  const [isScrolled, setScrolled] = useState(false);
  if (listKey !== shown.listKey) {
    // After a jump, newer rows move the list down before any scroll is reported.
    const staysAtTop = !isScrolled && !shown.isJump && !newer;
    setShown({
      listKey,
      key: shown.key + (staysAtTop ? 0 : 1),
      isJump: !!newer,
    });
    setScrolled(false);
  }
  return {
    key: shown.key,
    onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0),
  };
}
