import { useQuery } from '@tanstack/react-query';
import { useCallback, useContext, useEffect } from 'react';
import type { RefreshQuery } from '../store/documents/documentQueries';
import { hasLastFetchFailed } from './hasLastFetchFailed';
import { PreloadContext } from './preloadContext';

export type ReadStatus = {
  /** The server's answer is known, from the cache or from a fetch. */
  isLoaded: boolean;
  /** Not loaded, and the first fetch has not failed. */
  isLoading: boolean;
  /** The last fetch failed; cached data stays available. */
  hasFailed: boolean;
  /** Resolves true if the fetch succeeded. */
  refresh: () => Promise<boolean>;
};

export function useReadStatus(
  query: RefreshQuery,
  isRestored: boolean,
  isLoaded: boolean,
  isCacheSufficient: boolean = false,
): ReadStatus {
  // A preloaded tab fills an empty cache, for offline use, and refreshes nothing.
  const isPreloaded = useContext(PreloadContext);
  const shouldRefresh = !isCacheSufficient && !isPreloaded;
  const result = useQuery({
    ...query,
    enabled: shouldRefresh || (isRestored && !isLoaded),
  });
  const { refetch } = result;
  const hasFailed = hasLastFetchFailed(result);
  const refresh = useCallback(
    async () => (await refetch()).isSuccess,
    [refetch],
  );
  // A list refresh removes a document that has left the list from the cache.
  const isEvicted = result.isSuccess && !isLoaded;
  useEffect(() => {
    if (isEvicted) {
      refetch();
    }
  }, [isEvicted, refetch]);
  const isLoading = !isRestored || (!isLoaded && !hasFailed);
  return { isLoaded, isLoading, hasFailed, refresh };
}
