import type { ListedEntry } from '@/types/journal';
import type { Printer } from '@/types/printer';
import type { DateRange } from '@/types/time';
import type { SummaryFigures } from '@/utils/summary/types';
import type { SummarySources } from './reads';

/** What a summary is made from, and its way out. A read that is past a limit rejects with a `RuleError`. */
export interface SummaryService extends Printer {
  figures(range: DateRange, signal?: AbortSignal): Promise<SummaryFigures>;
  /** In time order. Notes and own words come only if they are asked for. */
  entries(
    range: DateRange,
    withNotes: boolean,
    signal?: AbortSignal,
  ): Promise<ListedEntry[]>;
}

/** The reads load on first use. */
export function createSummary(
  needs: SummarySources & { printer: Printer },
): SummaryService {
  return {
    figures: async (...request) =>
      (await import('./reads')).readFigures(needs, ...request),
    entries: async (...request) =>
      (await import('./reads')).readEntries(needs, ...request),
    print: needs.printer.print,
  };
}
