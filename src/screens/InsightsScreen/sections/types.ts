import type { Patterns } from '@/types/patterns';
import type { SearchFilters } from '@/types/search';
import type { ShownPeriod } from '../hooks/usePeriod';

/** What each section of the Patterns half is given. */
export interface PatternSectionProps {
  period: ShownPeriod;
  patterns: Patterns;
  /** Opens Search on those of the period's entries that the filters match. */
  onOpen: (filters: Partial<SearchFilters>) => void;
}
