import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, size, space, useTextScale } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LEAST_WIDTH = 72;

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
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
  return (
    <View
      role="radiogroup"
      aria-label={label}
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
    </View>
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
