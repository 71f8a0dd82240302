import type { PaymentRequest } from '@morocota/core';
import { REQUESTS_COLLECTION } from '../../api/requestMutations';
import {
  useOwnedDocuments,
  type OwnedDocumentsResult,
} from '../useOwnedDocuments';

export function usePendingRequests(): OwnedDocumentsResult<PaymentRequest> {
  return useOwnedDocuments({
    collection: REQUESTS_COLLECTION,
    name: 'pending',
    filters: [['status', '==', 'pending']],
  });
}
