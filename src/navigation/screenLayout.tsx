import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { CrashSource } from './CrashBoundary';

/** Keeps a covered screen out of sight and out of a browser's tab order. */
function HiddenWhenCovered({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={[styles.screen, !useIsFocused() && styles.hidden]}>
      {children}
    </View>
  );
}

/** What every navigator puts around each of its screens. */
export function screenLayout({
  route,
  children,
}: PropsWithChildren<{ route: { name: string } }>): ReactElement {
  return (
    <CrashSource route={route.name}>
      {Platform.OS === 'web' ? (
        <HiddenWhenCovered>{children}</HiddenWhenCovered>
      ) : (
        children
      )}
    </CrashSource>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { visibility: 'hidden' } as ViewStyle,
});
