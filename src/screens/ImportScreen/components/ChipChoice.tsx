import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { RadioGroup } from '@/components/RadioGroup';
import { space } from '@/theme';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  /** It may be none of the options. */
  value: Value | undefined;
  onChange: (value: Value) => void;
  centered?: boolean;
}

/** One choice out of several, as chips. */
export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
  centered,
}: Props<Value>): ReactNode {
  return (
    <RadioGroup
      label={label}
      style={[styles.chips, centered && styles.centered]}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  centered: { justifyContent: 'center' },
});
