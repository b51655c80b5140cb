import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { RadioGroup } from '@/components/RadioGroup';
import type { TablePlan } from '@/services/transfer';
import { space } from '@/theme';
import { ChoiceRow } from './ChoiceRow';

interface Props {
  title: string;
  columns: TablePlan['columns'];
  isOptional: boolean;
  /** The index of the chosen column. */
  value: number | undefined;
  onChange: (column: number | undefined) => void;
}

/** Which column holds one thing, with a value from it. It opens to offer the others. */
export function ColumnRow({
  title,
  columns,
  isOptional,
  value,
  onChange,
}: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const chosen = columns[value ?? -1];
  const label = chosen?.name ?? (isOptional ? 'None' : 'Choose a column');
  const options = [...columns.keys(), ...(isOptional ? [undefined] : [])];

  return (
    <>
      <ChoiceRow
        title={title}
        detail={chosen?.example ? `\n${chosen.example}` : ''}
      >
        <Chip
          dashed={!chosen && !isOptional}
          trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
          label={label}
          aria-label={`${label} for ${title.toLowerCase()}`}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
      </ChoiceRow>
      {isOpen && (
        <RadioGroup label={`${title} column`} style={styles.options}>
          {options.map(column => (
            <Chip
              key={column ?? 'none'}
              role="radio"
              label={columns[column ?? -1]?.name ?? 'None'}
              selected={column === value}
              onPress={() => onChange(column)}
            />
          ))}
        </RadioGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
