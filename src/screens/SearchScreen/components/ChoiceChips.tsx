import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { Text } from '@/components/Text';
import { toggled } from '../filters';
import type { Choice } from '../timeFilters';

interface Props<Value> {
  label: string;
  choices: Choice<Value>[];
  chosen: Value[];
  onChange: (chosen: Value[]) => void;
}

/** A named group of chips, of which any can be ticked. */
export function ChoiceChips<Value>({
  label,
  choices,
  chosen,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="group" aria-label={label}>
      <Text variant="label" tone="textSecondary">
        {label}
      </Text>
      <ChipRow>
        {choices.map(choice => (
          <Chip
            key={String(choice.value)}
            role="checkbox"
            label={choice.label}
            selected={chosen.includes(choice.value)}
            onPress={() => onChange(toggled(chosen, choice.value))}
          />
        ))}
      </ChipRow>
    </View>
  );
}
