import type { ReactNode } from 'react';
import { LoadFailed } from '@/components/LoadFailed';
import { Screen, ScreenBody } from '@/components/Screen';
import { useAppWidth } from '@/hooks/useAppWidth';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/types/navigation';
import { subtitleOf } from '@/utils/text/subtitleOf';
import { Callout } from './components/Callout';
import { useHomeJournal } from './hooks/useHomeJournal';
import { useScrollToSavedDay } from './hooks/useScrollToSavedDay';
import { useSideMargin } from './hooks/useSideMargin';
import { useYearView } from './hooks/useYearView';
import { BackupNotice } from './sections/BackupNotice';
import { BackupOffer } from './sections/BackupOffer';
import { DraftCards } from './sections/DraftCards';
import { describeYear, HomeHeader } from './sections/HomeHeader';
import { OtherDays } from './sections/OtherDays';
import { QuickLog } from './sections/QuickLog';
import { TodayEntries } from './sections/TodayEntries';
import { YearCard } from './sections/YearCard';

// These read for themselves. As constants, they are not redrawn along with Home.
const NOTICES = (
  <>
    <BackupNotice />
    <DraftCards />
  </>
);
const BACKUP_OFFER = <BackupOffer />;

export function HomeScreen({ route }: ScreenProps<'Year'>): ReactNode {
  const saved = route.params?.saved;
  const today = useToday();
  const { year, view, showYear, isolate } = useYearView(today, route.params);
  const query = useHomeJournal(year, today);
  const journal = query.isError ? undefined : query.data;
  const width = useAppWidth();
  const scroll = useScrollToSavedDay(saved);

  return (
    <Screen>
      <HomeHeader
        subtitle={subtitleOf(query, ({ yearCells }) =>
          describeYear(yearCells, width),
        )}
        year={year}
        today={today}
        lastDate={journal?.lastDate}
        onChange={showYear}
      />
      <ScreenBody
        ref={scroll.body}
        innerViewRef={scroll.content}
        onLayout={scroll.onBodyLayout}
        contentContainerStyle={{ paddingHorizontal: useSideMargin() }}
      >
        {NOTICES}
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
            <OtherDays today={today} lastDate={journal.lastDate} />
            {BACKUP_OFFER}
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
