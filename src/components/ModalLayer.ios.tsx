import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * On iOS a `Modal` is a view controller. One that comes or goes while another
 * is moving, as in a swipe back, can stay on unseen and take every touch. A
 * plain view over the window has no such moment.
 */
export function ModalLayer({ children }: PropsWithChildren): ReactNode {
  // A field underneath would keep the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
