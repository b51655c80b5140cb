import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, size, space, useTextScale } from '@/theme';
import { RadioGroup } from './RadioGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LEAST_WIDTH = 72;

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null while nothing is chosen. */
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice out of a few, side by side. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  const flexBasis = LEAST_WIDTH * useTextScale();
  // In a browser the Tab key stops at the chosen one, and the arrows reach the rest.
  const isOneStop =
    Platform.OS === 'web' && options.some(option => option.value === value);
  return (
    <RadioGroup
      label={label}
      style={[
        styles.track,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            tabIndex={isOneStop && !chosen ? -1 : undefined}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { flexBasis },
              chosen && { backgroundColor: colors.accent },
            ]}
          >
            <Text variant="label" tone={chosen ? 'onAccent' : 'text'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderWidth: 1,
    borderRadius: radius.control + 3,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
  },
});
