import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { DayCell } from '@/types/journal';
import type { DateRange, LocalDate } from '@/types/time';
import { cellsByDate } from '@/utils/grid/dayCell';
import { useJournal } from './useJournal';

export interface Cells {
  query: UseQueryResult<DayCell[]>;
  /** Empty until they are read. */
  byDate: Map<LocalDate, DayCell>;
}

export function useCells(range: DateRange): Cells {
  const query = useJournal('cells', [range]);
  const byDate = useMemo(() => cellsByDate(query.data ?? []), [query.data]);
  return { query, byDate };
}
