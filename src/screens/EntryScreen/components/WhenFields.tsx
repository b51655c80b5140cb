import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/DateField';
import { TimeField } from '@/components/TimeField';
import { space, useTextScale } from '@/theme';
import type { LocalDate } from '@/types/time';
import type { When } from '@/utils/entry/entryTime';

const MIN_WIDTH = { date: 146, time: 130 };

interface Props {
  when: When;
  latestDate: LocalDate;
  invalid: boolean;
  onChange: (when: When) => void;
}

/** The date and time fields, side by side where they fit. */
export function WhenFields({
  when,
  latestDate,
  invalid,
  onChange,
}: Props): ReactNode {
  const scale = useTextScale();
  return (
    <View style={styles.fields}>
      <View style={[styles.field, { flexBasis: MIN_WIDTH.date * scale }]}>
        <DateField
          label="Date"
          value={when.date}
          max={latestDate}
          invalid={invalid}
          onChange={date => onChange({ ...when, date })}
        />
      </View>
      <View style={[styles.field, { flexBasis: MIN_WIDTH.time * scale }]}>
        <TimeField
          label="Time"
          value={when.time}
          invalid={invalid}
          onChange={time => onChange({ ...when, time })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});
