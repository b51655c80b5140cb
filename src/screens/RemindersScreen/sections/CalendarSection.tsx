import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import type { Calendar } from '@/services/reminders/types';
import { space } from '@/theme';
import type { Reminder } from '@/types/reminders';

interface Props {
  calendar: Calendar;
  reminders: Reminder[];
}

/** Hands the reminders to the user's calendar, and says what that means. */
export function CalendarSection({ calendar, reminders }: Props): ReactNode {
  const adding = useAction(() => calendar.add(reminders));
  return (
    <Card style={styles.card}>
      <SectionLabel variant="strong" tone="text">
        Your calendar does the reminding
      </SectionLabel>
      <Text variant="small" tone="textSecondary">
        A browser cannot ring when it is closed, so open this file in your
        calendar. It cannot skip a day that has an entry. To change or stop a
        reminder afterwards, remove its event in the calendar.
      </Text>
      <Button
        label="Add to calendar"
        icon="calendar-plus"
        disabled={reminders.every(({ weekdays }) => weekdays.length === 0)}
        busy={adding.isPending}
        onPress={adding.mutate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
