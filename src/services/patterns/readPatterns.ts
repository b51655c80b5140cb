import type { Database } from '@/services/db/types';
import type { Journal } from '@/services/journal/types';
import { patternRepo } from '@/services/repos/PatternRepo';
import type { Patterns } from '@/types/patterns';
import type { DateRange } from '@/types/time';
import { startAnalysis } from '@/utils/patterns/analyse';
import { readInSteps } from './readInSteps';

export function readPatterns(
  { db, journal }: { db: Database; journal: Journal },
  range: DateRange,
  signal?: AbortSignal,
): Promise<Patterns> {
  return readInSteps(journal, signal, async pause => {
    const analysis = startAnalysis(range, await journal.tags());
    await patternRepo(db).readFacts(range, entries => {
      analysis.add(entries);
      return pause();
    });
    return analysis.finish(pause);
  });
}
