import type { Journal } from '@/services/journal/types';
import { fold } from '@/utils/text/fold';

export interface FoldedTag {
  id: string;
  name: string;
}

/** Gives a reader of the tags with their names folded. They are read once after a change, not at every keystroke. */
export function cacheFoldedTags(
  journal: Pick<Journal, 'tags' | 'subscribe'>,
): () => Promise<FoldedTag[]> {
  let cache: { tags?: FoldedTag[] } = {};
  journal.subscribe(() => (cache = {}));

  // A read that a change overtakes goes into a cache that has been dropped.
  return async () =>
    (cache.tags ??= (await journal.tags()).map(({ id, name }) => ({
      id,
      name: fold(name).trim(),
    })));
}
