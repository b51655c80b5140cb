import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { TimeField } from '@/components/TimeField';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { space } from '@/theme';
import type { Reminder } from '@/types/reminders';
import { formatClock } from '@/utils/time/format';
import { WeekdayPicker } from './WeekdayPicker';

interface Props {
  reminder: Reminder;
  /** Its place in the list, from 1. */
  number: number;
}

/** One reminder's time and weekdays. Each change is stored at once. */
export function ReminderCard({ reminder, number }: Props): ReactNode {
  const { reminders } = useServices();
  // A browser's field has no time while one is being typed.
  const [time, setTime] = useState<string | null>(reminder.time);
  const [weekdays, setWeekdays] = useState(reminder.weekdays);
  const removing = useAction(() => reminders.remove(reminder.id));
  const changing = useAction((changes: Partial<Reminder>) =>
    reminders.change(reminder.id, changes),
  );

  function store(changes: Partial<Reminder>): void {
    changing.mutate(changes, {
      onError() {
        setTime(reminder.time);
        setWeekdays(reminder.weekdays);
      },
    });
  }

  const remark =
    (weekdays.length === 0 && 'With no day chosen, it does not come.') ||
    (!time &&
      `Until you give a time, it stays at ${formatClock(reminder.time)}.`);

  return (
    <Card role="group" aria-label={`Reminder ${number}`} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.time}>
          <TimeField
            label="Time"
            value={time}
            onChange={chosen => {
              setTime(chosen);
              if (chosen) {
                store({ time: chosen });
              }
            }}
          />
        </View>
        <IconButton
          icon="trash-can-outline"
          label={`Remove reminder ${number}`}
          tone="textSecondary"
          onPress={removing.mutate}
        />
      </View>
      <WeekdayPicker
        value={weekdays}
        onChange={chosen => {
          setWeekdays(chosen);
          store({ weekdays: chosen });
        }}
      />
      {remark && (
        <Text variant="small" tone="textSecondary" aria-live="polite">
          {remark}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  time: { flex: 1 },
});
