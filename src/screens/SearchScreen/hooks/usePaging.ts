import { useEffect, useState } from 'react';
import type { Pages } from './useResults';

interface Paging {
  onStartReached: () => void;
  onEndReached: () => void;
}

/**
 * Reads the next page when the list nears an end. The list says so only once,
 * and a query reads one thing at a time, so each call waits here for its turn.
 */
export function usePaging(pages: Pages): Paging {
  const { hasNextPage, hasPreviousPage, fetchNextPage, fetchPreviousPage } =
    pages;
  const isReady = pages.isEnabled && pages.isSuccess && !pages.isFetching;
  const [wantsNewer, setWantsNewer] = useState(false);
  const [wantsOlder, setWantsOlder] = useState(false);
  const [isBusy, setBusy] = useState(false);

  useEffect(() => {
    if (!isReady || isBusy || !(wantsNewer || wantsOlder)) {
      return;
    }
    const [setWanted, hasMore, fetchMore] = wantsNewer
      ? [setWantsNewer, hasPreviousPage, fetchPreviousPage]
      : [setWantsOlder, hasNextPage, fetchNextPage];
    setWanted(false);
    if (hasMore) {
      setBusy(true);
      void fetchMore().finally(() => setBusy(false));
    }
  }, [
    isReady,
    isBusy,
    wantsNewer,
    wantsOlder,
    hasNextPage,
    hasPreviousPage,
    fetchNextPage,
    fetchPreviousPage,
  ]);

  return {
    onStartReached: () =>
      setWantsNewer(hasPreviousPage && !pages.isFetchingPreviousPage),
    onEndReached: () => setWantsOlder(hasNextPage && !pages.isFetchingNextPage),
  };
}
