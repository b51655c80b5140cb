import type { ErasableDatabase } from '@/services/db/types';
import { revisionRepo } from '@/services/repos/RevisionRepo';
import { createSignal } from '@/utils/signal';
import type { Commit } from './commit';
import { createDeletion } from './deletion';
import { createDrafts } from './drafts';
import { createLastImport } from './lastImport';
import { createMerge } from './merge';
import { createReads } from './reads';
import { createSave } from './save';
import { createSnapshots } from './snapshots';
import { createTagWrites } from './tags';
import type { Journal, JournalChange, TagMerge } from './types';

export function createJournal({ db }: { db: ErasableDatabase }): Journal {
  const changed = createSignal<[JournalChange, TagMerge?]>();
  const snapshots = createSnapshots(db);

  const commit: Commit = async (changeOf, work, merged) => {
    const done = await db.transaction(async sql => {
      const result = await work(sql);
      const change =
        typeof changeOf === 'function' ? changeOf(result) : changeOf;
      if (change !== 'draft') {
        await revisionRepo(sql).advance();
      }
      return { result, change };
    });
    changed.emit([done.change, merged]);
    return done.result;
  };

  const drafts = createDrafts(db, commit, () => changed.emit(['draft']));

  return {
    ...createReads(db),
    ...createDeletion(commit, snapshots, drafts),
    ...createTagWrites(commit, snapshots),
    ...createMerge(db, commit, snapshots),
    ...createLastImport(db, commit, snapshots),
    save: createSave(commit, snapshots, drafts),
    readAll: snapshots.readAll,
    drafts: drafts.drafts,
    draft: drafts.draft,
    saveDraft: drafts.saveDraft,
    discardDraft: drafts.discardDraft,
    erase: (settingChanges = {}) =>
      snapshots.runExclusive(async () => {
        await db.erase(settingChanges);
        drafts.journalErased();
        changed.emit(['erased']);
      }),
    subscribe: listener => changed.subscribe(event => listener(...event)),
  };
}
