import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, size, space } from '@/theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Rise } from './Rise';
import { SectionLabel } from './SectionLabel';

const CLOSING_DRAG = 80;

interface Props {
  title: string;
  /** Called by Done, back, Escape, a tap outside and a drag down. */
  onClose: () => void;
  /** Takes most of the screen whatever it holds, so that a list can fill it. */
  tall?: boolean;
  /** Brings its own padding, and its own scroll view or list. */
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, tall, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const drag = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({
    transform: [{ translateY: drag.get() }],
  }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => drag.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > CLOSING_DRAG ? onClose() : drag.set(withTiming(0)),
    );
  const extent = [styles.extent, tall && styles.tall];

  return (
    <Overlay
      label={title}
      onDismiss={onClose}
      style={[styles.place, { marginTop: top + size.button }]}
    >
      <Rise from={48} style={extent}>
        <Animated.View
          style={[
            extent,
            styles.sheet,
            { paddingBottom: bottom, backgroundColor: colors.card },
            dragged,
          ]}
        >
          {/* A modal is outside the app's own gesture root on Android. */}
          <GestureHandlerRootView style={styles.head}>
            <View
              style={[styles.handle, { backgroundColor: colors.outline }]}
            />
            <GestureDetector gesture={pan}>
              <View collapsable={false} style={styles.grip}>
                <SectionLabel variant="h4" tone="text">
                  {title}
                </SectionLabel>
              </View>
            </GestureDetector>
            <Button kind="text" label="Done" onPress={onClose} />
          </GestureHandlerRootView>
          {children}
        </Animated.View>
      </Rise>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: 'flex-end' },
  extent: { width: '100%', maxWidth: size.column, flexShrink: 1 },
  tall: { flexGrow: 1 },
  sheet: {
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    overflow: 'hidden',
  },
  head: { flexDirection: 'row', alignItems: 'flex-end', paddingEnd: space.xs },
  grip: {
    flex: 1,
    paddingTop: space.xl,
    paddingBottom: space.md,
    paddingStart: space.lg,
  },
  handle: {
    position: 'absolute',
    top: space.sm,
    left: '50%',
    width: 40,
    height: 4,
    marginLeft: -20,
    borderRadius: radius.pill,
    opacity: 0.5,
    pointerEvents: 'none',
  },
});
