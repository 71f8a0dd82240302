import {
  createRequestFields,
  type PaymentRequest,
  type Quote,
  type RequestDetails,
} from '@morocota/core';
import { buildCreateMutation } from '../../api/requestMutations';
import { useServices } from '../useServices';
import { useUserId } from '../useUserId';
import { useSubmitMutation } from './useSubmitMutation';

type NewRequest = { requestId: string; details: RequestDetails; quote: Quote };

type CreateResult =
  { ok: true; request: PaymentRequest } | { ok: false; errorMessage: string };

/** The returned function never rejects, and creates each `requestId` once at most. */
export function useCreateRequest(): (
  newRequest: NewRequest,
) => Promise<CreateResult> {
  const { clock } = useServices();
  const userId = useUserId();
  const submitMutation = useSubmitMutation();
  return async ({ requestId, details, quote }) => {
    const fields = createRequestFields(userId, details, quote, clock.getNow());
    const result = await submitMutation(buildCreateMutation(requestId, fields));
    return result.ok
      ? { ok: true, request: { ...fields, id: requestId } }
      : result;
  };
}
