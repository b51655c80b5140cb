import type { Factor, Finding } from '@/types/patterns';
import type { SearchFilters } from '@/types/search';
import { PARTS_OF_DAY } from '@/utils/time/partOfDay';

/** From Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const WEEKDAY_FACTORS = WEEKDAYS.map((weekday): Factor => ({
  kind: 'weekday',
  weekday,
}));

export const PART_OF_DAY_FACTORS = new Map(
  PARTS_OF_DAY.map(part => [part, { kind: 'partOfDay', part } as Factor]),
);

/** What finds each side of a comparison in Search. */
export type SideFilters = Record<
  'withFactor' | 'withoutFactor',
  Partial<SearchFilters>
>;

function filtersOfFactor(factor: Factor): SideFilters {
  switch (factor.kind) {
    case 'tag':
      return {
        withFactor: { tagIds: [factor.id] },
        withoutFactor: { withoutTagIds: [factor.id] },
      };
    case 'weekday':
      return {
        withFactor: { weekdays: [factor.weekday] },
        withoutFactor: {
          weekdays: WEEKDAYS.filter(other => other !== factor.weekday),
        },
      };
    case 'partOfDay':
      return {
        withFactor: { partsOfDay: [factor.part] },
        withoutFactor: {
          partsOfDay: [...PARTS_OF_DAY, null].filter(
            other => other !== factor.part,
          ),
        },
      };
  }
}

/** The filters that find a finding's entries, within its period. */
export function filtersOf(finding: Finding): SideFilters {
  const { withFactor, withoutFactor } = filtersOfFactor(finding.factor);
  const months = finding.monthsLeftOut > 0 ? finding.months : [];
  return {
    withFactor: { ...withFactor, months },
    withoutFactor: { ...withoutFactor, months },
  };
}
