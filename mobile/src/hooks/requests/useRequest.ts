import type { PaymentRequest } from '@morocota/core';
import { REQUESTS_COLLECTION } from '../../api/requestMutations';
import {
  useOwnedDocument,
  type OwnedDocumentResult,
} from '../useOwnedDocument';

export function useRequest(
  requestId: string,
): OwnedDocumentResult<PaymentRequest> {
  return useOwnedDocument(REQUESTS_COLLECTION, requestId);
}
