import { memo, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EntryRow } from '@/components/EntryRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ListedEntry } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { countEntries } from '@/utils/time/format';

const MOST_SHOWN = 12;

interface Props {
  today: LocalDate;
  /** In time order. */
  entries: ListedEntry[];
}

/** Today's entries, the newest first. */
export const TodayEntries = memo(({ today, entries }: Props): ReactNode => {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionLabel>Today</SectionLabel>
      {entries.length === 0 && (
        <Text tone="textSecondary">No entries yet. How do you feel?</Text>
      )}
      {entries
        .slice(-MOST_SHOWN)
        .reverse()
        .map(entry => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      {entries.length > MOST_SHOWN && (
        <Button
          kind="outline"
          label={`See all ${countEntries(entries.length)}`}
          onPress={() => navigation.navigate('Day', { date: today })}
        />
      )}
    </>
  );
});
