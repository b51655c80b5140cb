import {
  usePrefetchQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { JOURNAL_KEY } from '@/constants/queryKeys';
import { useServices } from '@/contexts/ServicesContext';
import { logAgainQuery } from '@/hooks/useLogAgain';
import { readHome, type HomeJournal } from '@/services/home';
import type { LocalDate } from '@/types/time';

/**
 * Home's reads as one query, so that a launch or a save draws Home once. The
 * year that was shown stays until the next is read.
 */
export function useHomeJournal(
  year: number,
  today: LocalDate,
): UseQueryResult<HomeJournal> {
  const services = useServices();
  // Asked for first, so that its chips are there in the first drawing too.
  usePrefetchQuery(logAgainQuery(services));
  return useQuery({
    queryKey: [JOURNAL_KEY, 'home', year, today],
    queryFn: () => readHome(services.journal, year, today),
    placeholderData: shown => shown,
    // Kept for a return to its year, it would flash entries that have since been deleted.
    gcTime: 0,
  });
}
