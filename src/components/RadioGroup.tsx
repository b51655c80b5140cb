import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { arrowKeyProps } from './arrowKeys';

/** Holds controls with the role `radio`, and lets the arrow keys choose among them. */
export function RadioGroup({
  label,
  ...rest
}: ViewProps & { label: string }): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      {...arrowKeyProps('radio')}
      {...rest}
    />
  );
}
