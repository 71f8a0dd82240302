import {
  filterRequests,
  searchRequests,
  type PaymentRequest,
  type RequestFilter,
} from '@morocota/core';
import { useContext, useEffect, useMemo } from 'react';
import { PreloadContext } from '../preloadContext';
import { useOlderRequests } from './useOlderRequests';
import { useRecentRequests } from './useRecentRequests';

export type RequestList = {
  recent: ReturnType<typeof useRecentRequests>;
  older: ReturnType<typeof useOlderRequests>;
  /** The rows to show, in order. */
  matches: PaymentRequest[];
  /** False while no request is known, under any filter. */
  hasRequests: boolean;
  /** The list is empty, but a fetch in progress may fill it. */
  isLoading: boolean;
};

export function useRequestList(
  filter: RequestFilter,
  query: string,
): RequestList {
  const recent = useRecentRequests();
  const older = useOlderRequests();
  const filteredRequests = useMemo(
    () => filterRequests([...recent.requests, ...older.documents], filter),
    [recent.requests, older.documents, filter],
  );
  const matches = useMemo(
    () => searchRequests(filteredRequests, query),
    [filteredRequests, query],
  );
  const hasRequests = recent.requests.length + older.documents.length > 0;

  // Only the first older page can tell "none" from "none recently".
  const { hasMore, hasFailed, loadMore } = older;
  const needsOlderPage =
    recent.isLoaded &&
    filteredRequests.length === 0 &&
    (filter !== 'pending' || !hasRequests) &&
    hasMore &&
    !hasFailed;
  const isPreloaded = useContext(PreloadContext);
  useEffect(() => {
    if (needsOlderPage && !isPreloaded) {
      loadMore();
    }
  }, [needsOlderPage, isPreloaded, loadMore]);

  return {
    recent,
    older,
    matches,
    hasRequests,
    isLoading: matches.length === 0 && (recent.isLoading || needsOlderPage),
  };
}
