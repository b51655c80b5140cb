import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/contexts/ThemeContext';
import type { ToastMessage } from '@/contexts/ToastContext';
import { radius, size, space } from '@/theme';
import { Icon } from '@/components/Icon';
import { Rise } from '@/components/Rise';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const GLANCE_MS = 3000;
const READ_AND_ACT_MS = 8000;

/** Sits above the tab bar and beside "+". Taps pass through all of it but its action. */
export function Toast({
  text,
  failed,
  action,
  onDone,
}: ToastMessage & { onDone: () => void }): ReactNode {
  const { colors } = useTheme();
  const bottom = useSafeAreaInsets().bottom + size.tabBar + 20;
  const duration = failed || action ? READ_AND_ACT_MS : GLANCE_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(onDone, duration);
    return () => clearTimeout(timer);
  }, [duration, onDone, text]);

  return (
    <View style={[styles.place, { bottom }]}>
      <Rise
        from={12}
        role="alert"
        aria-label={text}
        pointerEvents="box-none"
        style={[styles.toast, { backgroundColor: colors.toast }]}
      >
        <View style={styles.message}>
          <Icon
            name={failed ? 'alert-circle' : 'check-circle'}
            tone="toastAction"
          />
          <Text variant="label" tone="onToast" style={styles.text}>
            {text}
          </Text>
        </View>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onDone();
              action.onPress();
            }}
          >
            <Text variant="title" tone="toastAction">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Rise>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    start: space.lg,
    end: space.lg + size.fab + space.sm,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: radius.control,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
  action: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
});
