import type {
  Context,
  Crash,
  Timing,
  UsageEvent,
} from '@/services/diagnostics/types';
import type { StorageCode } from '@/utils/errors';

type ValuesOf<Event> = Event extends unknown
  ? Event[Exclude<keyof Event, 'name'>]
  : never;

export type UsageValue = ValuesOf<UsageEvent>;

export const TITLES: Record<UsageEvent['name'] | Timing['operation'], string> =
  {
    app_opened: 'App opened',
    entry_saved: 'Entries saved',
    entry_deleted: 'Entries deleted',
    entry_restored: 'Deletes undone',
    tag_changed: 'Tags changed',
    search_run: 'Searches',
    patterns_opened: 'Patterns opened',
    export_run: 'Exports',
    import_run: 'Imports',
    backup_run: 'Backups',
    setting_changed: 'Settings changed',
    journal_erased: 'Journal erased',
    screen_opened: 'Screens opened',
    launch: 'Time to start',
    save: 'Time to save',
    search: 'Time to search',
  };

export const VALUES: Record<UsageValue, string> = {
  Year: 'Home',
  YearPicture: 'Year picture',
  OnThisDay: 'On this day',
  Month: 'Month',
  Day: 'Day',
  Wheel: 'Wheel',
  Entry: 'Entry form',
  Search: 'Search',
  Insights: 'Insights',
  Settings: 'Settings',
  Tags: 'Tags',
  Diagnostics: 'Diagnostics',
  About: 'About',
  Import: 'Import',
  Summary: 'Summary',
  Reminders: 'Reminders',
  wheel: 'From the wheel',
  finder: 'From “Find a feeling”',
  again: 'From “Log again”',
  insights: 'From Insights',
  reminder: 'From a reminder',
  link: 'From a shortcut or link',
  draft: 'From a draft',
  edit: 'As an edit',
  created: 'Created',
  renamed: 'Renamed',
  merged: 'Merged',
  deleted: 'Deleted',
  keyword: 'By keyword',
  filters: 'By filters',
  both: 'By keyword and filters',
  json: 'JSON',
  csv: 'CSV',
  file: 'From a file',
  backup: 'From a backup',
  done: 'Finished',
  cancelled: 'Cancelled',
  refused: 'Not accepted',
  failed: 'Failed',
  offline: 'Put off while offline',
  conflict: 'Found another backup',
  theme: 'Theme',
  splitCells: 'Split cells',
  lockEnabled: 'Biometric lock',
  backupEnabled: 'Cloud backup',
};

export const CRASH_KINDS: Record<Crash['kind'], string> = {
  render: 'A screen failed to draw',
  uncaught: 'An unexpected error',
  fatal: 'The app had to close',
  promise: 'A task did not finish',
  storage: 'A storage failure',
};

export const STORAGE_CAUSES: Record<StorageCode, string> = {
  full: 'No space left',
  io: 'Could not read or write',
  corrupt: 'Damaged file',
  busy: 'Busy',
  readonly: 'Not accepting changes',
  closed: 'Not open',
  unknown: 'Unknown',
};

export const PLATFORMS: Record<Context['platform'], string> = {
  ios: 'on iOS',
  android: 'on Android',
  web: 'in browser version',
};
