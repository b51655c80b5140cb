import { useIsFocused } from '@react-navigation/native';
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
import type { PageStart, SearchPage, SearchSummary } from '@/services/search';
import type { SearchQuery } from '@/types/search';
import { parseKeywords } from '@/utils/search/keywords';
import { hasFilters, withOrderedDates } from '@/utils/search/searchQuery';
import type { SearchRequest } from './useSearchRequest';

/** Longer than the first page, to stay ahead of a fling. */
const LATER_PAGE_SIZE = 60;

/** The last answer stays on screen until the next replaces it, and is then forgotten. */
const ONE_ANSWER_AT_A_TIME = { placeholderData: keepPreviousData, gcTime: 0 };

/** A page with what it answers, which may be a keystroke behind the field. */
export interface AnsweredPage extends SearchPage {
  query: SearchQuery;
  listKey: string;
}

export type Pages = UseInfiniteQueryResult<InfiniteData<AnsweredPage>>;

interface Results {
  pages: Pages;
  summary: UseQueryResult<SearchSummary>;
}

/** While the screen is hidden, a write only marks the results to be read again on return. */
export function useResults(request: SearchRequest): Results {
  const { search, diagnostics } = useServices();
  const isFocused = useIsFocused();
  const query = withOrderedDates(request.query);
  const keywords = parseKeywords(query.text);
  const key = [JOURNAL_KEY, 'search', { ...query, text: keywords }];

  function report(milliseconds: number): void {
    const withKeyword = hasFilters(query) ? 'both' : 'keyword';
    if (keywords.length > 0 || hasFilters(query)) {
      const by = keywords.length > 0 ? withKeyword : 'filters';
      diagnostics.record({ name: 'search_run', by });
      diagnostics.time('search', milliseconds);
    }
  }

  const pages = useInfiniteQuery({
    ...ONE_ANSWER_AT_A_TIME,
    enabled: isFocused,
    queryKey: [...key, request.start, request.visit],
    initialPageParam: request.start as PageStart,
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

  const summary = useQuery({
    ...ONE_ANSWER_AT_A_TIME,
    enabled: isFocused && pages.isSuccess && !pages.isFetching,
    queryKey: [...key, 'summary'],
    queryFn: ({ signal }) => search.summary(query, signal),
  });

  return { pages, summary };
}
