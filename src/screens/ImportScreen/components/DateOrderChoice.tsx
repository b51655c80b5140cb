import type { ReactNode } from 'react';
import { SectionLabel } from '@/components/SectionLabel';
import { Segments } from '@/components/Segments';
import type { DateOrder, OrderQuestion } from '@/types/import';
import { formatDate } from '@/utils/time/format';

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
      label: date ? `${name}\n${formatDate(date, 'short')}` : name,
    };
  });
  return (
    <>
      <SectionLabel>{`Which day is ${question.written}?`}</SectionLabel>
      <Segments<DateOrder | ''>
        label="Order of day and month"
        options={options}
        value={value ?? ''}
        onChange={order => order && onChange(order)}
      />
    </>
  );
}
