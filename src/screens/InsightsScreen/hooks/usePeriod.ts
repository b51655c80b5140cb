import { useMemo, useState } from 'react';
import { useToday } from '@/hooks/useToday';
import type { DateRange, LocalDate } from '@/types/time';
import {
  longerPeriod,
  rangeOf,
  reachableDays,
  type Period,
} from '@/utils/patterns/period';

export interface ShownPeriod extends Period {
  range: DateRange;
  /** The period as Search's date filter, which is empty for all time. */
  dateFilter: Partial<DateRange>;
  /** From the journal's first entry until today, or its last entry if that is later. */
  allTime: DateRange;
  reachable: DateRange;
  /** A period that holds more of the journal. */
  longer: Period | null;
  show(period: Period): void;
}

/** The period that both halves of Insights show, in a journal with entries between these days. */
export function usePeriod(from: LocalDate, to: LocalDate): ShownPeriod {
  const today = useToday();
  const [period, show] = useState<Period>({ kind: 'recent', offset: 0 });
  return useMemo(() => {
    const logged = { from, to };
    const range = rangeOf(period, today, logged);
    return {
      ...period,
      range,
      dateFilter: period.kind === 'all' ? {} : range,
      allTime: rangeOf({ kind: 'all', offset: 0 }, today, logged),
      reachable: reachableDays(period.kind, today, logged),
      longer: longerPeriod(period, today, logged),
      show,
    };
  }, [period, today, from, to]);
}
