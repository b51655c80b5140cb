import type { ReactNode } from 'react';
import { PickerField } from './picker/PickerField';
import type { PickerFieldProps } from './picker/types';

/** A time on the clock, as `20:00`. */
export function TimeField(
  props: Omit<PickerFieldProps, 'mode' | 'min' | 'max'>,
): ReactNode {
  return <PickerField {...props} mode="time" />;
}
