import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ActionRow, InfoRow, RowGroup } from '@/components/Rows';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import type { Notifications } from '@/services/reminders/types';
import type { LocalDate, Stamp } from '@/types/time';
import { shiftDay } from '@/utils/time/calendar';
import { formatDate, formatTime } from '@/utils/time/format';
import { wallDate } from '@/utils/time/stamps';

function describeNext(next: Stamp | null, today: LocalDate): string {
  if (!next) {
    return 'No reminder is due';
  }
  const date = wallDate(next);
  const day =
    { [today]: 'today', [shiftDay(today, 1)]: 'tomorrow' }[date] ??
    formatDate(date, 'dayShort');
  return `Next: ${day} at ${formatTime(next)}`;
}

/** When the next reminder comes, or why none can. */
export function ScheduleSection({
  notifications,
}: {
  notifications: Notifications;
}): ReactNode {
  const { schedule, replan } = useServices().reminders;
  const { status, next } = useStore(schedule);
  const today = useToday();
  const opening = useAction(notifications.openSystemSettings);

  // Once it has come, another is the next.
  useEffect(() => {
    if (next) {
      const timer = setTimeout(replan, Date.parse(next) + 60_000 - Date.now());
      return () => clearTimeout(timer);
    }
  }, [next, replan]);

  switch (status) {
    case 'unknown':
      return null;
    case 'scheduled':
      return (
        <RowGroup>
          <InfoRow
            icon="bell-outline"
            title={describeNext(next, today)}
            help="A day’s only reminder is skipped once that day has an entry. Of several, each is skipped if there is an entry in the two hours before it."
          />
        </RowGroup>
      );
    case 'blocked':
      return (
        <RowGroup>
          <InfoRow
            danger
            icon="bell-off-outline"
            title="Notifications are off"
            help="No reminder can come until you allow notifications from Huefelt."
          />
          <ActionRow
            opens
            icon="cog-outline"
            title="Open system settings"
            onPress={opening.mutate}
          />
        </RowGroup>
      );
    case 'failed':
      return (
        <RowGroup>
          <InfoRow
            danger
            icon="alert-circle-outline"
            title="Reminders could not be set"
            help="Your times are saved, but this phone may not follow them."
          />
          <ActionRow icon="refresh" title="Try again" onPress={replan} />
        </RowGroup>
      );
  }
}
