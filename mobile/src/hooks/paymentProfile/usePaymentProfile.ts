import type { PaymentProfile } from '@morocota/core';
import { PAYMENT_PROFILES_COLLECTION } from '../../api/requestMutations';
import {
  useOwnedDocument,
  type OwnedDocumentResult,
} from '../useOwnedDocument';
import { useUserId } from '../useUserId';

type PaymentProfileResult = Omit<
  OwnedDocumentResult<PaymentProfile>,
  'document'
> & {
  /** Null if it is absent or not loaded. A stored profile is always complete. */
  profile: PaymentProfile | null;
};

export function usePaymentProfile(): PaymentProfileResult {
  const { document, ...status } = useOwnedDocument<PaymentProfile>(
    PAYMENT_PROFILES_COLLECTION,
    useUserId(),
  );
  return { ...status, profile: document };
}
