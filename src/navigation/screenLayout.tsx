import type { PropsWithChildren, ReactElement } from 'react';
import { Coverable } from '@/shell/Coverable';
import { CrashSource } from '@/shell/CrashBoundary';
import { PreloadedScreen, PreloadedTab } from './preloading';

type Props = PropsWithChildren<{ route: { name: string } }>;

/** What every navigator puts around each of its screens. */
export function screenLayout({ route, children }: Props): ReactElement {
  return (
    <CrashSource route={route.name}>
      <Coverable>{children}</Coverable>
    </CrashSource>
  );
}

export function tabLayout(props: Props): ReactElement {
  return <PreloadedTab>{screenLayout(props)}</PreloadedTab>;
}

export function preloadedLayout(props: Props): ReactElement {
  return <PreloadedScreen>{screenLayout(props)}</PreloadedScreen>;
}
