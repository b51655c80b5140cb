import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
  type ViewProps,
} from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, size, space, typography, type IconName } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BoxProps extends ViewProps {
  focused?: boolean;
  invalid?: boolean;
}

/** The rounded box of any field. */
export function FieldBox({
  focused,
  invalid,
  style,
  ...rest
}: BoxProps): ReactNode {
  const { colors } = useTheme();
  const edge = focused ? colors.accent : colors.border;
  return (
    <View
      {...rest}
      style={[
        styles.box,
        {
          backgroundColor: colors.card,
          borderColor: invalid ? colors.error : edge,
        },
        style,
      ]}
    />
  );
}

/** What is wrong with a field, shown beside it and announced. */
export function FieldError({
  message,
}: {
  message?: string | null;
}): ReactNode {
  useAnnouncement(message ?? undefined);
  return message ? (
    <Text
      role="alert"
      aria-live="polite"
      variant="small"
      tone="error"
      style={styles.error}
    >
      {message}
    </Text>
  ) : null;
}

export interface FieldProps extends Omit<TextInputProps, 'defaultValue'> {
  label: string;
  /** Required: a phone puts an uncontrolled input's first text back whenever its style changes. */
  value: string;
  icon?: IconName;
  error?: string | null;
  /** A button inside the box, at its end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A one-line text field, with its error under it. */
export function Field({
  label,
  icon,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...rest
}: FieldProps): ReactNode {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <FieldBox
        focused={focused}
        invalid={!!error}
        style={!!trailing && styles.withButton}
      >
        {icon && <Icon name={icon} size={22} tone="textSecondary" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          // Keeps what is typed out of the browser's and the system's form history.
          autoComplete="off"
          placeholderTextColor={colors.textSecondary}
          {...rest}
          style={[styles.input, { color: colors.text }, style]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </FieldBox>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  withButton: { paddingEnd: 2 },
  // The box shows the focus.
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  error: { marginTop: space.xs, marginHorizontal: space.xs },
});
