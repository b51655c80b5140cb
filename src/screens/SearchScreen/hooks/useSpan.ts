import { useIsFocused } from '@react-navigation/native';
import { useJournal } from '@/hooks/useJournal';
import type { SearchFilters } from '@/types/search';
import type { DateRange } from '@/types/time';

/** The journal's first day to its last, as far as the date filter lets them through. */
export function useSpan({ from, to }: SearchFilters): DateRange | null {
  const { data } = useJournal('overview', [], { enabled: useIsFocused() });
  if (!data?.firstDate || !data.lastDate) {
    return null;
  }
  return {
    from: from && from > data.firstDate ? from : data.firstDate,
    to: to && to < data.lastDate ? to : data.lastDate,
  };
}
