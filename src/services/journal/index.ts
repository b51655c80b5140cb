import type { Database, Sql } from '@/services/db/types';
import { draftRepo } from '@/services/repos/DraftRepo';
import { entryRepo } from '@/services/repos/EntryRepo';
import { withBulkIndexing } from '@/services/repos/searchIndex';
import { tagRepo } from '@/services/repos/TagRepo';
import { createSignal } from '@/utils/signal';
import type { Commit } from './commit';
import { createDrafts } from './drafts';
import { createEntryWrites } from './entries';
import { createMerge } from './merge';
import { createReads } from './reads';
import { createSnapshots } from './snapshots';
import { createTagWrites } from './tags';
import type { Journal, JournalChange } from './types';

function eraseAll(sql: Sql): Promise<void> {
  return withBulkIndexing(sql, async () => {
    await draftRepo(sql).removeAll();
    await tagRepo(sql).removeAll();
    await entryRepo(sql).removeAll();
  });
}

export function createJournal({ db }: { db: Database }): Journal {
  const changed = createSignal<JournalChange>();
  const snapshots = createSnapshots(db);

  const commit: Commit = async (change, work) => {
    const result = await db.transaction(work);
    changed.emit(typeof change === 'function' ? change(result) : change);
    return result;
  };

  const drafts = createDrafts(db, commit, () => changed.emit('draft'));

  return {
    ...createReads(db),
    ...createEntryWrites(commit, snapshots, drafts),
    ...createTagWrites(commit, snapshots),
    ...createMerge(db, commit, snapshots),
    readAll: snapshots.readAll,
    drafts: drafts.drafts,
    draft: drafts.draft,
    saveDraft: drafts.saveDraft,
    discardDraft: drafts.discardDraft,
    erase: () =>
      snapshots.between(() =>
        commit('erased', eraseAll).then(drafts.journalErased),
      ),
    subscribe: changed.subscribe,
  };
}
