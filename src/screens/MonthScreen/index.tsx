import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { LoadFailed } from '@/components/LoadFailed';
import { Screen, ScreenBody } from '@/components/Screen';
import { Stepper } from '@/components/Stepper';
import { useCells } from '@/hooks/useCells';
import { useReachableDates } from '@/hooks/useReachableDates';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/types/navigation';
import { monthRange, shiftMonth } from '@/utils/time/calendar';
import { describeDays } from '@/utils/grid/describeDays';
import { formatDate } from '@/utils/time/format';
import { subtitleOf } from '@/utils/text/subtitleOf';
import { useCalendarGutters } from '@/hooks/useCalendarGutters';
import { Calendar } from './sections/Calendar';
import { MonthMix } from './sections/MonthMix';

export function MonthScreen({
  navigation,
  route,
}: ScreenProps<'Month'>): ReactNode {
  const { month } = route.params;
  const name = formatDate(month, 'month');
  const range = monthRange(month);
  const today = useToday();
  const reachable = useReachableDates(today);
  const { query, byDate } = useCells(range);
  const gutters = useCalendarGutters();

  return (
    <Screen>
      <Header
        title={name}
        subtitle={subtitleOf(query, describeDays)}
        onBack={navigation.goBack}
      >
        <Stepper
          unit="month"
          name={name}
          shown={range}
          reachable={reachable}
          onStep={step =>
            navigation.setParams({ month: shiftMonth(month, step) })
          }
        />
      </Header>
      <ScreenBody contentContainerStyle={{ paddingHorizontal: gutters.margin }}>
        {query.isError ? (
          <LoadFailed query={query} />
        ) : (
          <Calendar month={month} today={today} cells={byDate} {...gutters} />
        )}
        {query.isSuccess &&
          (query.data.length > 0 ? (
            <MonthMix cells={query.data} range={range} />
          ) : (
            <EmptyState
              icon="calendar-month-outline"
              title="Nothing logged this month"
              help={
                range.from > today
                  ? 'It is still to come.'
                  : 'Choose a day to add a feeling to it.'
              }
            />
          ))}
      </ScreenBody>
    </Screen>
  );
}
