import { engine } from '../../web/sqlite/engine';

/** SQLite's wasm build on `:memory:`, in the page itself. */
export const memoryDatabaseHost = {
  claim: async () => true,
  list: async () => [],
  mark: async () => {},
  async open() {
    const db = new (await engine).oo1.DB(':memory:');
    return {
      execute: async (statement, params) =>
        db.selectObjects(statement, params.length ? params : undefined),
      size: async () =>
        db.selectValue(
          'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size',
        ),
      close: async () => db.close(),
    };
  },
};
