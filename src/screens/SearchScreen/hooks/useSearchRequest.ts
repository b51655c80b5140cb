import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useJournal } from '@/hooks/useJournal';
import type { Tag } from '@/types/journal';
import type { ScreenProps } from '@/types/navigation';
import type { SearchFilters, SearchQuery } from '@/types/search';
import type { LocalDate } from '@/types/time';
import { NO_FILTERS } from '@/utils/search/searchQuery';

export interface SearchRequest {
  query: SearchQuery;
  /** The day at which the list opens, or null for the newest entry. */
  start: LocalDate | null;
  /** Goes up to open the list afresh, even at the same place. */
  visit: number;
}

interface Controls {
  request: SearchRequest;
  tags: Tag[];
  change: (changes: Partial<SearchQuery>) => void;
  jumpTo: (start: LocalDate | null) => void;
}

function requestFor(
  filters: Partial<SearchFilters> | undefined,
  visit: number,
): SearchRequest {
  return { query: { ...NO_FILTERS, ...filters, text: '' }, start: null, visit };
}

/** What is being searched for. It lives here and is never stored. */
export function useSearchRequest({
  route,
  navigation,
}: ScreenProps<'Search'>): Controls {
  const given = route.params?.filters;
  const [request, setRequest] = useState(() => requestFor(given, 0));
  const tags = useJournal('tags', [], { enabled: useIsFocused() });

  const change = useCallback((changes: Partial<SearchQuery>) => {
    setRequest(({ query, visit }) => ({
      query: { ...query, ...changes },
      start: null,
      visit,
    }));
  }, []);

  const [taken, setTaken] = useState(given);
  if (given !== taken) {
    setTaken(given);
    if (given) {
      setRequest(requestFor(given, request.visit + 1));
    }
  }
  useEffect(() => {
    if (given) {
      navigation.setParams({ filters: undefined });
    }
  }, [given, navigation]);

  // A tag that was deleted or merged away stops being a filter.
  const { tagIds } = request.query;
  if (tags.isSuccess && tags.isEnabled && !tags.isStale) {
    const living = tagIds.filter(id => tags.data.some(tag => tag.id === id));
    if (living.length < tagIds.length && given === taken) {
      change({ tagIds: living });
    }
  }

  return {
    request,
    tags: tags.data ?? [],
    change,
    jumpTo: start =>
      setRequest(({ query, visit }) => ({ query, start, visit: visit + 1 })),
  };
}
