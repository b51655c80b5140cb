import type { Settings } from '@/types/settings';
import { createSignal } from '@/utils/signal';
import type { Database } from './db/types';
import { settingsRepo } from './repos/SettingsRepo';

export interface SettingsService {
  read(): Promise<Settings>;
  update(changes: Partial<Settings>): Promise<void>;
  /** Hears each `update` once it is stored. */
  subscribe(listener: (changes: Partial<Settings>) => void): () => void;
}

export function createSettings({ db }: { db: Database }): SettingsService {
  const repo = settingsRepo(db);
  const changed = createSignal<Partial<Settings>>();
  return {
    read: repo.read,
    subscribe: changed.subscribe,
    async update(changes) {
      await repo.write(changes);
      changed.emit(changes);
    },
  };
}
