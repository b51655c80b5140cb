import type { AppActivity, Haptics, SecureStore } from '@/types/device';
import type { Files } from '@/types/files';
import { createJournal } from './journal';
import type { Journal } from './journal/types';
import { createLock, type Authenticator, type Lock } from './lock';
import { createSettings, type SettingsService } from './settings';
import { createStorage, type DatabaseHost, type Storage } from './storage';

/** All that the services need from a platform. */
export interface Adapters {
  appActivity: AppActivity;
  authenticator: Authenticator;
  databaseHost: DatabaseHost;
  files: Files;
  haptics: Haptics;
  secureStore: SecureStore;
}

export interface Services extends Pick<Adapters, 'appActivity' | 'haptics'> {
  journal: Journal;
  lock: Lock;
  settings: SettingsService;
  storage: Storage;
}

/** Joins the services together and starts them. Each takes what it needs of those before it. */
export function createServices(adapters: Adapters): Services {
  const { appActivity, haptics } = adapters;
  const storage = createStorage(adapters);
  const data = {
    storage,
    settings: createSettings(storage),
    journal: createJournal(storage),
  };
  const lock = createLock({ ...adapters, ...data });

  void storage.start();
  lock.start();

  return { ...data, lock, appActivity, haptics };
}
