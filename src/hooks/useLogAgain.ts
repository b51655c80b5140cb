import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutateFunction,
} from '@tanstack/react-query';
import { JOURNAL_KEY } from '@/constants/queryKeys';
import { useServices } from '@/contexts/ServicesContext';
import type { Services } from '@/services/createServices';
import { readLogAgain, type LogAgainOffer } from '@/services/logAgain';
import { useAction } from './useAction';

const queryKey = [JOURNAL_KEY, 'logAgain'];

const NO_OFFER: LogAgainOffer = { places: [], pinned: [] };

export function logAgainQuery(services: Services): {
  queryKey: QueryKey;
  queryFn(): Promise<LogAgainOffer>;
} {
  return { queryKey, queryFn: () => readLogAgain(services) };
}

/** The feelings under "Log again". There are none until they are read. */
export function useLogAgain(): LogAgainOffer {
  return useQuery(logAgainQuery(useServices())).data ?? NO_OFFER;
}

/** Stores which leaves are pinned. */
export function useSetPinned(): UseMutateFunction<void, Error, string[]> {
  const { settings } = useServices();
  const client = useQueryClient();
  return useAction(async (pinnedLeaves: string[]) => {
    await settings.update({ pinnedLeaves });
    await client.invalidateQueries({ queryKey });
  }).mutate;
}
