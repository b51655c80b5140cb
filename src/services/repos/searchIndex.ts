import { SEARCH_TRIGGERS } from '@/services/db/schema/searchIndex';
import type { Sql } from '@/services/db/types';

/**
 * Runs `work` without indexing row by row, then builds the index afresh, which
 * leaves none of the old text in it. Call it inside a transaction, whose
 * rollback brings the triggers back if `work` fails.
 */
export async function withBulkIndexing<Result>(
  sql: Sql,
  work: () => Promise<Result>,
): Promise<Result> {
  for (const name of Object.keys(SEARCH_TRIGGERS)) {
    await sql.run(`DROP TRIGGER ${name}`);
  }
  const result = await work();
  await sql.run("INSERT INTO note_index (note_index) VALUES ('rebuild')");
  for (const trigger of Object.values(SEARCH_TRIGGERS)) {
    await sql.run(trigger);
  }
  return result;
}
