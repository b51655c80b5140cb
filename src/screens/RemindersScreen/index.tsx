import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen, ScreenBody } from '@/components/Screen';
import { REMINDER_LIMIT, REMINDER_TEXT } from '@/constants/reminders';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/types/navigation';
import { ReminderCard } from './components/ReminderCard';
import { CalendarSection } from './sections/CalendarSection';
import { ScheduleSection } from './sections/ScheduleSection';

export function RemindersScreen({
  navigation,
}: ScreenProps<'Reminders'>): ReactNode {
  const { host, add } = useServices().reminders;
  const { reminders } = useSettings();
  const adding = useAction(add);
  const isEmpty = reminders.length === 0;

  const addButton = reminders.length < REMINDER_LIMIT && (
    <Button
      label="Add reminder"
      icon="plus"
      kind={isEmpty ? 'primary' : 'outline'}
      busy={adding.isPending}
      onPress={adding.mutate}
    />
  );

  return (
    <Screen>
      <Header
        title="Reminders"
        subtitle={`Up to ${REMINDER_LIMIT}, at times you choose`}
        onBack={navigation.goBack}
      />
      <ScreenBody>
        {isEmpty ? (
          <EmptyState
            icon="bell-outline"
            title="No reminders"
            help={`A reminder asks “${REMINDER_TEXT}” and shows nothing from your journal.`}
          >
            {addButton}
          </EmptyState>
        ) : (
          <>
            {host.kind === 'notifications' && (
              <ScheduleSection notifications={host} />
            )}
            {reminders.map((reminder, index) => (
              <ReminderCard
                key={reminder.id}
                reminder={reminder}
                number={index + 1}
              />
            ))}
            {addButton}
            {host.kind === 'calendar' && (
              <CalendarSection calendar={host} reminders={reminders} />
            )}
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}
