import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RadioGroup } from '@/components/RadioGroup';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { size, space } from '@/theme';

const HALVES = [
  { half: 'feelings', label: 'Feelings' },
  { half: 'patterns', label: 'Patterns' },
] as const;

export type Half = (typeof HALVES)[number]['half'];

interface Props {
  value: Half;
  onChange: (half: Half) => void;
}

/** Chooses between the two halves of Insights. */
export function HalfTabs({ value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <RadioGroup label="Show" style={styles.tabs}>
      {HALVES.map(({ half, label }) => (
        <Touchable
          key={half}
          role="radio"
          aria-label={label}
          aria-checked={half === value}
          onPress={() => onChange(half)}
          style={[
            styles.tab,
            { borderColor: half === value ? colors.accent : colors.border },
          ]}
        >
          <Text
            variant="strong"
            tone={half === value ? 'accent' : 'textSecondary'}
            centered
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', marginTop: -space.xs },
  tab: {
    flex: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    borderBottomWidth: 2,
  },
});
