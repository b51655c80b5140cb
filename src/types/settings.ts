import { DEFAULT_BACKUP_SETTINGS, type BackupSettings } from './backup';
import { DEFAULT_HOME_SETTINGS, type HomeSettings } from './home';
import type { Reminder } from './reminders';

export type ThemeChoice = 'system' | 'light' | 'dark';

/** The settings kept in the database. */
export interface Settings extends BackupSettings, HomeSettings {
  theme: ThemeChoice;
  diagnosticsEnabled: boolean;
  /** A mirror of the flag in encrypted storage. */
  lockEnabled: boolean;
  reminders: Reminder[];
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  diagnosticsEnabled: true,
  lockEnabled: false,
  reminders: [],
  ...DEFAULT_BACKUP_SETTINGS,
  ...DEFAULT_HOME_SETTINGS,
};
