import type { PropsWithChildren, ReactElement } from 'react';
import { Coverable } from '@/shell/Coverable';
import { CrashSource } from '@/shell/CrashBoundary';
import { Preloadable } from './preloading';

type Props = PropsWithChildren<{ route: { name: string } }>;

/** What every navigator puts around each of its screens. */
export function screenLayout({ route, children }: Props): ReactElement {
  return (
    <CrashSource route={route.name}>
      <Coverable>{children}</Coverable>
    </CrashSource>
  );
}

/** The same for a screen that may be mounted ahead. */
export function preloadableLayout(props: Props): ReactElement {
  return <Preloadable>{screenLayout(props)}</Preloadable>;
}
