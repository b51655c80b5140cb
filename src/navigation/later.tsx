import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ComponentType } from 'react';
import { useJournal } from '@/hooks/useJournal';
import type * as screens from './laterScreens';

/** Once Home is drawn, and before anyone has had time to tap. */
const LOAD_AFTER_MS = 300;

const laterScreens = queryOptions({
  queryKey: ['screens'],
  queryFn: () => import('./laterScreens'),
  structuralSharing: false,
  gcTime: Infinity,
  throwOnError: true,
});

/** A screen that loads after launch. Under `Suspense`, its first showing would be held back 300 ms. */
export function later(name: keyof typeof screens): ComponentType {
  return function Later(props) {
    const Screen = useQuery(laterScreens).data?.[name] as
      ComponentType | undefined;
    return Screen && <Screen {...props} />;
  };
}

export function useLoadLaterScreens(): void {
  // With the tags kept fresh, a new entry's form opens without waiting for a read.
  useJournal('tags', [], { notifyOnChangeProps: [] });
  const client = useQueryClient();
  useEffect(() => {
    const load = (): Promise<void> => client.prefetchQuery(laterScreens);
    const timer = setTimeout(load, LOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [client]);
}
