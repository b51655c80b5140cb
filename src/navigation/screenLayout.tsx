import type { PropsWithChildren, ReactElement } from 'react';
import { Coverable } from '@/shell/Coverable';
import { CrashSource } from '@/shell/CrashBoundary';

/** What every navigator puts around each of its screens. */
export function screenLayout({
  route,
  children,
}: PropsWithChildren<{ route: { name: string } }>): ReactElement {
  return (
    <CrashSource route={route.name}>
      <Coverable>{children}</Coverable>
    </CrashSource>
  );
}
