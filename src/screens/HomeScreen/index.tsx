import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { LoadFailed } from '@/components/LoadFailed';
import { Screen, ScreenBody } from '@/components/Screen';
import { useCells } from '@/hooks/useCells';
import { useJournal } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { size, space } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { yearRange } from '@/utils/calendar';
import { describeDays } from '@/utils/describeDays';
import { subtitleOf } from '@/utils/subtitleOf';
import { NewEntryButton } from './components/NewEntryButton';
import { YearSwitcher } from './components/YearSwitcher';
import { useYearView } from './hooks/useYearView';
import { BackupOffer } from './sections/BackupOffer';
import { DraftCards } from './sections/DraftCards';
import { LogAgain } from './sections/LogAgain';
import { TodayEntries } from './sections/TodayEntries';
import { YearCard } from './sections/YearCard';

export function HomeScreen({ route }: ScreenProps<'Year'>): ReactNode {
  const saved = route.params?.saved;
  const today = useToday();
  const shown = useYearView(today, saved);
  const cells = useCells(yearRange(shown.year));
  const overview = useJournal('overview', []);
  const familiar = useJournal('familiarLeaves', []);
  const day = useJournal('day', [today]);
  const failed = [cells.query, overview, familiar, day].filter(
    query => query.isError,
  );
  const isFirstRun = overview.data?.entryCount === 0;
  const hasEntries = Boolean(overview.data?.entryCount);

  const body = useRef<ScrollView>(null);
  useScrollToTop(body);
  useEffect(() => {
    if (saved) {
      body.current?.scrollTo({ y: 0, animated: false });
    }
  }, [saved]);

  return (
    <Screen>
      <Header
        title="Year in Pixels"
        subtitle={subtitleOf(cells.query, days =>
          days.length > 0 ? describeDays(days) : 'Every day gets a colour',
        )}
        icon="view-grid"
      >
        <YearSwitcher
          year={shown.year}
          today={today}
          onChange={shown.showYear}
        />
      </Header>
      {/* Before the body, so that a keyboard or a screen reader soon reaches it. */}
      <NewEntryButton />
      <ScreenBody ref={body} contentContainerStyle={styles.body}>
        {failed[0] ? (
          <LoadFailed
            query={{
              error: failed[0].error,
              refetch: () => failed.map(query => query.refetch()),
            }}
          />
        ) : (
          <>
            <DraftCards />
            <YearCard
              shown={shown}
              cells={cells}
              today={today}
              saved={saved}
              hasEntries={hasEntries}
            />
            {isFirstRun && (
              <EmptyState
                title="Log your first feeling"
                help="Tap + and name it on the wheel. There is no account, and it stays on this device."
              />
            )}
            <LogAgain leafIds={familiar.data ?? []} />
            {hasEntries && day.data && (
              <TodayEntries today={today} entries={day.data} />
            )}
            <BackupOffer />
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: size.fab + 2 * space.lg },
});
