import { lookOf, type IconName } from '@/theme';
import type { Tag } from '@/types/journal';
import type { SearchFilters } from '@/types/search';
import type { DateRange, LocalDate } from '@/types/time';
import { lastDays, yearOf, yearRange } from '@/utils/calendar';
import { emotionOf } from '@/utils/emotions';
import { formatDate } from '@/utils/format';

export type FilterKind = 'emotion' | 'tag' | 'date';

export type ChangeFilters = (changes: Partial<SearchFilters>) => void;

/** What each of the three sheets is given. */
export interface FilterSheetProps {
  filters: SearchFilters;
  onChange: ChangeFilters;
  onClose: () => void;
}

export interface ActiveFilter {
  kind: FilterKind;
  id: string;
  label: string;
  icon: IconName;
  /** The change that takes it off. */
  without: Partial<SearchFilters>;
}

export const ANY_DATE = { from: null, to: null };

export function datePresets(
  today: LocalDate,
): (DateRange & { label: string })[] {
  return [
    { label: 'Last 7 days', ...lastDays(7, today) },
    { label: 'Last 30 days', ...lastDays(30, today) },
    { label: 'This year', ...yearRange(yearOf(today)) },
    { label: 'Last year', ...yearRange(yearOf(today) - 1) },
  ];
}

/** A preset's name, or the dates themselves. */
export function describeDates(
  { from, to }: Pick<SearchFilters, 'from' | 'to'>,
  today: LocalDate,
): string | null {
  const [first, last] = [from, to].map(
    date => date && formatDate(date, 'short'),
  );
  if (first && last) {
    const preset = datePresets(today).find(
      range => range.from === from && range.to === to,
    );
    return preset?.label ?? (from === to ? first : `${first} to ${last}`);
  }
  if (first) {
    return `From ${first}`;
  }
  return last ? `Until ${last}` : null;
}

export function activeFilters(
  filters: SearchFilters,
  tags: readonly Tag[],
  today: LocalDate,
): ActiveFilter[] {
  const { emotionIds, tagIds } = filters;
  const dates = describeDates(filters, today);
  return [
    ...emotionIds.map<ActiveFilter>(id => ({
      kind: 'emotion',
      id,
      label: emotionOf(id).name,
      icon: lookOf(id).icon,
      without: { emotionIds: emotionIds.filter(other => other !== id) },
    })),
    ...tagIds.map<ActiveFilter>(id => ({
      kind: 'tag',
      id,
      label: tags.find(tag => tag.id === id)?.name ?? 'Tag',
      icon: 'tag-outline',
      without: { tagIds: tagIds.filter(other => other !== id) },
    })),
    ...(dates
      ? [
          {
            kind: 'date',
            id: 'dates',
            label: dates,
            icon: 'calendar-range',
            without: ANY_DATE,
          } as const,
        ]
      : []),
  ];
}
