import { queryOptions, useQuery } from '@tanstack/react-query';
import { type ComponentType } from 'react';
import type * as screens from './laterScreens';

/** How a query holds a module of code. */
const AS_CODE = {
  structuralSharing: false,
  gcTime: Infinity,
  throwOnError: true,
};

export const laterScreens = queryOptions({
  queryKey: ['screens'],
  queryFn: () => import('./laterScreens'),
  ...AS_CODE,
});

/** A screen that loads after launch. Under `Suspense`, its first showing would be held back 300 ms. */
export function later(name: keyof typeof screens): ComponentType {
  return function Later(props) {
    const Screen = useQuery(laterScreens).data?.[name] as
      ComponentType | undefined;
    return Screen && <Screen {...props} />;
  };
}

/** A screen that few visits open, and that loads only then. */
export function whenOpened<Name extends string>(
  name: Name,
  load: () => Promise<Record<NoInfer<Name>, unknown>>,
): ComponentType {
  const query = { queryKey: ['screens', name], queryFn: load, ...AS_CODE };
  return function WhenOpened(props) {
    const Screen = useQuery(query).data?.[name] as ComponentType | undefined;
    return Screen && <Screen {...props} />;
  };
}
