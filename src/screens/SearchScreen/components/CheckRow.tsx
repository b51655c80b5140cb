import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { radius, size, space, type TextVariant } from '@/theme';

const BOXES = {
  true: 'checkbox-marked',
  false: 'checkbox-blank-outline',
  mixed: 'minus-box',
} as const;

interface Props extends TouchableProps {
  label: string;
  checked: boolean | 'mixed';
  variant?: TextVariant;
}

/** A tick box and its name, with `children` at the far end. */
export function CheckRow({
  label,
  checked,
  variant,
  style,
  children,
  ...rest
}: Props): ReactNode {
  return (
    <Touchable
      {...rest}
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      style={[styles.row, style]}
    >
      <Icon
        name={BOXES[`${checked}`]}
        size={22}
        tone={checked ? 'accent' : 'outline'}
      />
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, marginEnd: 'auto' },
});
