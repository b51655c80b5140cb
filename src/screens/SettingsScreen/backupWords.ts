import type { BackupPlace, BackupStatus, Obstacle } from '@/services/backup';
import { formatDate, formatTime } from '@/utils/time/format';
import { stampAt, wallDate } from '@/utils/time/stamps';

interface PlaceWords {
  on: string;
  off: string;
  /** How to remove a backup. */
  removal: string;
}

const OFF_ON_A_PHONE =
  "While this is off, your journal goes to no cloud, not even in your phone's own backups";

export const PLACES: Record<BackupPlace, PlaceWords> = {
  icloud: {
    on: 'Keeps a copy in your iCloud',
    off: OFF_ON_A_PHONE,
    removal: 'delete the Huefelt folder in iCloud Drive',
  },
  drive: {
    on: 'Keeps a copy in your Google Drive',
    off: OFF_ON_A_PHONE,
    removal:
      "delete Huefelt's hidden app data under Settings, Manage apps on Google Drive's website",
  },
  folder: {
    on: 'Keeps a copy in a folder that you choose',
    off: 'While this is off, your journal stays in this browser and goes to no cloud',
    removal: 'delete the huefelt-backup file in its folder',
  },
};

/** What to do about each obstacle, and the button that does it, if there is one. */
export const REMEDIES: Record<Obstacle, { advice: string; action?: string }> = {
  'icloud-off': {
    advice:
      "Sign in to iCloud in this device's settings, and turn on iCloud Drive for Huefelt.",
  },
  'signed-out': {
    advice: 'Sign in, and let Huefelt keep its own data in your Google Drive.',
    action: 'Sign in with Google',
  },
  'no-folder': {
    advice:
      'Choose a folder that your computer syncs, such as iCloud Drive or Google Drive.',
    action: 'Choose folder',
  },
  'no-access': {
    advice: 'Your browser needs your permission to use the folder again.',
    action: 'Allow access',
  },
  unsupported: {
    advice:
      "This browser can't write to a folder. Use Export JSON to keep a copy.",
  },
  other: {
    advice:
      'Your journal is safe on this device. Check your connection and free space, then try again.',
  },
};

export function formatMoment(instant: number): string {
  const stamp = stampAt(instant);
  return `${formatDate(wallDate(stamp), 'short')}, ${formatTime(stamp)}`;
}

export function describeLastBackup({ lastBackupAt }: BackupStatus): string {
  return lastBackupAt === null
    ? 'This journal has no backup yet'
    : `Last backup: ${formatMoment(lastBackupAt)}`;
}
