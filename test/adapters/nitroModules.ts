import fs from 'node:fs';
import path from 'node:path';
import { openStrictSqlite } from './sqliteDriver';

/**
 * Stands in for `react-native-nitro-modules`, so that nitro-sqlite's own JavaScript runs
 * over a binding that fails as its C++ does. Set `nativeSqlite.root` to the folder that
 * holds the databases. `nativeSqlite.hook` is called before each statement, and may throw.
 */
export const nativeSqlite = { root: '', hook: null };

const connections = new Map();

const exception = (type, message) =>
  new Error(`[NativeNitroSQLiteException][${type}] ${message}`);

function connectionTo(name) {
  if (!connections.has(name)) {
    throw exception('UnableToAttachToDatabase', `${name} is not open`);
  }
  return connections.get(name);
}

function execute(name, statement, params) {
  const connection = connectionTo(name);
  try {
    nativeSqlite.hook?.(statement, params);
    return { results: connection.execute(statement, params) };
  } catch (error) {
    throw exception('SqlExecutionError', error.message);
  }
}

const HYBRID_OBJECTS = {
  NitroSQLiteOnLoad: { init() {} },
  NitroSQLite: {
    open(name, location = '') {
      const folder = path.join(nativeSqlite.root, location);
      try {
        if (connections.has(name)) {
          throw new Error(`Database ${name} is already open.`);
        }
        fs.mkdirSync(folder, { recursive: true });
        connections.set(name, openStrictSqlite(path.join(folder, name)));
      } catch (error) {
        throw exception('DatabaseCannotBeOpened', error.message);
      }
    },
    close(name) {
      connectionTo(name).close();
      connections.delete(name);
    },
    execute,
    executeAsync: async (...args) => execute(...args),
  },
};

export const NitroModules = {
  createHybridObject: name => HYBRID_OBJECTS[name],
};
