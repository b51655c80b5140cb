import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Rise } from '@/components/Rise';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import type { ToastMessage } from '@/contexts/ToastContext';
import { radius, size, space } from '@/theme';

const GLANCE_MS = 3000;
const READ_AND_ACT_MS = 8000;

interface Props extends ToastMessage {
  id: number;
  onDone: (id: number) => void;
}

/** A passing message. Taps go through all of it but its action, and it waits while that has the focus. */
export function Toast({ id, text, failed, action, onDone }: Props): ReactNode {
  const { colors } = useTheme();
  const [hasFocus, setHasFocus] = useState(false);
  const duration = failed || action ? READ_AND_ACT_MS : GLANCE_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  useEffect(() => {
    const timer = hasFocus ? undefined : setTimeout(() => onDone(id), duration);
    return () => clearTimeout(timer);
  }, [duration, hasFocus, id, onDone]);

  return (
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
          aria-label={action.label}
          style={styles.action}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          onPress={() => {
            onDone(id);
            action.onPress();
          }}
        >
          <Text variant="title" tone="toastAction">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Rise>
  );
}

const styles = StyleSheet.create({
  toast: {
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
