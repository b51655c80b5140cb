import type { ReactNode } from 'react';
import {
  Modal,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { KeyboardAvoidingView } from './keyboard';

interface Props {
  label: string;
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The dimmed layer under a dialog or a sheet. Unlike Paper's portal, a `Modal`
 * holds the focus and closes on Escape as well as on the hardware back button.
 */
export function Overlay({
  label,
  onDismiss,
  style,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={event => {
          // A browser would otherwise go on to click whatever lay beneath.
          event.preventDefault();
          onDismiss();
        }}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View
          style={[styles.layer, styles.centered, style]}
          onAccessibilityEscape={onDismiss}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  centered: { alignItems: 'center' },
});
