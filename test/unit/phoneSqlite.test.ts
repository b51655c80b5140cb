import { readFileSync } from 'node:fs';
import { openStrictSqlite } from '../adapters/sqliteDriver';

test('every test of the repos and migrations runs on the SQLite that phones get, with their options', () => {
  const [, shipped] = readFileSync(
    'node_modules/react-native-nitro-sqlite/cpp/sqlite/sqlite3.h',
    'utf8',
  ).match(/#define SQLITE_SOURCE_ID +"(.+)"/);
  const { execute } = openStrictSqlite(':memory:');
  expect(execute('SELECT sqlite_source_id() AS id')).toEqual([{ id: shipped }]);

  const options = execute('PRAGMA compile_options').flatMap(Object.values);
  expect(options).toContain('DQS=0');
  // The binding itself needs the first.
  expect(options.filter(name => name.startsWith('ENABLE_'))).toEqual([
    'ENABLE_COLUMN_METADATA',
    'ENABLE_FTS5',
  ]);
});
