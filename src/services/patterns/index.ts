import type { Database } from '@/services/db/types';
import type { Journal } from '@/services/journal/types';
import type { Patterns } from '@/types/patterns';
import type { DateRange } from '@/types/time';

export interface PatternsService {
  /** Works in short steps, so that taps and saves get their turn, and rejects at the next step once `signal` is aborted. */
  read(range: DateRange, signal?: AbortSignal): Promise<Patterns>;
}

/** The statistics load on first use. */
export function createPatterns(needs: {
  db: Database;
  journal: Journal;
}): PatternsService {
  return {
    read: async (range, signal) =>
      (await import('./readPatterns')).readPatterns(needs, range, signal),
  };
}
