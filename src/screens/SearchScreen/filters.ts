import { lookOf, type IconName } from '@/theme';
import type { Tag } from '@/types/journal';
import type { SearchFilters } from '@/types/search';
import type { LocalDate } from '@/types/time';
import { emotionOf } from '@/utils/emotions/catalogue';
import { ANY_DATE, describeDates } from './dateRanges';
import {
  describeChosen,
  describeMonths,
  PART_OF_DAY_CHOICES,
  weekdayChoices,
} from './timeFilters';

export type FilterKind = 'emotion' | 'tag' | 'date';

export type ChangeFilters = (changes: Partial<SearchFilters>) => void;

/** What each of the three sheets is given. */
export interface FilterSheetProps {
  filters: SearchFilters;
  onChange: ChangeFilters;
  onClose: () => void;
}

/** A filter that is on, as its chip shows it. */
export interface ActiveFilter {
  key: string;
  label: string;
  icon: IconName;
  /** The change that takes it off. */
  removal: Partial<SearchFilters>;
}

/** The list with a value added, or taken out if it was there. */
export function toggled<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

export function activeFilters(
  filters: SearchFilters,
  tags: readonly Tag[],
  today: LocalDate,
): ActiveFilter[] {
  const { months, weekdays, partsOfDay } = filters;
  const dates = describeDates(filters, today);
  const tagName = (id: string): string =>
    tags.find(tag => tag.id === id)?.name ?? '…';
  const chipForEach = (
    name: 'emotionIds' | 'tagIds' | 'withoutTagIds',
    look: (id: string) => Pick<ActiveFilter, 'label' | 'icon'>,
  ): ActiveFilter[] =>
    filters[name].map(id => ({
      ...look(id),
      key: name + id,
      removal: { [name]: toggled(filters[name], id) },
    }));
  const chipForAll = (
    name: 'months' | 'weekdays' | 'partsOfDay',
    icon: IconName,
    describe: () => string,
  ): ActiveFilter[] =>
    filters[name].length > 0
      ? [{ key: name, label: describe(), icon, removal: { [name]: [] } }]
      : [];
  const dateChips: ActiveFilter[] = dates
    ? [
        {
          key: 'dates',
          label: dates,
          icon: 'calendar-range',
          removal: ANY_DATE,
        },
      ]
    : [];

  return [
    ...chipForEach('emotionIds', id => ({
      label: emotionOf(id).name,
      icon: lookOf(id).icon,
    })),
    ...chipForEach('tagIds', id => ({
      label: tagName(id),
      icon: 'tag-outline',
    })),
    ...chipForEach('withoutTagIds', id => ({
      label: `Without ${tagName(id)}`,
      icon: 'tag-off-outline',
    })),
    ...chipForAll('weekdays', 'calendar-week', () =>
      describeChosen(weekdays, weekdayChoices()),
    ),
    ...chipForAll('partsOfDay', 'clock-outline', () =>
      describeChosen(partsOfDay, PART_OF_DAY_CHOICES),
    ),
    ...dateChips,
    ...chipForAll('months', 'calendar-month', () => describeMonths(months)),
  ];
}
