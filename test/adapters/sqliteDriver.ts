import BetterSqlite from 'better-sqlite3';

/** SQLite's words for the failures that tests inject. */
export const FAULTS = {
  io: 'disk I/O error',
  full: 'database or disk is full',
  corrupt: 'database disk image is malformed',
  busy: 'database is locked',
  readonly: 'attempt to write a readonly database',
};

function bind(value) {
  if (value !== null && !['string', 'number'].includes(typeof value)) {
    throw new Error(`Cannot bind a parameter of type ${typeof value}`);
  }
  return Number.isSafeInteger(value) ? BigInt(value) : value;
}

// better-sqlite3 takes `?1` for a name, where SQLite's own API takes it for a position.
function bindAll(statement, params) {
  const values = params.map(bind);
  return /\?\d/.test(statement)
    ? Object.fromEntries(values.map((value, index) => [index + 1, value]))
    : values;
}

function cutAtNul(row) {
  for (const column in row) {
    const end =
      typeof row[column] === 'string' ? row[column].indexOf('\0') : -1;
    if (end !== -1) {
      row[column] = row[column].slice(0, end);
    }
  }
  return row;
}

/**
 * SQLite as the phone's binding offers it: one statement a call, prepared afresh; no
 * `undefined`; no double-quoted literals; whole numbers bound as integers and read as
 * doubles; text read up to its first NUL; foreign keys off; errors with no code.
 */
export function openStrictSqlite(path) {
  const connection = new BetterSqlite(path, { timeout: 0 });
  connection.pragma('foreign_keys = OFF');
  return {
    execute(statement, params = []) {
      try {
        const prepared = connection.prepare(statement);
        const values = bindAll(statement, params);
        if (prepared.reader) {
          return prepared.all(values).map(cutAtNul);
        }
        prepared.run(values);
        return [];
      } catch (error) {
        throw new Error(error.message);
      }
    },
    close: () => connection.close(),
  };
}

/**
 * `intercept(hook)` calls `hook(statement, params)` before each statement, and
 * `intercept(null)` stops. A hook fails the statement by throwing, as in
 * `throw new Error(FAULTS.full)`, or holds it up by returning a promise.
 */
export function createTestDriver(path = ':memory:') {
  const sqlite = openStrictSqlite(path);
  let hook = null;
  return {
    async execute(statement, params) {
      if (hook) {
        await hook(statement, params);
      }
      return sqlite.execute(statement, params);
    },
    close: async () => sqlite.close(),
    intercept(next) {
      hook = next;
    },
  };
}
