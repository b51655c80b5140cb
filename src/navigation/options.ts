import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

const inBrowser = Platform.OS === 'web';

export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
  // A browser stack takes a covered screen out of the layout, and its lists lose
  // their place. Under a "transparent" screen it stays, and `screenLayout` hides it.
  presentation: inBrowser ? 'transparentModal' : 'card',
};

/** A browser's back button retraces every step. Android's leads to Home, and then out. */
export const tabBackBehavior = inBrowser ? 'fullHistory' : 'firstRoute';
