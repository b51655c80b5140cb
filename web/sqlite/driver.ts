import type {
  Database,
  SAHPoolUtil,
  Sqlite3Static,
  sqlite3_io_methods,
  WasmPointer,
} from '@sqlite.org/sqlite-wasm';
import type { FileDriver } from '@/services/storage';
import { engine, takeQuotaFailure } from './engine';

/** Asks the file's `xFileSize` method, since the pool tells a size only by reading the whole file. */
function sizeOf({ capi, wasm }: Sqlite3Static, db: Database): number {
  const out = wasm.alloc(8);
  try {
    db.checkRc(
      capi.sqlite3_file_control(
        db,
        'main',
        capi.SQLITE_FCNTL_FILE_POINTER,
        out,
      ),
    );
    const file = wasm.peekPtr(out);
    const methods = new capi.sqlite3_io_methods(
      new capi.sqlite3_file(file).$pMethods,
    ) as sqlite3_io_methods & { $xFileSize: WasmPointer };
    db.checkRc(wasm.functionEntry(methods.$xFileSize)!(file, out));
    return Number(wasm.peek64(out));
  } finally {
    wasm.dealloc(out);
  }
}

export async function openDriver(
  pool: SAHPoolUtil,
  path: string,
): Promise<FileDriver> {
  // The pool needs a place for the file, and one for its rollback journal.
  await pool.reserveMinimumCapacity(
    new Set([...pool.getFileNames(), path, `${path}-journal`]).size,
  );
  const db = new pool.OpfsSAHPoolDb(path);
  return {
    async execute(statement, params) {
      try {
        return db.selectObjects(statement, params.length ? params : undefined);
      } catch (error) {
        throw takeQuotaFailure()
          ? new Error('database or disk is full')
          : error;
      }
    },
    size: async () => sizeOf(await engine, db),
    close: async () => db.close(),
  };
}
