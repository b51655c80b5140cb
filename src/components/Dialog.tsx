import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, size, space, useTextScale, type IconName } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { IconCircle } from './IconCircle';
import { Overlay } from './Overlay';
import { Rise } from './Rise';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

const MIN_BUTTON_WIDTH = 120;

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** For what cannot be taken back. */
  danger?: boolean;
  confirm?: ButtonProps;
  /** Null for a dialog that only shows progress. */
  cancelLabel?: string | null;
  /** Also called by back, Escape and a tap outside. */
  onCancel: () => void;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({
  icon,
  title,
  message,
  danger,
  confirm,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const button = [
    styles.button,
    { flexBasis: MIN_BUTTON_WIDTH * useTextScale() },
  ];
  return (
    <Overlay
      label={title}
      onDismiss={onCancel}
      style={[styles.place, { marginTop: top, marginBottom: bottom }]}
    >
      <Rise from={12} style={[styles.dialog, { backgroundColor: colors.card }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          <View style={styles.icon}>
            <IconCircle icon={icon} diameter={52} danger={danger} />
          </View>
          <SectionLabel variant="h4" tone="text" centered>
            {title}
          </SectionLabel>
          {message ? (
            <Text tone="textSecondary" centered>
              {message}
            </Text>
          ) : null}
          {children}
          <View style={styles.buttons}>
            {cancelLabel && (
              <Button
                kind="quiet"
                label={cancelLabel}
                onPress={onCancel}
                style={button}
              />
            )}
            {confirm && (
              <Button
                kind={danger ? 'danger' : 'primary'}
                {...confirm}
                style={button}
              />
            )}
          </View>
        </ScrollView>
      </Rise>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    flexShrink: 1,
    borderRadius: radius.dialog,
    overflow: 'hidden',
  },
  body: { gap: space.md, padding: 20 },
  icon: { alignItems: 'center' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.xs,
  },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
