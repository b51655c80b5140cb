import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Header } from '@/components/Header';
import { LoadFailed } from '@/components/LoadFailed';
import { Screen, ScreenBody } from '@/components/Screen';
import { Stepper } from '@/components/Stepper';
import { useJournal } from '@/hooks/useJournal';
import { useReachableDates } from '@/hooks/useReachableDates';
import { useToday } from '@/hooks/useToday';
import { useTextScale } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { shiftDay, yearOf } from '@/utils/time/calendar';
import { dayCell } from '@/utils/grid/dayCell';
import { describeDay } from '@/utils/grid/describeDays';
import { formatDate } from '@/utils/time/format';
import { subtitleOf } from '@/utils/text/subtitleOf';
import { DayEntries } from './sections/DayEntries';

/** The narrowest screen on which a long month's name fits the title. */
const ROOMY = 375;

export function DayScreen({
  navigation,
  route,
}: ScreenProps<'Day'>): ReactNode {
  const { date } = route.params;
  const today = useToday();
  const reachable = useReachableDates(today);
  const query = useJournal('day', [date]);
  const leafIds = query.data?.map(entry => entry.emotionId) ?? [];
  const cell = leafIds.length > 0 ? dayCell(date, leafIds) : undefined;
  const isThisYear = yearOf(date) === yearOf(today);
  const dayStyle =
    useWindowDimensions().width < ROOMY * useTextScale() ? 'dayShort' : 'day';

  return (
    <Screen>
      <Header
        title={formatDate(date, isThisYear ? dayStyle : 'dayAndYear')}
        subtitle={subtitleOf(query, () => describeDay(cell).join(' · '))}
        onBack={navigation.goBack}
      >
        <Stepper
          unit="day"
          name={formatDate(date, 'long')}
          shown={{ from: date, to: date }}
          reachable={reachable}
          onStep={step => navigation.setParams({ date: shiftDay(date, step) })}
        />
      </Header>
      {query.isError && (
        <ScreenBody>
          <LoadFailed query={query} />
        </ScreenBody>
      )}
      {query.isSuccess && (
        <DayEntries
          key={date}
          date={date}
          entries={query.data}
          cell={cell}
          isAhead={date > today}
        />
      )}
    </Screen>
  );
}
