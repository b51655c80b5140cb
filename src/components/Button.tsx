import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, size, space, type IconName, type Palette } from '@/theme';
import { BrandGradient } from './BrandGradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Tone = keyof Palette;

export type ButtonKind =
  'primary' | 'outline' | 'quiet' | 'text' | 'danger' | 'dangerText';

const KINDS: Record<ButtonKind, { ink: Tone; fill?: Tone; edge?: Tone }> = {
  primary: { ink: 'onBrand', fill: 'brandTextFrom' },
  outline: { ink: 'accent', edge: 'accent' },
  quiet: { ink: 'text', fill: 'surface', edge: 'border' },
  text: { ink: 'accent' },
  danger: { ink: 'onError', fill: 'error' },
  dangerText: { ink: 'error' },
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
  /** Shows a spinner and takes no more presses. */
  busy?: boolean;
}

/** Unlike Paper's button, it wraps its label when the text is large. */
export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { ink, fill, edge } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        edge && [styles.edged, { borderColor: colors[edge] }],
        style,
      ]}
    >
      {kind === 'primary' && <BrandGradient underText />}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} tone={ink} />
      )}
      <Text variant="title" tone={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  edged: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
