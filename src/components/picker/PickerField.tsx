import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { size, space } from '@/theme';
import { formatClock, formatDate } from '@/utils/time/format';
import { FieldBox } from '../Field';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SystemPicker } from './SystemPicker';
import type { PickerFieldProps } from './types';

const MODES = {
  date: {
    icon: 'calendar-blank-outline',
    prompt: 'Choose a date',
    format: (date: string) => formatDate(date, 'short'),
  },
  time: {
    icon: 'clock-outline',
    prompt: 'Choose a time',
    format: formatClock,
  },
} as const;

/** Shows a date or a time, and opens the system's picker for it. */
export function PickerField({
  invalid,
  optional,
  ...picker
}: PickerFieldProps): ReactNode {
  const { mode, label, value, onChange } = picker;
  const { icon, prompt, format } = MODES[mode];
  const [isOpen, setOpen] = useState(false);
  const text = value ? format(value) : prompt;

  return (
    <FieldBox focused={isOpen} invalid={invalid} style={styles.box}>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        style={styles.button}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <Icon name={icon} tone="textSecondary" />
        <Text tone={value ? 'text' : 'textSecondary'} style={styles.text}>
          {text}
        </Text>
      </Touchable>
      {optional && value !== null && (
        <IconButton
          icon="close-circle"
          label={`Clear ${label}`}
          tone="textSecondary"
          onPress={() => onChange(null)}
        />
      )}
      {isOpen && <SystemPicker {...picker} onClose={() => setOpen(false)} />}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  button: {
    flex: 1,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  text: { flexShrink: 1 },
});
