import type { SearchFilters } from '@/types/search';

export const NO_FILTERS: SearchFilters = {
  emotionIds: [],
  tagIds: [],
  from: null,
  to: null,
};

export function hasFilters({
  emotionIds,
  tagIds,
  from,
  to,
}: SearchFilters): boolean {
  return Boolean(emotionIds.length || tagIds.length || from || to);
}

/** Puts right a range that was given backwards. */
export function withOrderedDates<Filters extends SearchFilters>(
  filters: Filters,
): Filters {
  const { from, to } = filters;
  return from && to && from > to ? { ...filters, from: to, to: from } : filters;
}
