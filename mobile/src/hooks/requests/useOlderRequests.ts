import { getRecentPeriodStart, type PaymentRequest } from '@morocota/core';
import { REQUESTS_COLLECTION } from '../../api/requestMutations';
import { useNow } from '../useNow';
import { useOwnedDocumentPages } from '../useOwnedDocumentPages';

const PAGE_SIZE = 50;

/** The paid requests that precede `useRecentRequests`, fetched on demand. */
export function useOlderRequests(): ReturnType<
  typeof useOwnedDocumentPages<PaymentRequest>
> {
  return useOwnedDocumentPages({
    collection: REQUESTS_COLLECTION,
    filters: [['paidAt', '<', getRecentPeriodStart(useNow())]],
    orderField: 'paidAt',
    pageSize: PAGE_SIZE,
  });
}
