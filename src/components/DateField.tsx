import type { ReactNode } from 'react';
import { PickerField } from './picker/PickerField';
import type { PickerFieldProps } from './picker/types';

/** A day, as `2026-03-14`. */
export function DateField(props: Omit<PickerFieldProps, 'mode'>): ReactNode {
  return <PickerField {...props} mode="date" />;
}
