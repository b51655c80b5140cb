import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
};

export function screenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return children;
}

/** Android's back button leads from any tab to Home, and then out. */
export const tabBackBehavior = 'firstRoute';
