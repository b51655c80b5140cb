import sqlite3InitModule, { type Sqlite3Static } from '@sqlite.org/sqlite-wasm';

let hitQuota = false;

/** Whether the browser has refused a write for lack of space since this was last asked. */
export function takeQuotaFailure(): boolean {
  const result = hitQuota;
  hitQuota = false;
  return result;
}

Object.assign(globalThis, {
  sqlite3ApiConfig: {
    disable: { vfs: { kvvfs: true, opfs: true, 'opfs-wl': true } },
    // It would print each failed statement to the console.
    warn() {},
    // SQLite calls every failed write an I/O error. Only its log has the cause.
    error(...details: unknown[]) {
      hitQuota ||= details.some(
        detail =>
          detail instanceof DOMException &&
          detail.name === 'QuotaExceededError',
      );
    },
  },
});

export const engine: Promise<Sqlite3Static> = sqlite3InitModule();
