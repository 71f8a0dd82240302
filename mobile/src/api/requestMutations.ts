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

export function buildRequoteMutation(
  requestId: string,
  quote: Quote,
): Mutation {
  return buildUpdate(requestId, { fields: quote });
}

export function buildMarkPaidMutation(
  requestId: string,
  paidAt: string,
): Mutation {
  return buildUpdate(requestId, { fields: { status: 'paid', paidAt } });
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

/** A payment that covers the balance also marks the request paid. */
export function buildAddPaymentMutation(
  request: PaymentRequest,
  payment: PartialPayment,
): Mutation {
  return buildUpdate(request.id, {
    arrayAppends: { payments: payment },
    fields: coversBalance(request, payment.amountBs)
      ? { status: 'paid', paidAt: payment.paidAt }
      : {},
  });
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
