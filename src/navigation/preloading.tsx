import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import {
  Activity,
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

/** Renders a tab that is not in front in the background, where a tap can interrupt it. */
export function PreloadedTab({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, useAppNavigation().isFocused()) && children;
}

/** Renders a stacked screen in the background, and runs none of its effects until it is opened. */
export function PreloadedScreen({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const [wasOpened, setOpened] = useState(isFocused);
  if (isFocused && !wasOpened) {
    setOpened(true);
  }
  return (
    <Activity mode={wasOpened ? 'visible' : 'hidden'}>{children}</Activity>
  );
}
