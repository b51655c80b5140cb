import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { JOURNAL_KEY } from '@/constants/queryKeys';
import { useServices } from '@/contexts/ServicesContext';
import type { ListedEntry } from '@/types/journal';
import type { LocalDate } from '@/types/time';

/** A day and its entries, as a `SectionList` takes them. */
interface DaySection {
  key: LocalDate;
  data: ListedEntry[];
}

export function useEarlierDays(date: LocalDate): UseQueryResult<DaySection[]> {
  const { journal } = useServices();
  return useQuery({
    queryKey: [JOURNAL_KEY, 'earlierDays', date],
    async queryFn() {
      const days = await journal.onThisDay(date);
      return Promise.all(
        days.map(async day => ({
          key: day.date,
          data: await journal.day(day.date),
        })),
      );
    },
  });
}
