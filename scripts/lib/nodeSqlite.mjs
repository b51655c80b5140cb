import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fingerprint, holds, inProject, run } from './project.mjs';

const NITRO = 'node_modules/react-native-nitro-sqlite';
const SOURCE = `${NITRO}/cpp/sqlite`;

/** Where the phones' compile options stand: the library's, and Huefelt's own. */
const OPTION_FILES = [
  `${NITRO}/RNNitroSQLite.podspec`,
  'android/gradle.properties',
];

const read = file => readFileSync(inProject(file), 'utf8');

/** Writes SQLite's source with the phones' options defined at its top. */
function writeAmalgamation(folder) {
  const options = OPTION_FILES.flatMap(file => [
    ...read(file).matchAll(/-D(SQLITE_\w+)=(\d+)/g),
  ]);
  const defines = options.map(
    ([, name, value]) => `#define ${name} ${value}\n`,
  );
  mkdirSync(folder, { recursive: true });
  writeFileSync(
    inProject(folder, 'sqlite3.c'),
    defines.join('') + read(`${SOURCE}/sqlite3.c`),
  );
  copyFileSync(inProject(SOURCE, 'sqlite3.h'), inProject(folder, 'sqlite3.h'));
}

/**
 * Builds SQLite's binding for Node, unless it is there. It is built on the SQLite
 * that phones get, so that the tests and the benchmark run on that.
 */
export function ensureNodeSqlite() {
  const record = inProject('node_modules/better-sqlite3/build/.inputs');
  const inputs = fingerprint([`${SOURCE}/sqlite3.h`, ...OPTION_FILES]);
  if (holds(record, inputs)) {
    return;
  }
  console.log('Building SQLite…');
  const folder = inProject('.cache/sqlite');
  writeAmalgamation(folder);
  const isBuilt = run('npm rebuild better-sqlite3 --loglevel=error', {
    npm_config_build_from_source: 'true',
    GYP_DEFINES: `sqlite3="${folder}"`,
  });
  if (!isBuilt) {
    console.error(
      'better-sqlite3 could not be built. It needs Python, make and a C++ compiler.',
    );
    process.exit(1);
  }
  writeFileSync(record, inputs);
}
