import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTextScale } from '@/theme';
import type { DateRange, LocalDate } from '@/types/time';
import { DateField } from './DateField';
import type { PickerFieldProps } from './picker/types';
import { Text } from './Text';

const ENDS = [
  { end: 'from', label: 'From' },
  { end: 'to', label: 'To' },
] as const;

/** Room for a whole date. The two fields share a line where they fit. */
const FIELD_WIDTH = 164;

type Dates = Record<keyof DateRange, LocalDate | null>;

interface Props extends Pick<PickerFieldProps, 'invalid' | 'optional'> {
  dates: Dates;
  /** Gets the end that changed. */
  onChange: (change: Partial<Dates>) => void;
}

/** From and To, each under its label. */
export function DateRangeFields({
  dates,
  onChange,
  ...rest
}: Props): ReactNode {
  const flexBasis = FIELD_WIDTH * useTextScale();
  return (
    <View style={styles.ends}>
      {ENDS.map(({ end, label }) => (
        <View key={end} style={[styles.end, { flexBasis }]}>
          <Text aria-hidden variant="label" tone="textSecondary">
            {label}
          </Text>
          <DateField
            {...rest}
            label={label}
            value={dates[end]}
            onChange={date => onChange({ [end]: date })}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  end: { flexGrow: 1, flexShrink: 1, gap: space.xs },
});
