import type {
  BackupPlace,
  BackupState,
  JournalFault,
  Obstacle,
} from '@/services/backup';
import { IMPORT_LIMIT_MB } from '@/services/transfer/format';
import { formatDate, formatTime } from '@/utils/time/format';
import { stampAt, wallDate } from '@/utils/time/stamps';

interface PlaceWords {
  on: string;
  off: string;
  /** How to remove a backup. */
  removal: string;
  /** What to try when no backup is found. */
  nothingFound: string;
}

const OFF_ON_A_PHONE =
  "While this is off, your journal goes to no cloud, not even in your phone's own backups";

export const PLACES: Record<BackupPlace, PlaceWords> = {
  icloud: {
    on: 'Keeps a copy in your iCloud',
    off: OFF_ON_A_PHONE,
    removal: 'delete the Huefelt folder in iCloud Drive',
    nothingFound:
      'Your iCloud shows no Huefelt backup. On a new phone it can take a few minutes to appear.',
  },
  drive: {
    on: 'Keeps a copy in your Google Drive',
    off: OFF_ON_A_PHONE,
    removal:
      "delete Huefelt's hidden app data under Settings, Manage apps on Google Drive's website",
    nothingFound: 'This Google account has no Huefelt backup.',
  },
  folder: {
    on: 'Keeps a copy in a folder that you choose',
    off: 'While this is off, your journal stays in this browser and goes to no cloud',
    removal: 'delete the huefelt-backup file in its folder',
    nothingFound: 'This folder has no huefelt-backup file.',
  },
};

/** What to do about each obstacle. */
export const OBSTACLE_ADVICE: Record<Obstacle, string> = {
  'icloud-off':
    "Sign in to iCloud in this device's settings, and turn on iCloud Drive for Huefelt.",
  'signed-out':
    'Sign in, and let Huefelt keep its own data in your Google Drive.',
  'no-folder':
    'Choose a folder that your computer syncs, such as iCloud Drive or Google Drive.',
  'folder-gone':
    "Huefelt can't open the backup folder any more. Choose it again, or another.",
  'no-access': 'Your browser needs your permission to use the folder again.',
  unsupported:
    "This browser can't use a folder. Use Export JSON to keep a copy, and Import JSON to bring one back.",
  other:
    'Check your connection and the free space in your cloud and on this device, then try again.',
};

/** Why backup has stopped. */
export const FAULT_REASONS: Record<JournalFault, string> = {
  damaged:
    'Part of your journal is damaged. Any earlier backup stays as it is, and an export holds every entry that can be read.',
  'too-large': `Your journal has passed ${IMPORT_LIMIT_MB} MB, which is more than Huefelt can restore. Any earlier backup stays as it is, and an export still holds every entry.`,
  'disk-full':
    'This device is out of storage space. Free some up and try again.',
  unreadable: "This device's storage could not be read or written. Try again.",
};

/** A date and time on this device's clock: "Mar 14, 2026, 8:00 PM". */
export function formatMoment(instant: number): string {
  const stamp = stampAt(instant);
  return `${formatDate(wallDate(stamp), 'short')}, ${formatTime(stamp)}`;
}

/** What to say of backups that this journal did not write. */
export function describeFound(count: number): { title: string; help: string } {
  return count === 1
    ? {
        title: 'A backup is already there',
        help: 'This journal is not backed up until you restore or replace it.',
      }
    : {
        title: `${count} backups are already there`,
        help: 'This journal is not backed up until you restore or replace each.',
      };
}

/** What keeps a backup from being made, if anything does. */
export function describeDelay(state: BackupState): string | undefined {
  switch (state.name) {
    case 'offline':
      return 'This device is offline. Huefelt will back up when it is online.';
    case 'found':
      return 'Another backup is already there. Restore or replace it first.';
    case 'failed':
      return OBSTACLE_ADVICE[state.obstacle];
    case 'stopped':
      return FAULT_REASONS[state.fault];
  }
}
