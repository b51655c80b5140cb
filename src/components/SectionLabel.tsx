import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

/** The small heading over a card or a field. */
export function SectionLabel(props: TextProps): ReactNode {
  return (
    <Text
      variant="label"
      tone="textSecondary"
      role="heading"
      aria-level={2}
      {...props}
    />
  );
}
