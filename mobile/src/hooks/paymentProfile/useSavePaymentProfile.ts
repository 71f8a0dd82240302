import type { PaymentDetails } from '@morocota/core';
import { buildPaymentProfileMutation } from '../../api/requestMutations';
import {
  useSubmitMutation,
  type SaveResult,
} from '../requests/useSubmitMutation';
import { useUserId } from '../useUserId';

export function useSavePaymentProfile(): (
  details: PaymentDetails,
) => Promise<SaveResult> {
  const userId = useUserId();
  const submitMutation = useSubmitMutation();
  return details =>
    submitMutation(buildPaymentProfileMutation({ ...details, userId }));
}
