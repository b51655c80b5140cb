import { snapshotsIn } from '@/services/backup/snapshotsIn';
import { sourceOf, textOf } from './files';

/**
 * A cloud in memory, which several devices can share. `before[operation]` runs
 * ahead of each `names`, `put`, `read` or `remove`, and `afterPut` once a file is
 * stored: throw to fail the call, or return a promise to delay it.
 */
export function createTestBackupStore() {
  const files = new Map<string, { text: string; savedAt: number }>();
  const before = {};
  let clock = 0;

  const store = {
    place: 'drive' as const,
    files,
    before,
    afterPut: undefined,
    writes: 0,
    connect: async () => true,
    disconnect: async () => {},

    ...snapshotsIn({
      async names() {
        await before.names?.();
        return [...files.keys()];
      },
      async stat(name) {
        const { text, savedAt } = files.get(name);
        return { size: text.length, savedAt };
      },
      async put(name, content) {
        await before.put?.();
        const text = await textOf(content);
        clock = Math.max(clock + 1, Date.now());
        files.set(name, { text, savedAt: clock });
        store.writes++;
        await store.afterPut?.();
      },
      async read(name, read) {
        await before.read?.();
        return read(sourceOf(files.get(name).text));
      },
      async remove(name) {
        await before.remove?.();
        files.delete(name);
      },
    }),
  };
  return store;
}
