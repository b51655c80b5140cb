import type { LocalDate } from '@/types/time';

export type PickerMode = 'date' | 'time';

/** A value is what a calendar or a clock shows, `2026-03-14` or `20:00`, in no zone. */
export interface PickerProps {
  mode: PickerMode;
  label: string;
  value: string | null;
  /** Null when the field is cleared or, in a browser, half filled in. */
  onChange: (value: string | null) => void;
  /** The days on offer. A browser still lets others be typed. */
  min?: LocalDate | null;
  max?: LocalDate | null;
}

export interface PickerFieldProps extends PickerProps {
  invalid?: boolean;
  /** Lets a phone's field be cleared, as a browser's always can be. */
  optional?: boolean;
}

export interface SystemPickerProps extends PickerProps {
  onClose: () => void;
}
