import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { LoadFailed } from '@/components/LoadFailed';
import { Screen, ScreenBody } from '@/components/Screen';
import { Stepper } from '@/components/Stepper';
import { useAppWidth } from '@/hooks/useAppWidth';
import { useCalendarGutters } from '@/hooks/useCalendarGutters';
import { useCells } from '@/hooks/useCells';
import { useReachableDates } from '@/hooks/useReachableDates';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/types/navigation';
import { monthRange, shiftMonth, yearOf } from '@/utils/time/calendar';
import { describeDays } from '@/utils/grid/describeDays';
import { formatDate } from '@/utils/time/format';
import { subtitleOf } from '@/utils/text/subtitleOf';
import { Calendar } from './sections/Calendar';
import { MonthMix } from './sections/MonthMix';

/** The narrowest screen on which a long month's name fits the title. */
const ROOMY = 375;

export function MonthScreen({
  navigation,
  route,
}: ScreenProps<'Month'>): ReactNode {
  const { month } = route.params;
  const name = formatDate(month, 'month');
  const shortName = `${formatDate(month, 'monthShort')} ${yearOf(month)}`;
  const range = monthRange(month);
  const today = useToday();
  const reachable = useReachableDates(today);
  const { query, byDate } = useCells(range);
  const isNarrow = useAppWidth() < ROOMY;
  const gutters = useCalendarGutters();

  return (
    <Screen>
      <Header
        title={isNarrow ? shortName : name}
        subtitle={subtitleOf(query, describeDays)}
        onBack={navigation.goBack}
      >
        <IconButton
          icon="share-variant-outline"
          label="Share summary"
          tone="accent"
          onPress={() => navigation.navigate('Summary', range)}
        />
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
