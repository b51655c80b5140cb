import { useState, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EARLIEST_DATE, LATEST_DATE } from '@/constants/limits';
import { useTheme } from '@/contexts/ThemeContext';
import { size, space, typography } from '@/theme';
import { FieldBox } from '../Field';
import type { PickerFieldProps } from './types';

// The box shows the focus.
const INPUT: CSSProperties = {
  ...typography.input,
  flex: 1,
  minWidth: 0,
  minHeight: size.button,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
};

/** The browser's own date or time input. */
export function PickerField({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: PickerFieldProps): ReactNode {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const bounds = { min: min ?? EARLIEST_DATE, max: max ?? LATEST_DATE };
  return (
    <FieldBox focused={focused} invalid={invalid} style={styles.box}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        autoComplete="off"
        {...(mode === 'date' && bounds)}
        value={value ?? ''}
        onChange={event => onChange(event.target.value || null)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...INPUT, color: value ? colors.text : colors.textSecondary }}
      />
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  box: { paddingStart: space.md, paddingEnd: space.sm },
});
