import {
  coversBalance,
  type PartialPayment,
  type PaymentProfile,
  type PaymentRequest,
  type Quote,
  type RequestDetails,
} from '@morocota/core';
import type { DocumentChanges, Mutation, Precondition } from './mutations';

export const REQUESTS_COLLECTION = 'requests';
export const PAYMENT_PROFILES_COLLECTION = 'paymentProfiles';

/** The fixed mutation ID makes a second create of `requestId` a no-op. */
export function buildCreateMutation(
  requestId: string,
  fields: Omit<PaymentRequest, 'id'>,
): Mutation {
  return {
    id: `create-${requestId}`,
    type: 'create',
    collection: REQUESTS_COLLECTION,
    documentId: requestId,
    fields,
  };
}

/** `details` holds only the changed fields; a null `quote` keeps the stored one. */
export function buildEditMutation(
  requestId: string,
  details: Partial<RequestDetails>,
  quote: Quote | null,
): Mutation {
  return buildUpdate(requestId, { fields: { ...details, ...quote } });
}

/** Rejected if another device has quoted `request` again, which `quote` would revert. */
export function buildRequoteMutation(
  { id, amount, currency, rateType, quotedAt }: PaymentRequest,
  quote: Quote,
): Mutation {
  return buildUpdate(id, { fields: quote }, [
    {
      expectedFields: { amount, currency, rateType, quotedAt },
      onConflict: 'reject',
    },
  ]);
}

/** Keeps the `paidAt` of a request that another device has already marked paid. */
export function buildMarkPaidMutation(
  requestId: string,
  paidAt: string,
): Mutation {
  return buildUpdate(requestId, { fields: { status: 'paid', paidAt } }, [
    { expectedFields: { status: 'pending' }, onConflict: 'omitFields' },
  ]);
}

/** Reverts only the mark made at `paidAt`, and not one from another device. */
export function buildReopenMutation(
  requestId: string,
  paidAt: string,
): Mutation {
  return buildUpdate(
    requestId,
    { fields: { status: 'pending', paidAt: null } },
    [{ expectedFields: { paidAt }, onConflict: 'omitFields' }],
  );
}

export function buildRecordSendMutation(
  requestId: string,
  sentAt: string,
): Mutation {
  return buildUpdate(requestId, {
    fields: { lastSentAt: sentAt },
    increments: { sentCount: 1 },
  });
}

/**
 * A payment that covers the balance also marks the request paid, unless another
 * device has changed that balance. `payment` is at the request's current rate.
 */
export function buildAddPaymentMutation(
  request: PaymentRequest,
  payment: PartialPayment,
): Mutation {
  const { id, amountBs, payments } = request;
  if (!coversBalance(request, payment.amountBs)) {
    return buildAppendPaymentMutation(request, payment);
  }
  return buildUpdate(
    id,
    {
      arrayAppends: { payments: payment },
      fields: { status: 'paid', paidAt: payment.paidAt },
    },
    [
      createCurrencyPrecondition(request),
      { expectedFields: { amountBs, payments }, onConflict: 'omitFields' },
    ],
  );
}

/** Leaves the status unchanged. */
export function buildAppendPaymentMutation(
  request: PaymentRequest,
  payment: PartialPayment,
): Mutation {
  return buildUpdate(request.id, { arrayAppends: { payments: payment } }, [
    createCurrencyPrecondition(request),
  ]);
}

export function buildRemovePaymentMutation(
  requestId: string,
  payment: PartialPayment,
): Mutation {
  return buildUpdate(requestId, { arrayRemovals: { payments: payment } });
}

export function buildDeleteMutation(requestId: string): Mutation {
  return {
    type: 'delete',
    collection: REQUESTS_COLLECTION,
    documentId: requestId,
  };
}

export function buildPaymentProfileMutation(profile: PaymentProfile): Mutation {
  return {
    type: 'set',
    collection: PAYMENT_PROFILES_COLLECTION,
    documentId: profile.userId,
    fields: profile,
  };
}

/** A payment's rate is per unit of `currency`, so another currency would misvalue it. */
function createCurrencyPrecondition({
  currency,
}: PaymentRequest): Precondition {
  return { expectedFields: { currency }, onConflict: 'reject' };
}

function buildUpdate(
  requestId: string,
  changes: DocumentChanges,
  preconditions?: Precondition[],
): Mutation {
  return {
    type: 'update',
    collection: REQUESTS_COLLECTION,
    documentId: requestId,
    ...changes,
    preconditions,
  };
}
