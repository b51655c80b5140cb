import type { AppActivity, Haptics, SecureStore } from '@/types/device';
import type { Files } from '@/types/files';
import type { DeviceLocale } from '@/types/locale';
import type { Printer } from '@/types/printer';
import { followClockSetting } from '@/utils/time/format';
import {
  createBackup,
  type Backup,
  type BackupStore,
  type Network,
} from './backup';
import {
  createDiagnostics,
  type DiagnosticsHost,
  type DiagnosticsService,
} from './diagnostics';
import { createErase, type Erase } from './erase';
import { createJournal } from './journal';
import type { Journal } from './journal/types';
import { createLock, type Authenticator, type Lock } from './lock';
import { createPictures, type Pictures, type ViewCapture } from './pictures';
import {
  createReminders,
  type ReminderHost,
  type Reminders,
} from './reminders';
import { createPatterns, type PatternsService } from './patterns';
import { createSearch, type Search } from './search';
import { createSettings, type SettingsService } from './settings';
import { createStorage, type DatabaseHost, type Storage } from './storage';
import { createSummary, type SummaryService } from './summary';
import { createTransfer, type Transfer } from './transfer';
import {
  createWheelRequests,
  type WheelLinks,
  type WheelRequests,
} from './wheelRequests';

/** All that the services need from a platform. */
export interface Adapters {
  appActivity: AppActivity;
  authenticator: Authenticator;
  backupStore: BackupStore;
  databaseHost: DatabaseHost;
  diagnosticsHost: DiagnosticsHost;
  files: Files;
  haptics: Haptics;
  locale: DeviceLocale;
  network: Network;
  reminderHost: ReminderHost;
  printer: Printer;
  secureStore: SecureStore;
  viewCapture: ViewCapture;
  wheelLinks: WheelLinks;
}

export interface Services extends Pick<
  Adapters,
  'appActivity' | 'haptics' | 'locale'
> {
  backup: Backup;
  diagnostics: DiagnosticsService;
  erase: Erase;
  journal: Journal;
  lock: Lock;
  pictures: Pictures;
  reminders: Reminders;
  patterns: PatternsService;
  search: Search;
  settings: SettingsService;
  storage: Storage;
  summary: SummaryService;
  transfer: Transfer;
  wheelRequests: WheelRequests;
}

/** Builds the services and starts them. Each takes what it needs of those before it. */
export function createServices(adapters: Adapters): Services {
  followClockSetting(adapters.locale);
  const storage = createStorage(adapters);
  const settings = createSettings(storage);
  const journal = createJournal(storage);
  const search = createSearch({ db: storage.db, journal });
  const patterns = createPatterns({ db: storage.db, journal });
  const summary = createSummary({ ...adapters, journal, patterns, search });

  const base = { ...adapters, storage, settings, journal };
  const diagnostics = createDiagnostics(base);
  const lock = createLock(base);
  const reminders = createReminders(base);
  const wheelRequests = createWheelRequests({ ...base, lock });
  const transfer = createTransfer({ ...base, diagnostics });
  const backup = createBackup({ ...base, diagnostics, transfer });

  // First, so that it hears whatever fails next.
  diagnostics.start();
  void storage.start();
  lock.start();
  transfer.start();
  backup.start();
  reminders.start();

  const { appActivity, haptics, locale } = adapters;
  return {
    appActivity,
    backup,
    diagnostics,
    erase: createErase({ ...base, backup }),
    haptics,
    journal,
    locale,
    lock,
    pictures: createPictures(adapters),
    reminders,
    patterns,
    search,
    settings,
    storage,
    summary,
    transfer,
    wheelRequests,
  };
}
