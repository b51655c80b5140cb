import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { LoadFailed } from '@/components/LoadFailed';
import { Screen, ScreenBody } from '@/components/Screen';
import { useAppWidth } from '@/hooks/useAppWidth';
import { useToday } from '@/hooks/useToday';
import type { DayCell } from '@/types/journal';
import type { ScreenProps } from '@/types/navigation';
import { describeDays } from '@/utils/grid/describeDays';
import { subtitleOf } from '@/utils/text/subtitleOf';
import { countOf } from '@/utils/time/format';
import { Callout } from './components/Callout';
import { YearSwitcher } from './components/YearSwitcher';
import { useHomeJournal } from './hooks/useHomeJournal';
import { useScrollToSavedDay } from './hooks/useScrollToSavedDay';
import { useSideMargin } from './hooks/useSideMargin';
import { useYearView } from './hooks/useYearView';
import { BackupNotice } from './sections/BackupNotice';
import { BackupOffer } from './sections/BackupOffer';
import { DraftCards } from './sections/DraftCards';
import { OtherDays } from './sections/OtherDays';
import { QuickLog } from './sections/QuickLog';
import { TodayEntries } from './sections/TodayEntries';
import { YearCard } from './sections/YearCard';

/** The narrowest screen whose header has room for the whole subtitle. */
const ROOMY = 360;

function describeYear(cells: DayCell[], width: number): string {
  if (cells.length === 0) {
    return width < ROOMY ? 'No entries' : 'Every day gets a colour';
  }
  return width < ROOMY ? countOf(cells.length, 'day') : describeDays(cells);
}

export function HomeScreen({
  navigation,
  route,
}: ScreenProps<'Year'>): ReactNode {
  const saved = route.params?.saved;
  const today = useToday();
  const { year, view, showYear, isolate } = useYearView(today, route.params);
  const query = useHomeJournal(year, today);
  const journal = query.isError ? undefined : query.data;
  const width = useAppWidth();
  const scroll = useScrollToSavedDay(saved);

  return (
    <Screen>
      <Header
        title="Year in Pixels"
        subtitle={subtitleOf(query, ({ yearCells }) =>
          describeYear(yearCells, width),
        )}
      >
        <IconButton
          icon="share-variant-outline"
          label="Share year"
          tone="accent"
          onPress={() => navigation.navigate('YearPicture', { year })}
        />
        <YearSwitcher
          year={year}
          today={today}
          lastDate={journal?.lastDate}
          onChange={showYear}
        />
      </Header>
      <ScreenBody
        ref={scroll.body}
        innerViewRef={scroll.content}
        onLayout={scroll.onBodyLayout}
        contentContainerStyle={{ paddingHorizontal: useSideMargin() }}
      >
        <BackupNotice />
        <DraftCards />
        {query.isError && <LoadFailed query={query} />}
        {journal && (
          <>
            <QuickLog journal={journal} isSplit={view.isSplit}>
              <YearCard
                gridRef={scroll.grid}
                journal={journal}
                view={view}
                saved={saved}
                onIsolate={isolate}
              />
            </QuickLog>
            {journal.entryCount > 0 && (
              <TodayEntries today={today} entries={journal.todaysEntries} />
            )}
            <OtherDays
              today={today}
              onThisDay={journal.onThisDay}
              lastDate={journal.lastDate}
            />
            <BackupOffer />
          </>
        )}
      </ScreenBody>
      <Callout
        cells={journal?.yearCells}
        today={today}
        isSplit={view.isSplit}
      />
    </Screen>
  );
}
