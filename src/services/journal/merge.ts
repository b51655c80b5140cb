import { stepOf } from '@/services/db/progress';
import type { Database, Sql } from '@/services/db/types';
import { entryRepo } from '@/services/repos/EntryRepo';
import { importRepo } from '@/services/repos/ImportRepo';
import { moodMatchRepo } from '@/services/repos/MoodMatchRepo';
import { tagRepo } from '@/services/repos/TagRepo';
import type { MergeOptions, MergeSummary, Progress } from '@/types/import';
import type { JournalData } from '@/types/journal';
import type { Commit } from './commit';
import { planMerge } from './merging/planMerge';
import type { Snapshots } from './snapshots';
import type { JournalMerge } from './types';

/** How much of a merge's time has passed when it starts to write. */
const PLANNED = 0.1;

async function merge(
  sql: Sql,
  data: JournalData,
  onProgress?: Progress,
  {
    takeLater = true,
    takeEdited = false,
    isUndoable,
    moodMatches = [],
  }: MergeOptions = {},
): Promise<MergeSummary> {
  const { entries, tags, summary } = await planMerge(
    sql,
    data,
    { takeLater, takeEdited },
    stepOf(onProgress, 0, PLANNED),
  );
  if (!isUndoable) {
    // Undoing an earlier import could remove entries that this backup has too.
    await importRepo(sql).forget();
  }
  const importId = isUndoable ? await importRepo(sql).begin() : undefined;
  await moodMatchRepo(sql).put(moodMatches);
  await tagRepo(sql).add(tags, importId);
  await entryRepo(sql).put(entries, {
    importId,
    onProgress: stepOf(onProgress, PLANNED, 1),
  });
  onProgress?.(1);
  return summary;
}

export function createMerge(
  db: Database,
  commit: Commit,
  snapshots: Snapshots,
): JournalMerge {
  return {
    entryIds: entryRepo(db).allIds,
    async previewMerge(data, onProgress) {
      const takeAll = { takeLater: true, takeEdited: true };
      return (await planMerge(db, data, takeAll, onProgress)).summary;
    },
    merge: (...given) =>
      snapshots.runExclusive(() =>
        commit('imported', sql => merge(sql, ...given)),
      ),
  };
}
