import { lookOf, type IconName } from '@/theme';
import type { Tag } from '@/types/journal';
import type { SearchFilters } from '@/types/search';
import type { LocalDate } from '@/types/time';
import { emotionOf } from '@/utils/emotions/catalogue';
import { ANY_DATE, describeDates } from './dateRanges';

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
