import { listSnapshots } from '@/services/backup/snapshotFiles';
import { textOf } from './files';

const bytesOf = text => new TextEncoder().encode(text);

/**
 * One device's way to a cloud in memory. Devices share a cloud by sharing `files`.
 * `before[operation]` runs ahead of each `latest`, `write`, `read` or `remove`,
 * `before.upload` once a snapshot's text is ready, and `afterUpload` once it is
 * stored: throw to fail the call, or return a promise to delay it. The names in
 * `unlisted` have not reached this device yet.
 */
export function createTestBackupStore(
  files = new Map<string, { text: string; savedAt: number }>(),
) {
  const before = {};

  async function describe(name) {
    const { text, savedAt } = files.get(name);
    return { name, size: bytesOf(text).length, savedAt };
  }

  const store = {
    place: 'drive' as const,
    files,
    before,
    afterUpload: undefined,
    unlisted: new Set(),
    writes: 0,
    connect: async () => true,
    disconnect: async () => {},

    async latest() {
      await before.latest?.();
      const names = [...files.keys()].filter(name => !store.unlisted.has(name));
      return listSnapshots(names, describe);
    },
    async write({ name, content }) {
      await before.write?.();
      const text = await textOf(content);
      await before.upload?.();
      files.set(name, { text, savedAt: Date.now() });
      store.writes++;
      await store.afterUpload?.(name);
      return describe(name);
    },
    async read(name, read) {
      await before.read?.();
      const bytes = bytesOf(files.get(name).text);
      return read({
        size: bytes.length,
        read: async (start, end) => bytes.slice(start, end),
      });
    },
    async remove(name) {
      await before.remove?.();
      files.delete(name);
    },
  };
  return store;
}
