import type { Database } from '@/services/db/types';
import { entryRepo } from '@/services/repos/EntryRepo';
import { moodMatchRepo } from '@/services/repos/MoodMatchRepo';
import { revisionRepo } from '@/services/repos/RevisionRepo';
import { summaryRepo } from '@/services/repos/SummaryRepo';
import { tagRepo } from '@/services/repos/TagRepo';
import { isLocalDate, yearOf } from '@/utils/time/calendar';
import type { JournalReads } from './types';

const RECENT_ENTRIES = 150;

/** The finder knows the words of this many entries, the latest that have one. */
const TEACHING_ENTRIES = 2000;

export function createReads(
  db: Database,
): Omit<JournalReads, 'readAll' | 'drafts' | 'draft' | 'lastImport'> {
  const entries = entryRepo(db);
  const summary = summaryRepo(db);
  const tags = tagRepo(db);
  const revisions = revisionRepo(db);
  return {
    entry: entries.get,
    day: entries.onDay,
    cells: summary.cells,
    async onThisDay(date) {
      const firstYear = yearOf((await summary.overview()).firstDate ?? date);
      const dates = Array.from(
        { length: yearOf(date) - firstYear },
        (_, n) => `${firstYear + n}${date.slice(4)}`,
      );
      return (await summary.cellsOn(dates.filter(isLocalDate))).reverse();
    },
    overview: summary.overview,
    leafCounts: summary.leafCounts,
    recentLeaves: () => summary.latestLeaves(RECENT_ENTRIES),
    taughtWords: () => entries.taughtWords(TEACHING_ENTRIES),
    moodMatches: moodMatchRepo(db).all,
    revision: revisions.current,
    countChangedSince: revisions.countChangedSince,
    tags: tags.byRecentUse,
    tagSummaries: tags.summaries,
  };
}
