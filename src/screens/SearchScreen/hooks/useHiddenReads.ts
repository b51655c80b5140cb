import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWhenIdle } from '@/hooks/useWhenIdle';
import { SEARCH_KEY } from './useResults';

/**
 * Makes up for the reads that the screen leaves out while it is hidden, on its
 * return. `isCheap` reads are made sooner, in an idle moment, so that it is ready.
 */
export function useHiddenReads(isCheap: boolean): void {
  const { journal } = useServices();
  const navigation = useAppNavigation();
  const client = useQueryClient();
  const whenIdle = useWhenIdle();

  useEffect(() => {
    function catchUp(): void {
      const behind = client.getQueryCache().findAll({
        queryKey: SEARCH_KEY,
        predicate: ({ state }) => state.isInvalidated || !state.data,
      });
      // Each query tells the screen of its own failure.
      void Promise.allSettled(behind.map(query => query.fetch()));
    }

    let cancel: (() => void) | undefined;
    function catchUpWhenIdle(): void {
      cancel?.();
      cancel = isCheap ? whenIdle(catchUp) : undefined;
    }

    catchUpWhenIdle();
    const subscriptions = [
      navigation.addListener('focus', catchUp),
      journal.subscribe(catchUpWhenIdle),
    ];
    return () => [cancel, ...subscriptions].forEach(stop => stop?.());
  }, [client, isCheap, journal, navigation, whenIdle]);
}
