import { StorageError } from '@/utils/errors';
import type { Driver } from './driver';
import { isAlreadyRolledBack, toStorageError } from './failures';
import type { Database, Sql, SqlValue } from './types';

export interface Connection extends Database {
  /** Waits for the calls already made. */
  close(): Promise<void>;
}

type Execute = Driver['execute'];

const ignore = (): void => {};

function sqlOver(execute: Execute): Sql {
  return {
    all: <Row>(statement: string, params: readonly SqlValue[] = []) =>
      execute(statement, params) as Promise<Row[]>,
    run: (statement, params = []) => execute(statement, params).then(ignore),
  };
}

/** Puts one queue, transactions and classified errors in front of a driver. */
export function createDatabase(
  driver: Driver,
  onFailure?: (error: StorageError) => void,
): Connection {
  let everyCall: Promise<void> = Promise.resolve();
  let lastWrite = everyCall;
  let owesRollback = false;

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
    owesRollback = true;
    await execute('ROLLBACK', []);
    owesRollback = false;
  }

  function after<Result>(
    earlier: Promise<void>,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const result = earlier.then(() =>
      owesRollback ? rollBack().then(task) : task(),
    );
    everyCall = Promise.allSettled([everyCall, result]).then(ignore);
    return result;
  }

  function alone<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = after(everyCall, task);
    lastWrite = everyCall;
    return result;
  }

  async function transact<Result>(
    work: (sql: Sql) => Promise<Result>,
  ): Promise<Result> {
    // Each statement waits for the last to succeed. One that ran after a failure
    // might find the transaction gone, and be committed on its own.
    let last: Promise<unknown[]> = Promise.resolve([]);
    let isOver = false;
    const sql = sqlOver((statement, params) => {
      last = last.then(() =>
        isOver
          ? Promise.reject(new StorageError('closed'))
          : execute(statement, params),
      );
      return last;
    });

    await sql.run('BEGIN IMMEDIATE');
    try {
      const result = await work(sql);
      await sql.run('COMMIT');
      isOver = true;
      return result;
    } catch (error) {
      isOver = true;
      await last.catch(ignore);
      await rollBack().catch(ignore);
      throw error;
    }
  }

  return {
    // Reads go to the driver together, so that a screen's answers arrive in one redraw.
    all: sqlOver((...call) => after(lastWrite, () => execute(...call))).all,
    run: sqlOver((...call) => alone(() => execute(...call))).run,
    transaction: work => alone(() => transact(work)),
    close: () => alone(driver.close),
  };
}
