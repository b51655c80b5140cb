import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import type { TablePlan } from '@/services/transfer';
import { ChipChoice } from './ChipChoice';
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
  const options = [
    ...columns.map(({ name }, column) => ({ value: column, label: name })),
    ...(isOptional ? [{ value: undefined, label: 'None' }] : []),
  ];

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
        <ChipChoice
          label={`${title} column`}
          options={options}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
