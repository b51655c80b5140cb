import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Journal } from '@/services/journal/types';
import { sizeProblem } from '@/services/transfer/format';
import { writeJson } from '@/services/transfer/writeJson';
import { throwIfCancelled } from '@/utils/cancel';
import { SnapshotError } from './errors';

function refuseDamage(): never {
  throw new SnapshotError('damaged');
}

/**
 * Writes the JSON export for a backup, and gives its size in bytes. It rejects
 * unless import would accept all of the journal.
 */
export async function writeSnapshot(
  journal: Journal,
  append: (text: string) => Promise<void>,
  signal: AbortSignal,
): Promise<number> {
  let size = 0;
  await writeJson(
    journal,
    refuseDamage,
  )(async text => {
    throwIfCancelled(signal);
    size += utf8fromStringLoose(text).length;
    if (sizeProblem(size)) {
      throw new SnapshotError('too-large');
    }
    await append(text);
  });
  return size;
}
