import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { formatNumber } from '@/utils/time/format';

const PAGE = 30;

interface Props<Item> {
  items: Item[];
  children: (item: Item, index: number) => ReactNode;
}

/** A list that is drawn a page at a time. */
export function LongList<Item>({ items, children }: Props<Item>): ReactNode {
  const [count, setCount] = useState(PAGE);
  const left = items.length - count;
  return (
    <>
      {items.slice(0, count).map(children)}
      {left > 0 && (
        <Button
          kind="text"
          label={`Show more (${formatNumber(left)} left)`}
          onPress={() => setCount(count + PAGE)}
        />
      )}
    </>
  );
}
