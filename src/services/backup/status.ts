import * as z from 'zod/mini';
import type { SecureStore } from '@/types/device';
import { OBSTACLES } from './CloudError';

const KEY = 'backup';

const statusSchema = z.object({
  phase: z.enum(['off', 'idle', 'running', 'failed']),
  lastBackupAt: z.nullable(z.number()),
  /** The journal holds a change that the snapshot lacks. */
  pending: z.boolean(),
  /** A backup is waiting for the connection to return. */
  offline: z.boolean(),
  obstacle: z.nullable(z.enum(OBSTACLES)),
  /** Another journal's snapshot. Nothing is written until the user decides about it. */
  found: z.nullable(z.object({ name: z.string(), savedAt: z.number() })),
  /** The file that this device began. A database copied from another device names that one's. */
  deviceFile: z.nullable(z.string()),
});

export type BackupStatus = z.infer<typeof statusSchema>;

export const OFF: BackupStatus = {
  phase: 'off',
  lastBackupAt: null,
  pending: false,
  offline: false,
  obstacle: null,
  found: null,
  deviceFile: null,
};

export interface StatusKeeper {
  load(): Promise<BackupStatus>;
  save(status: BackupStatus): Promise<void>;
}

/**
 * Keeps the status in encrypted storage. Neither call rejects: without a status
 * the worst that follows is one more backup, or one more question.
 */
export function statusKeeper(secureStore: SecureStore): StatusKeeper {
  let saving = Promise.resolve();
  return {
    async load() {
      try {
        return statusSchema.parse(
          JSON.parse((await secureStore.get(KEY)) ?? ''),
        );
      } catch {
        return OFF;
      }
    },

    save(status) {
      saving = saving
        .then(() => secureStore.set(KEY, JSON.stringify(status)))
        .catch(() => {});
      return saving;
    },
  };
}
