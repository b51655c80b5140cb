import type { Database } from '@/services/db/types';
import { entryRepo } from '@/services/repos/EntryRepo';
import { summaryRepo } from '@/services/repos/SummaryRepo';
import { tagRepo } from '@/services/repos/TagRepo';
import type { JournalReads } from './types';

const FAMILIAR_LEAVES = 6;
const ENTRIES_REMEMBERED = 150;

/**
 * The nth newest entry gives its leaf 1/n of a point. Fewer than six points are
 * given in all, so the leaf named last is always among the first six.
 */
function byFamiliarity(newestFirst: string[]): string[] {
  const points = new Map<string, number>();
  newestFirst.forEach((id, n) =>
    points.set(id, (points.get(id) ?? 0) + 1 / (n + 1)),
  );
  return [...points].sort((a, b) => b[1] - a[1]).map(([id]) => id);
}

export function createReads(
  db: Database,
): Omit<JournalReads, 'readAll' | 'drafts' | 'draft'> {
  const entries = entryRepo(db);
  const summary = summaryRepo(db);
  const tags = tagRepo(db);
  return {
    entry: entries.get,
    day: entries.onDay,
    cells: summary.cells,
    overview: summary.overview,
    leafCounts: summary.leafCounts,
    async familiarLeaves() {
      const latest = await summary.latestLeaves(ENTRIES_REMEMBERED);
      return byFamiliarity(latest).slice(0, FAMILIAR_LEAVES);
    },
    tags: tags.byRecentUse,
    tagSummaries: tags.summaries,
  };
}
