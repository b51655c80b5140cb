import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '@/components/Header';
import { LoadFailed } from '@/components/LoadFailed';
import { Screen, ScreenBody } from '@/components/Screen';
import { useToday } from '@/hooks/useToday';
import { space } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { describeDays } from '@/utils/grid/describeDays';
import { subtitleOf } from '@/utils/text/subtitleOf';
import { YearGrid } from './components/YearGrid';
import { YearSwitcher } from './components/YearSwitcher';
import { useHomeJournal } from './hooks/useHomeJournal';
import { COVERED, useScrollToSavedDay } from './hooks/useScrollToSavedDay';
import { useIsShort } from './hooks/useIsShort';
import { useYearView } from './hooks/useYearView';
import { BackupOffer } from './sections/BackupOffer';
import { DraftCards } from './sections/DraftCards';
import { FirstRun } from './sections/FirstRun';
import { LogAgain } from './sections/LogAgain';
import { TodayEntries } from './sections/TodayEntries';
import { YearCard } from './sections/YearCard';

export function HomeScreen({ route }: ScreenProps<'Year'>): ReactNode {
  const saved = route.params?.saved;
  const today = useToday();
  const shown = useYearView(today, saved);
  const { cells, entryCount, familiarLeaves, todaysEntries, failure } =
    useHomeJournal(shown.year, today);
  const scroll = useScrollToSavedDay(saved);
  const isShort = useIsShort();

  const invitation =
    entryCount === 0 ? (
      <FirstRun isCompact={isShort} />
    ) : (
      <LogAgain leafIds={familiarLeaves} />
    );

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
      <ScreenBody
        ref={scroll.body}
        onLayout={scroll.onBodyLayout}
        contentContainerStyle={styles.body}
      >
        {failure ? (
          <LoadFailed query={failure} />
        ) : (
          <View ref={scroll.content} collapsable={false} style={styles.content}>
            <DraftCards />
            {isShort && invitation}
            <YearCard
              shown={shown}
              cells={cells.query.data}
              hasEntries={Boolean(entryCount)}
            >
              <YearGrid
                ref={scroll.grid}
                year={shown.year}
                today={today}
                cells={cells.byDate}
                view={shown.view}
                saved={saved}
              />
            </YearCard>
            {!isShort && invitation}
            {Boolean(entryCount) && todaysEntries && (
              <TodayEntries today={today} entries={todaysEntries} />
            )}
            <BackupOffer />
          </View>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: COVERED },
  content: { flexGrow: 1, gap: space.md },
});
