import type { TextWriter } from '@/types/files';
import type { SnapshotInfo } from '@/types/backup';
import type { BackupStore } from './types';

/** The few file operations that a cloud has to provide. */
export interface CloudFolder {
  names(): Promise<string[]>;
  stat(name: string): Promise<{ size: number; savedAt: number }>;
  /** A file that is already there stays as it was unless this succeeds. */
  put(name: string, content: TextWriter): Promise<void>;
  read: BackupStore['read'];
  remove(name: string): Promise<void>;
}

const SNAPSHOT_NAME = /^huefelt-backup-.+\.json$/;

/**
 * Each journal writes a file of its own. So even when a cloud is slow to list
 * another journal's snapshot, a write cannot land on it.
 */
export function snapshotName(id: string): string {
  return `huefelt-backup-${id}.json`;
}

function isAmong(snapshots: SnapshotInfo[], one: SnapshotInfo): boolean {
  return snapshots.some(
    ({ name, savedAt }) => name === one.name && savedAt === one.savedAt,
  );
}

export function snapshotsIn(
  folder: CloudFolder,
): Pick<BackupStore, 'latest' | 'write' | 'read'> {
  async function othersThan(own: string | null): Promise<SnapshotInfo[]> {
    const others: SnapshotInfo[] = [];
    for (const name of await folder.names()) {
      if (name !== own && SNAPSHOT_NAME.test(name)) {
        const { size, savedAt } = await folder.stat(name);
        // An empty file is what an interrupted first write leaves.
        if (size > 0) {
          others.push({ name, savedAt });
        }
      }
    }
    return others.sort((a, b) => b.savedAt - a.savedAt);
  }

  return {
    read: folder.read,

    async latest({ name, superseded }) {
      const others = await othersThan(name);
      return others.find(other => !isAmong(superseded, other)) ?? null;
    },

    async write({ name, content, superseded }) {
      await folder.put(name, content);
      // Listed again, as another device may have written during a slow upload.
      const others = superseded.length > 0 ? await othersThan(name) : [];
      for (const other of others) {
        if (isAmong(superseded, other)) {
          await folder.remove(other.name);
        }
      }
    },
  };
}
