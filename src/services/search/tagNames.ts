import type { Journal } from '@/services/journal/types';
import { withFoldedName, type Named } from './conditions';

/** The tags' folded names. They are read once after a change, not at every keystroke. */
export function rememberTagNames(
  journal: Pick<Journal, 'tags' | 'subscribe'>,
): () => Promise<Named[]> {
  let memory: { names?: Named[] } = {};
  journal.subscribe(() => (memory = {}));

  // A read that a change overtakes goes into a memory that has been dropped.
  return async () =>
    (memory.names ??= (await journal.tags()).map(withFoldedName));
}
