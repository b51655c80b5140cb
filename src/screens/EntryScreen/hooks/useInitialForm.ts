import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useServices } from '@/contexts/ServicesContext';
import type { AllParams } from '@/types/navigation';
import { openNew, openStored, type InitialForm } from '@/utils/entry/entryForm';
import { stampAt } from '@/utils/time/stamps';

/**
 * Reads what the form starts from, once and never from the cache: an older copy
 * of a draft would be written back over the newer. Null if it has gone.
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

  return useQuery({
    queryKey: ['initialForm', id],
    gcTime: 0,
    async queryFn() {
      if (entryId) {
        const [draft, entry, tags] = await Promise.all([
          journal.draft(entryId),
          journal.entry(entryId),
          journal.tags(),
        ]);
        return openStored(draft, entry, { now, tags });
      }
      const tags = await journal.tags();
      return emotionId
        ? openNew({ id, emotionId, word, date }, { now, tags })
        : null;
    },
  });
}
