import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Draws over dialogs and sheets too. Android has no such layer, so there the
 * activity itself keeps its windows out of the app switcher.
 */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    children
  );
}
