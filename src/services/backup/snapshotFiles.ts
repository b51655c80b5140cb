import { v4 as uuid } from 'uuid';
import type { SnapshotInfo } from '@/types/backup';

/**
 * Every snapshot gets a name of its own, so no write can land on another file:
 * not when a cloud lists late, nor when two phones are copies of each other.
 */
export function newSnapshotName(): string {
  return `huefelt-backup-${uuid().slice(-12)}.json`;
}

export function isSnapshotName(name: string): boolean {
  return /^huefelt-backup-.+\.json$/.test(name);
}

export function newestFirst(snapshots: SnapshotInfo[]): SnapshotInfo[] {
  return [...snapshots].sort((a, b) => b.savedAt - a.savedAt);
}

/** The snapshots among a folder's files, newest first. */
export async function listSnapshots(
  names: string[],
  describe: (name: string) => Promise<SnapshotInfo>,
): Promise<SnapshotInfo[]> {
  const snapshots: SnapshotInfo[] = [];
  for (const name of names.filter(isSnapshotName)) {
    snapshots.push(await describe(name));
  }
  return newestFirst(snapshots);
}
