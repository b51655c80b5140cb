import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useServices } from '@/contexts/ServicesContext';
import { useJournal } from '@/hooks/useJournal';
import type { Tag } from '@/types/journal';
import type { AllParams } from '@/types/navigation';
import { openNew, openStored, type InitialForm } from '@/utils/entry/entryForm';
import { stampAt } from '@/utils/time/stamps';

/**
 * What the form starts from, read once, or null if it has gone. A draft never comes
 * from the cache, since an older copy would be written back over the newer.
 */
export function useInitialForm({
  entryId,
  emotionId,
  word,
  date,
}: AllParams['Entry']): UseQueryResult<InitialForm | null> {
  const { journal } = useServices();
  const [{ id, now }] = useState(() => ({
    id: uuid(),
    now: stampAt(Date.now()),
  }));
  const cachedTags = useJournal('tags', [], { notifyOnChangeProps: [] });
  const freshTags = cachedTags.isStale ? undefined : cachedTags.data;

  const newForm = (tags: Tag[]): InitialForm | null =>
    emotionId ? openNew({ id, emotionId, word, date }, { now, tags }) : null;

  return useQuery({
    queryKey: ['initialForm', id],
    gcTime: 0,
    initialData: () => (freshTags && !entryId ? newForm(freshTags) : undefined),
    async queryFn() {
      if (!entryId) {
        return newForm(await journal.tags());
      }
      const [draft, entry, tags] = await Promise.all([
        journal.draft(entryId),
        journal.entry(entryId),
        journal.tags(),
      ]);
      return openStored(draft, entry, { now, tags });
    },
  });
}
