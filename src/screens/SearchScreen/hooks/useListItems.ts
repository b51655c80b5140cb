import { useMemo } from 'react';
import { listItemsOf, type ListItem } from '../listItems';
import { MOST_PAGES, type Pages } from './useResults';

/**
 * The list's rows. A page that is about to be let go leaves before the new one
 * arrives, since FlashList keeps its place only if the number of rows changes.
 */
export function useListItems(pages: Pages): ListItem[] {
  const held = pages.data?.pages;
  const isFull = held?.length === MOST_PAGES;
  const start = isFull && pages.isFetchingNextPage ? 1 : 0;
  const end = isFull && pages.isFetchingPreviousPage ? -1 : undefined;
  return useMemo(
    () => listItemsOf(held?.slice(start, end) ?? []),
    [held, start, end],
  );
}
