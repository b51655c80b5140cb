import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useJournal } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import type { LeafCounts } from '@/types/emotion';
import type { DateRange } from '@/types/time';
import { rangeOf, type Period } from '@/utils/patterns/insights';

export interface Insights {
  period: Period;
  setPeriod(period: Period): void;
  range: DateRange | undefined;
  inPeriod: UseQueryResult<LeafCounts>;
  allTime: UseQueryResult<LeafCounts>;
}

export function useInsights(): Insights {
  const subscribed = useIsFocused();
  const [period, setPeriod] = useState<Period>('recent');
  const range = rangeOf(period, useToday());
  const allTime = useJournal('leafCounts', [], { subscribed });
  const inPeriod = useJournal('leafCounts', range ? [range] : [], {
    subscribed,
    placeholderData: keepPreviousData,
  });
  return { period, setPeriod, range, inPeriod, allTime };
}
