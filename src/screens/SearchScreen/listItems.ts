import type { SearchPage } from '@/services/search';
import type { ListedEntry } from '@/types/journal';
import type { LocalDate } from '@/types/time';

export type ListItem = { key: string } & (
  | { kind: 'top' }
  | { kind: 'day'; date: LocalDate }
  | { kind: 'entry'; entry: ListedEntry }
);

/**
 * Entries under their days' headings. The list holds its first visible item
 * still, so the newest end gets an item of its own: a new entry then arrives in
 * view instead of above it.
 */
export function listItemsOf(pages: readonly SearchPage[]): ListItem[] {
  const items: ListItem[] = pages[0]?.newer
    ? []
    : [{ kind: 'top', key: 'top' }];
  let date: LocalDate | undefined;
  for (const entry of pages.flatMap(({ entries }) => entries)) {
    if (entry.localDate !== date) {
      date = entry.localDate;
      items.push({ kind: 'day', key: date, date });
    }
    // With its time in the key, the list does not follow an entry moved to another day.
    items.push({ kind: 'entry', key: entry.occurredAt + entry.id, entry });
  }
  return items;
}
