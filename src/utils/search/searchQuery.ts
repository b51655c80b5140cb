import type { SearchFilters, SearchQuery } from '@/types/search';
import { parseKeywords } from './keywords';

export const NO_FILTERS: SearchFilters = {
  emotionIds: [],
  tagIds: [],
  withoutTagIds: [],
  from: null,
  to: null,
  months: [],
  weekdays: [],
  partsOfDay: [],
};

const FILTER_NAMES = Object.keys(NO_FILTERS) as (keyof SearchFilters)[];

export function hasFilters(filters: SearchFilters): boolean {
  return FILTER_NAMES.some(name => filters[name]?.length);
}

/** Whether a query has no keyword and no filter. */
export function isWholeHistory(query: SearchQuery): boolean {
  return parseKeywords(query.text).length === 0 && !hasFilters(query);
}

/** Puts right a range that was given backwards. */
export function withOrderedDates<Filters extends SearchFilters>(
  filters: Filters,
): Filters {
  const { from, to } = filters;
  return from && to && from > to ? { ...filters, from: to, to: from } : filters;
}

/** The tag filters once one tag has been merged into another. Asking for a tag outranks leaving it out. */
export function afterTagMerge(
  filters: SearchFilters,
  { fromId, intoId }: { fromId: string; intoId: string },
): Partial<SearchFilters> {
  const replaced = (ids: string[]): string[] => [
    ...new Set(ids.map(id => (id === fromId ? intoId : id))),
  ];
  const tagIds = replaced(filters.tagIds);
  const withoutTagIds = replaced(filters.withoutTagIds).filter(
    id => !tagIds.includes(id),
  );
  return { tagIds, withoutTagIds };
}
