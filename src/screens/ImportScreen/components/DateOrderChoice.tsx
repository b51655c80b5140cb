import type { ReactNode } from 'react';
import { SectionLabel } from '@/components/SectionLabel';
import type { DateOrder, OrderQuestion } from '@/types/import';
import { formatDate } from '@/utils/time/format';
import { ChipChoice } from './ChipChoice';

const ORDERS = [
  ['dayFirst', 'Day first'],
  ['monthFirst', 'Month first'],
] as const;

interface Props {
  question: OrderQuestion;
  value: DateOrder | undefined;
  onChange: (order: DateOrder) => void;
}

export function DateOrderChoice({
  question,
  value,
  onChange,
}: Props): ReactNode {
  const options = ORDERS.map(([order, name]) => {
    const date = question[order];
    return {
      value: order,
      label: date ? `${name}: ${formatDate(date, 'short')}` : name,
    };
  });
  return (
    <>
      <SectionLabel>{`Which day is ${question.written}?`}</SectionLabel>
      <ChipChoice
        label="Order of day and month"
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
