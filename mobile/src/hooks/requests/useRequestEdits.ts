import type {
  PaymentEntry,
  PaymentRequest,
  Quote,
  RequestDetails,
} from '@morocota/core';
import {
  buildAddPaymentMutation,
  buildEditMutation,
  buildRequoteMutation,
} from '../../api/requestMutations';
import { createId } from '../../store/createId';
import { useServices } from '../useServices';
import { useSubmitMutation, type SaveResult } from './useSubmitMutation';

/** Writes made from a form or sheet, which shows a failure inline. */
type RequestEdits = {
  editRequest: (
    requestId: string,
    details: Partial<RequestDetails>,
    quote: Quote | null,
  ) => Promise<SaveResult>;
  requoteRequest: (
    request: PaymentRequest,
    quote: Quote,
  ) => Promise<SaveResult>;
  addPayment: (
    request: PaymentRequest,
    entry: PaymentEntry,
  ) => Promise<SaveResult>;
};

export function useRequestEdits(): RequestEdits {
  const { clock } = useServices();
  const submitMutation = useSubmitMutation();
  return {
    editRequest: (requestId, details, quote) =>
      submitMutation(buildEditMutation(requestId, details, quote)),
    requoteRequest: (request, quote) =>
      submitMutation(buildRequoteMutation(request, quote)),
    addPayment: (request, { amountBs, reference }) =>
      submitMutation(
        buildAddPaymentMutation(request, {
          id: createId(),
          amountBs,
          reference,
          rateUsed: request.rateUsed,
          paidAt: clock.getNow().toISOString(),
        }),
      ),
  };
}
