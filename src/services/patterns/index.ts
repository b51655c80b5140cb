import type { Database } from '@/services/db/types';
import type { Journal } from '@/services/journal/types';
import type { Patterns } from '@/types/patterns';
import type { DateRange } from '@/types/time';

export interface PatternsService {
  /** Fetches the code, so that the first read need not wait for it. */
  preload(): Promise<unknown>;
  /** Works in short steps, so that taps and saves get their turn, and rejects at the next step once `signal` is aborted. */
  read(range: DateRange, signal?: AbortSignal): Promise<Patterns>;
}

/** The statistics are not loaded at launch. */
export function createPatterns(needs: {
  db: Database;
  journal: Journal;
}): PatternsService {
  const load = (): Promise<typeof import('./readPatterns')> =>
    import('./readPatterns');
  return {
    preload: load,
    read: async (range, signal) =>
      (await load()).readPatterns(needs, range, signal),
  };
}
