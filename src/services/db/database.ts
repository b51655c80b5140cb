import { Mutex, Semaphore } from 'async-mutex';
import { StorageError } from '@/utils/errors';
import type { Driver } from './driver';
import { isAlreadyRolledBack, toStorageError } from './failures';
import type { Database, Sql, SqlValue } from './types';

export interface Connection extends Database {
  /** Closes the driver, after the calls already made. */
  close(): Promise<void>;
}

export interface DatabaseListeners {
  /** Hears each statement that fails. */
  onFailure?(error: StorageError): void;
  /** Hears each call of `reportUnreadable`. */
  onUnreadable?(): void;
}

type Execute = Driver['execute'];

/** The permits of the read-write lock. A read takes one, and a write takes them all. */
const ALL_PERMITS = Number.MAX_SAFE_INTEGER;

const ignore = (): void => {};

/** Puts a read-write lock, transactions and classified errors in front of a driver. */
export function createDatabase(
  driver: Driver,
  { onFailure, onUnreadable = ignore }: DatabaseListeners = {},
): Connection {
  const lock = new Semaphore(ALL_PERMITS);
  /** Whether a `ROLLBACK` has failed. It is tried again before anything else runs. */
  let needsRollback = false;

  const sqlOver = (execute: Execute): Sql => ({
    all: <Row>(statement: string, params: readonly SqlValue[] = []) =>
      execute(statement, params) as Promise<Row[]>,
    run: (statement, params = []) => execute(statement, params).then(ignore),
    reportUnreadable: onUnreadable,
  });

  const execute: Execute = (statement, params) =>
    driver.execute(statement, params).catch((cause: unknown) => {
      if (statement === 'ROLLBACK' && isAlreadyRolledBack(cause)) {
        return [];
      }
      const error = toStorageError(cause);
      onFailure?.(error);
      throw error;
    });

  async function rollBack(): Promise<void> {
    needsRollback = true;
    await execute('ROLLBACK', []);
    needsRollback = false;
  }

  const withPermits =
    (weight: number) =>
    <Result>(task: () => Promise<Result>): Promise<Result> =>
      lock.runExclusive(
        () => (needsRollback ? rollBack().then(task) : task()),
        { weight },
      );
  const asReader = withPermits(1);
  const asWriter = withPermits(ALL_PERMITS);

  async function transact<Result>(
    work: (sql: Sql) => Promise<Result>,
  ): Promise<Result> {
    // Statements run one by one, and none after a failure: it might find the
    // transaction gone, and be committed on its own.
    const statements = new Mutex();
    let refusal: unknown = null;
    let isOver = false;
    const sql = sqlOver((statement, params) =>
      statements.runExclusive(async () => {
        if (refusal || isOver) {
          throw refusal ?? new StorageError('closed');
        }
        return execute(statement, params).catch((error: unknown) => {
          refusal = error;
          throw error;
        });
      }),
    );

    await sql.run('BEGIN IMMEDIATE');
    try {
      const result = await work(sql);
      await sql.run('COMMIT');
      isOver = true;
      return result;
    } catch (error) {
      isOver = true;
      await statements.runExclusive(rollBack).catch(ignore);
      throw error;
    }
  }

  return {
    // Reads go to the driver together, so that a screen's answers arrive in one redraw.
    ...sqlOver((...call) => asReader(() => execute(...call))),
    run: sqlOver((...call) => asWriter(() => execute(...call))).run,
    transaction: work => asWriter(() => transact(work)),
    close: () => asWriter(driver.close),
  };
}
