import { getRecentPeriodStart, type PaymentRequest } from '@morocota/core';
import { useMemo } from 'react';
import { REQUESTS_COLLECTION } from '../../api/requestMutations';
import { useNow } from '../useNow';
import type { SyncStatus } from '../useOutbox';
import { useOwnedDocuments, type ListOptions } from '../useOwnedDocuments';
import type { ReadStatus } from '../useReadStatus';
import { usePendingRequests } from './usePendingRequests';

type RecentRequests = ReadStatus & {
  requests: PaymentRequest[];
  syncStatuses: ReadonlyMap<string, SyncStatus>;
};

/** Every pending request and the recently paid ones: the set that works offline. */
export function useRecentRequests(
  paidListOptions?: ListOptions,
): RecentRequests {
  const pending = usePendingRequests();
  const paid = useOwnedDocuments<PaymentRequest>(
    {
      collection: REQUESTS_COLLECTION,
      name: 'recentlyPaid',
      filters: [['paidAt', '>=', getRecentPeriodStart(useNow())]],
    },
    paidListOptions,
  );
  const requests = useMemo(
    () => [...pending.documents, ...paid.documents],
    [pending.documents, paid.documents],
  );
  return {
    requests,
    syncStatuses: pending.syncStatuses,
    isLoaded: pending.isLoaded && paid.isLoaded,
    isLoading: pending.isLoading || paid.isLoading,
    hasFailed: pending.hasFailed || paid.hasFailed,
    refresh: async () =>
      (await Promise.all([pending.refresh(), paid.refresh()])).every(Boolean),
  };
}
