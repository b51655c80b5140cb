import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/DateField';
import { FieldError } from '@/components/Field';
import { SectionLabel } from '@/components/SectionLabel';
import { TimeField } from '@/components/TimeField';
import { useToday } from '@/hooks/useToday';
import { space, useTextScale } from '@/theme';
import type { EntryValues } from '@/utils/entry/entryForm';
import { whenProblem, type KnownTimes } from '@/utils/entry/entryTime';
import { wallDate } from '@/utils/time/stamps';

const LEAST_WIDTH = { date: 146, time: 130 };

export const WhenSection = memo(function When({
  times,
}: {
  times: KnownTimes;
}): ReactNode {
  const scale = useTextScale();
  const today = useToday();
  const {
    field: { value: when, onChange },
    fieldState: { error, invalid },
  } = useController<EntryValues, 'when'>({
    name: 'when',
    rules: { validate: value => whenProblem(value, times) ?? true },
  });
  // After a flight west, an entry's own day can lie ahead.
  const ownDay = wallDate(times.saved ?? times.opened);

  return (
    <View>
      <SectionLabel>When</SectionLabel>
      <View style={styles.fields}>
        <View style={[styles.field, { flexBasis: LEAST_WIDTH.date * scale }]}>
          <DateField
            label="Date"
            value={when.date}
            max={ownDay > today ? ownDay : today}
            invalid={invalid}
            onChange={date => onChange({ ...when, date })}
          />
        </View>
        <View style={[styles.field, { flexBasis: LEAST_WIDTH.time * scale }]}>
          <TimeField
            label="Time"
            value={when.time}
            invalid={invalid}
            onChange={time => onChange({ ...when, time })}
          />
        </View>
      </View>
      <FieldError message={error?.message} />
    </View>
  );
});

const styles = StyleSheet.create({
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.sm,
  },
  field: { flexGrow: 1, flexShrink: 1 },
});
