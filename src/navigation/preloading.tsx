import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import {
  useCallback,
  useDeferredValue,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useJournal } from '@/hooks/useJournal';
import { useWhenIdle } from '@/hooks/useWhenIdle';
import { laterScreens } from './later';

// A screen's first mount takes longer than a tap should, so the screens that are
// one tap from Home are mounted ahead, out of sight.

/** Preloads whenever the tabs are in front and idle. True once it is the other tabs' turn. */
export function usePreloading(): boolean {
  const navigation = useAppNavigation();
  const client = useQueryClient();
  const whenIdle = useWhenIdle();
  const [areTabsDue, setTabsDue] = useState(false);

  // With the tags kept fresh, a new entry's form opens without waiting for a read.
  useJournal('tags', [], { enabled: areTabsDue, notifyOnChangeProps: [] });

  useFocusEffect(
    useCallback(
      () =>
        whenIdle(
          () => client.prefetchQuery(laterScreens),
          () => navigation.preload('Wheel'),
          () => setTabsDue(true),
        ),
      [client, navigation, whenIdle],
    ),
  );
  return areTabsDue;
}

/** Renders a screen that is not in front in the background, where a tap can interrupt it. */
export function Preloadable({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (useDeferredValue(true, isFocused) || isFocused) && children;
}
