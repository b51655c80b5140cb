import type { SearchFilters } from '@/types/search';
import { useAppNavigation } from './useAppNavigation';

/** Opens Search with these filters in place of whatever it was showing. */
export function useShowInSearch(): (filters: Partial<SearchFilters>) => void {
  const navigation = useAppNavigation();
  return filters =>
    navigation.navigate('SearchTab', {
      screen: 'Search',
      params: { filters },
      pop: true,
    });
}
