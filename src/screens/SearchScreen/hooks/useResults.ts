import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { JOURNAL_KEY } from '@/constants/queryKeys';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { PageStart, SearchPage, SearchSummary } from '@/services/search';
import type { SearchQuery } from '@/types/search';
import type { LocalMonth } from '@/types/time';
import { parseKeywords } from '@/utils/search/keywords';
import { hasFilters, withOrderedDates } from '@/utils/search/searchQuery';
import type { SearchRequest } from './useSearchRequest';

/** Longer than the first page, to stay ahead of a fling. */
const LATER_PAGE_SIZE = 60;

/** The pages around the one in view are kept, and read again after a write. The rest are let go. */
export const MOST_PAGES = 4;

/** The last result stays on screen until the next replaces it, and is then forgotten. */
const KEEP_LAST_RESULT = { placeholderData: keepPreviousData, gcTime: 0 };

/** A page with the search that it belongs to, which may be a keystroke behind the field. */
export interface ResultPage extends SearchPage {
  query: SearchQuery;
  listKey: string;
}

export type Pages = UseInfiniteQueryResult<InfiniteData<ResultPage>>;

export const SEARCH_KEY = [JOURNAL_KEY, 'search'];

function searchKey(query: SearchQuery): unknown[] {
  const text = parseKeywords(query.text);
  return [...SEARCH_KEY, { ...query, text }];
}

/** The entries that match. While the screen is hidden, a write only marks a search to be run again on return. */
export function useResults(request: SearchRequest): Pages {
  const { search, diagnostics } = useServices();
  const query = withOrderedDates(request.query);

  function report(milliseconds: number): void {
    const hasKeyword = parseKeywords(query.text).length > 0;
    const withKeyword = hasFilters(query) ? 'both' : 'keyword';
    if (hasKeyword || hasFilters(query)) {
      const by = hasKeyword ? withKeyword : 'filters';
      diagnostics.record({ name: 'search_run', by });
      diagnostics.time('search', milliseconds);
    }
  }

  return useInfiniteQuery({
    ...KEEP_LAST_RESULT,
    enabled: useAppNavigation().isFocused,
    queryKey: [...searchKey(query), request.start, request.resets],
    initialPageParam: request.start as PageStart,
    maxPages: MOST_PAGES,
    async queryFn({ pageParam: start, signal, client, queryKey }) {
      const limit = start === request.start ? undefined : LATER_PAGE_SIZE;
      const began = performance.now();
      const page = await search.page(query, { start, limit, signal });
      if (start === null && !client.getQueryData(queryKey)) {
        report(performance.now() - began);
      }
      return { ...page, query, listKey: hashKey(queryKey) };
    },
    getNextPageParam: ({ older }) => older,
    getPreviousPageParam: ({ newer }) => newer,
  });
}

/** The count and the mix of feelings. */
export function useResultSummary(
  query: SearchQuery,
): UseQueryResult<SearchSummary> {
  const { search } = useServices();
  return useQuery({
    ...KEEP_LAST_RESULT,
    enabled: useAppNavigation().isFocused,
    queryKey: [...searchKey(query), 'summary'],
    queryFn: ({ signal }) => search.summary(query, signal),
  });
}

/** The months that have a result, oldest first. */
export function useResultMonths(
  query: SearchQuery,
): UseQueryResult<LocalMonth[]> {
  const { search } = useServices();
  return useQuery({
    gcTime: 0,
    queryKey: [...searchKey(query), 'months'],
    queryFn: ({ signal }) => search.months(query, signal),
  });
}
