import { createDatabase, type Connection } from '@/services/db/database';
import type { Driver } from '@/services/db/driver';
import type { SqlValue } from '@/services/db/types';
import { StorageError, type StorageCode } from '@/utils/errors';

interface Listeners {
  onFailure(code: StorageCode): void;
  /** A read met damage, so the journal can no longer be shown. */
  onCorruptRead(): void;
  /** A stored value could not be read back, in a file that is otherwise sound. */
  onUnreadable(): void;
}

/**
 * A connection that takes no more writes once it has met damage. A write that
 * meets it is only refused, which leaves its form on screen with the text in it.
 */
export function watchDamage(
  driver: Driver,
  { onFailure, onCorruptRead, onUnreadable }: Listeners,
): Connection {
  let damage: StorageError | null = null;
  const db = createDatabase(driver, {
    onUnreadable,
    onFailure(error) {
      if (error.code === 'corrupt') {
        damage = error;
      }
      onFailure(error.code);
    },
  });

  return {
    ...db,
    all: <Row>(statement: string, params?: readonly SqlValue[]) =>
      db.all<Row>(statement, params).catch((error: unknown) => {
        if (error instanceof StorageError && error.code === 'corrupt') {
          onCorruptRead();
        }
        throw error;
      }),
    run: (statement, params) =>
      damage ? Promise.reject(damage) : db.run(statement, params),
    transaction: work =>
      damage ? Promise.reject(damage) : db.transaction(work),
  };
}
