import type { SettingsService } from '@/services/settings';
import type { SecureStore } from '@/types/device';

export interface LockFlag {
  /** On if either copy says so, or if encrypted storage cannot be read. */
  read(): Promise<boolean>;
  write(isEnabled: boolean): Promise<void>;
}

const KEY = 'lockEnabled';

/** The flag in encrypted storage, and its mirror in the database. */
export function lockFlag(
  secureStore: SecureStore,
  settings: SettingsService,
): LockFlag {
  const store = (isEnabled: boolean): Promise<void> =>
    isEnabled ? secureStore.set(KEY, 'true') : secureStore.remove(KEY);
  const mirror = (lockEnabled: boolean): Promise<void> =>
    settings.update({ lockEnabled });

  return {
    async read() {
      const [stored, mirrored] = await Promise.all([
        secureStore.get(KEY).then(
          value => value !== null,
          () => null,
        ),
        settings.read().then(
          ({ lockEnabled }) => lockEnabled,
          () => null,
        ),
      ]);
      // A lost copy is put back if it can be, so that there are two again.
      if (stored !== null && mirrored !== null && stored !== mirrored) {
        await (stored ? mirror(true) : store(true)).catch(() => {});
      }
      return stored !== false || mirrored === true;
    },

    async write(isEnabled) {
      await mirror(isEnabled);
      await store(isEnabled);
    },
  };
}
