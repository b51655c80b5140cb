import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSecondTapGuard } from '@/hooks/useSecondTapGuard';

/** Keeps a covered screen out of sight and out of the tab order, and hands the focus back to it afterwards. */
export function Coverable({ children }: PropsWithChildren): ReactNode {
  const isShown = useIsFocused();
  const lastFocused = useRef<HTMLElement>(null);
  useSecondTapGuard(isShown);

  useEffect(() => {
    if (isShown && document.activeElement === document.body) {
      lastFocused.current?.focus({ preventScroll: true });
    }
  }, [isShown]);

  return (
    <View
      style={[styles.screen, !isShown && styles.hidden]}
      onFocus={() =>
        (lastFocused.current = document.activeElement as HTMLElement)
      }
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { visibility: 'hidden' } as ViewStyle,
});
