import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useJournal } from '@/hooks/useJournal';
import type { Tag } from '@/types/journal';
import type { ScreenProps } from '@/types/navigation';
import type { SearchFilters, SearchQuery } from '@/types/search';
import type { LocalDate } from '@/types/time';
import { afterTagMerge, NO_FILTERS } from '@/utils/search/searchQuery';

export interface SearchRequest {
  query: SearchQuery;
  /** The day at which the list opens, or null for the newest entry. */
  start: LocalDate | null;
  /** Goes up to open the list afresh, even at the same place. */
  resets: number;
}

interface Controls {
  request: SearchRequest;
  /** The journal's tags, read once a filter needs one's name. */
  tags: Tag[];
  change: (changes: Partial<SearchQuery>) => void;
  jumpTo: (start: LocalDate | null) => void;
}

function requestFor(
  filters: Partial<SearchFilters> | undefined,
  resets: number,
): SearchRequest {
  return {
    query: { ...NO_FILTERS, ...filters, text: '' },
    start: null,
    resets,
  };
}

/** What is being searched for. It lives here and is never stored. */
export function useSearchRequest({
  route,
  navigation,
}: ScreenProps<'Search'>): Controls {
  const { journal } = useServices();
  const given = route.params?.filters;
  const [request, setRequest] = useState(() => requestFor(given, 0));
  const { tagIds, withoutTagIds } = request.query;
  const filteredTagIds = [...tagIds, ...withoutTagIds];
  const tags = useJournal('tags', [], {
    enabled: useIsFocused() && filteredTagIds.length > 0,
  });

  const change = useCallback((changes: Partial<SearchQuery>) => {
    setRequest(({ query, resets }) => ({
      query: { ...query, ...changes },
      start: null,
      resets,
    }));
  }, []);

  const [applied, setApplied] = useState(given);
  if (given !== applied) {
    setApplied(given);
    if (given) {
      setRequest(requestFor(given, request.resets + 1));
    }
  }
  useEffect(() => {
    if (given) {
      navigation.setParams({ filters: undefined });
    }
  }, [given, navigation]);

  useEffect(
    () =>
      journal.subscribe((_, merge) => {
        if (merge) {
          setRequest(({ query, ...rest }) => ({
            ...rest,
            query: { ...query, ...afterTagMerge(query, merge) },
          }));
        }
      }),
    [journal],
  );

  // A tag that was deleted stops being a filter.
  if (tags.isSuccess && tags.isEnabled && !tags.isStale && given === applied) {
    const exists = (id: string): boolean =>
      tags.data.some(tag => tag.id === id);
    if (!filteredTagIds.every(exists)) {
      change({
        tagIds: tagIds.filter(exists),
        withoutTagIds: withoutTagIds.filter(exists),
      });
    }
  }

  return {
    request,
    tags: tags.data ?? [],
    change,
    jumpTo: start =>
      setRequest(({ query, resets }) => ({ query, start, resets: resets + 1 })),
  };
}
