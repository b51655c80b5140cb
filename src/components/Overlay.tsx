import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useSecondTapGuard } from '@/hooks/useSecondTapGuard';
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
  const screen = useContext(NavigationContext);
  useSecondTapGuard();

  // A browser's back button can change the screen under it.
  useEffect(() => screen?.addListener('blur', onDismiss), [onDismiss, screen]);

  // In a browser a touch is followed by a click, which must not land on what lies beneath.
  const dismissal =
    Platform.OS === 'web'
      ? { onClick: onDismiss }
      : {
          onStartShouldSetResponder: () => true,
          onResponderRelease: onDismiss,
        };

  return (
    <ModalLayer label={label} onDismiss={onDismiss}>
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        {...dismissal}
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
