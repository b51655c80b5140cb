import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

/**
 * A browser stack takes a covered screen out of the layout, and its lists lose
 * their place. Under a "transparent" screen it stays, and `screenLayout` hides it.
 */
export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

/** The browser's back button retraces every step. */
export const tabBackBehavior = 'fullHistory';

function HiddenWhenCovered({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <View style={[styles.screen, !useIsFocused() && styles.hidden]}>
      {children}
    </View>
  );
}

/** Keeps a covered screen out of sight and out of the keyboard's reach. */
export function screenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <HiddenWhenCovered>{children}</HiddenWhenCovered>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { visibility: 'hidden' } as ViewStyle,
});
