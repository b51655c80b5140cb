import { memo, type ReactNode } from 'react';
import { ActionRow, RowGroup } from '@/components/Rows';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useJournal } from '@/hooks/useJournal';
import { useSettingValue } from '@/hooks/useSettings';
import { useShowInSearch } from '@/hooks/useShowInSearch';
import type { DayCell } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { shiftDay, yearOf } from '@/utils/time/calendar';
import { countOf, formatDate } from '@/utils/time/format';
import { MOST_DAYS_AHEAD } from '@/utils/time/ranges';

interface Props {
  today: LocalDate;
  /** The date of the journal's last entry. */
  lastDate: LocalDate | null;
}

/** "In 2025", "In 2025 and 2023", "In 3 earlier years". */
function describeYears(days: DayCell[]): string {
  return days.length > 2
    ? `In ${countOf(days.length, 'earlier year')}`
    : `In ${days.map(({ date }) => yearOf(date)).join(' and ')}`;
}

/**
 * Quiet rows that lead to this date in earlier years, and to entries dated in
 * the future. A memory may be a hard one, so they show no feeling and no note.
 */
export const OtherDays = memo(({ today, lastDate }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const showInSearch = useShowInSearch();
  const enabled = useSettingValue('showOnThisDay');
  const onThisDay = useJournal('onThisDay', [today], { enabled }).data ?? [];
  const hasEarlier = enabled && onThisDay.length > 0;
  const future = shiftDay(today, MOST_DAYS_AHEAD + 1);
  const hasFuture = lastDate !== null && lastDate >= future;

  return (
    (hasEarlier || hasFuture) && (
      <RowGroup>
        {hasEarlier && (
          <ActionRow
            icon="history"
            title="On this day"
            help={describeYears(onThisDay)}
            opens
            onPress={() => navigation.navigate('OnThisDay', { date: today })}
          />
        )}
        {hasFuture && (
          <ActionRow
            icon="calendar-arrow-right"
            title="Entries dated in the future"
            help={`Up to ${formatDate(lastDate, 'long')}`}
            opens
            onPress={() => showInSearch({ from: future })}
          />
        )}
      </RowGroup>
    )
  );
});
