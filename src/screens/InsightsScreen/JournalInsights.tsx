import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Header } from '@/components/Header';
import { Screen, ScreenBody } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { useServices } from '@/contexts/ServicesContext';
import { useJournal } from '@/hooks/useJournal';
import type { LocalDate } from '@/types/time';
import { breakdownOf, describeSpread } from '@/utils/patterns/breakdown';
import { subtitleOf } from '@/utils/text/subtitleOf';
import { countEntries } from '@/utils/time/format';
import { HalfTabs, type Half } from './components/HalfTabs';
import { PeriodStepper } from './components/PeriodStepper';
import { usePatterns } from './hooks/usePatterns';
import { usePeriod } from './hooks/usePeriod';
import { FeelingsHalf } from './sections/FeelingsHalf';
import { PatternsHalf } from './sections/PatternsHalf';

const PERIODS = [
  { value: 'recent', label: '30 days' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All time' },
] as const;

interface Props {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Insights for a journal that has entries: two halves that share one period. */
export function JournalInsights({ firstDate, lastDate }: Props): ReactNode {
  const { diagnostics } = useServices();
  const isFocused = useIsFocused();
  const [half, setHalf] = useState<Half>('feelings');
  const period = usePeriod(firstDate, lastDate);
  const leaves = useJournal(
    'leafCounts',
    period.kind === 'all' ? [] : [period.range],
    {
      subscribed: isFocused && half === 'feelings',
      placeholderData: keepPreviousData,
    },
  );
  const patterns = usePatterns(period.range, isFocused && half === 'patterns');

  function showHalf(next: Half): void {
    if (next === 'patterns' && half !== next) {
      diagnostics.record({ name: 'patterns_opened' });
    }
    setHalf(next);
  }

  return (
    <Screen>
      <Header
        title="Insights"
        subtitle={
          half === 'feelings'
            ? subtitleOf(leaves, all => countEntries(breakdownOf(all).count))
            : subtitleOf(patterns, ({ all, dayCount }) =>
                describeSpread(all.count, dayCount),
              )
        }
      >
        <PeriodStepper period={period} />
      </Header>
      <ScreenBody>
        <HalfTabs value={half} onChange={showHalf} />
        <Segments
          label="Period"
          options={PERIODS}
          value={period.kind}
          onChange={kind => period.show({ kind, offset: 0 })}
        />
        {half === 'feelings' ? (
          <FeelingsHalf period={period} inPeriod={leaves} />
        ) : (
          <PatternsHalf period={period} query={patterns} />
        )}
      </ScreenBody>
    </Screen>
  );
}
