import {
  notifyManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { DRAFTS_KEY, JOURNAL_KEY, SETTINGS_KEY } from '@/constants/queryKeys';
import { useServices } from '@/contexts/ServicesContext';

// An answer is shown as soon as it is read, without waiting for a timer.
notifyManager.setScheduler(queueMicrotask);

function createClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The journal is local: it needs no network and changes only when told.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Holds the query cache, and refreshes it after each write. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { journal, settings } = useServices();
  const [client] = useState(createClient);

  useEffect(() => {
    const refresh = (key: string): void => {
      void client.invalidateQueries({ queryKey: [key] });
    };
    const subscriptions = [
      journal.subscribe(change => {
        if (change === 'erased') {
          // A hidden screen would show its old answer once more, until it had the new.
          for (const key of [JOURNAL_KEY, DRAFTS_KEY]) {
            void client.resetQueries({ queryKey: [key] });
          }
          return refresh(SETTINGS_KEY);
        }
        if (change !== 'draft') {
          refresh(JOURNAL_KEY);
        }
        refresh(DRAFTS_KEY);
      }),
      settings.subscribe(() => refresh(SETTINGS_KEY)),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [client, journal, settings]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
