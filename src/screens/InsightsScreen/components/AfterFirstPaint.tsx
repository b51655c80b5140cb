import {
  useDeferredValue,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

/** Mounts its children a moment late, so that what is below the screen does not delay what is on it. */
export function AfterFirstPaint({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
