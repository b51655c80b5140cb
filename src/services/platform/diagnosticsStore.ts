import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import { toStorageError } from '@/services/db/failures';
import type { DiagnosticsStore } from '@/services/diagnostics/types';
import { DATABASE_LOCATION } from './databaseHost';

// A file and a connection of its own: nothing here waits for the journal, or the
// journal for it. With no fsync a write takes no noticeable time, and it still
// outlives the process.
const SETUP = [
  'PRAGMA synchronous = OFF',
  'PRAGMA secure_delete = ON',
  'CREATE TABLE IF NOT EXISTS log (id INTEGER PRIMARY KEY, json TEXT NOT NULL)',
];

let connection: NitroSQLiteConnection | null = null;

function execute(statement: string, params?: string[]): string | null {
  const isNew = connection === null;
  const db = (connection ??= open({
    name: 'diagnostics.sqlite',
    location: DATABASE_LOCATION,
  }));
  try {
    if (isNew) {
      SETUP.forEach(step => db.execute(step));
    }
    return (
      db.execute<{ json: string }>(statement, params).rows.item(0)?.json ?? null
    );
  } catch (error) {
    connection = null;
    // Unlike the journal, a damaged log is not worth keeping.
    if (toStorageError(error).code === 'corrupt') {
      db.delete();
    } else {
      db.close();
    }
    throw error;
  }
}

export const diagnosticsStore: DiagnosticsStore = {
  read: () => execute('SELECT json FROM log'),
  write(text) {
    execute('REPLACE INTO log VALUES (1, ?)', [text]);
  },
};
