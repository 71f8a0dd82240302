import {
  coversBalance,
  type PartialPayment,
  type PaymentProfile,
  type PaymentRequest,
  type Quote,
  type RequestDetails,
} from '@morocota/core';
import type { DocumentChanges, Mutation } from './mutations';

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

/** Rejected if another device has changed the price, which `quote` would revert. */
export function buildRequoteMutation(
  requestId: string,
  quote: Quote,
): Mutation {
  const { amount, currency, rateType } = quote;
  return {
    ...buildUpdate(requestId, { fields: quote }),
    precondition: {
      expectedFields: { amount, currency, rateType },
      onConflict: 'reject',
    },
  };
}

/** Keeps the `paidAt` of a request that another device has already marked paid. */
export function buildMarkPaidMutation(
  requestId: string,
  paidAt: string,
): Mutation {
  return {
    ...buildUpdate(requestId, { fields: { status: 'paid', paidAt } }),
    precondition: {
      expectedFields: { status: 'pending' },
      onConflict: 'omitFields',
    },
  };
}

export function buildReopenMutation(requestId: string): Mutation {
  return buildUpdate(requestId, {
    fields: { status: 'pending', paidAt: null },
  });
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
    return buildAppendPaymentMutation(id, payment);
  }
  return {
    ...buildUpdate(id, {
      arrayAppends: { payments: payment },
      fields: { status: 'paid', paidAt: payment.paidAt },
    }),
    precondition: {
      expectedFields: { amountBs, payments },
      onConflict: 'omitFields',
    },
  };
}

/** Leaves the status unchanged. */
export function buildAppendPaymentMutation(
  requestId: string,
  payment: PartialPayment,
): Mutation {
  return buildUpdate(requestId, { arrayAppends: { payments: payment } });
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

function buildUpdate(requestId: string, changes: DocumentChanges): Mutation {
  return {
    type: 'update',
    collection: REQUESTS_COLLECTION,
    documentId: requestId,
    ...changes,
  };
}
