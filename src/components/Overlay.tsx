import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { KeyboardAvoidingView } from './keyboard';
import { ModalLayer } from './ModalLayer';

interface Props {
  label: string;
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed layer under a dialog or a sheet. */
export function Overlay({
  label,
  onDismiss,
  style,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ModalLayer label={label} onDismiss={onDismiss}>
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
          // A view that draws nothing is otherwise left out, and its gesture with it.
          collapsable={false}
          onAccessibilityEscape={onDismiss}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  centered: { alignItems: 'center' },
});
