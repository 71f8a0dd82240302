import type { ForeignCurrency } from '../money/currency';
import type { RateType } from '../rates/rateTypes';

type RequestStatus = 'pending' | 'paid';

/** The frozen price of a request. Its fields are always written together. */
export type Quote = {
  amount: number;
  currency: ForeignCurrency;
  rateType: RateType;
  rateUsed: number;
  rateValueDate: string;
  amountBs: number;
  quotedAt: string;
};

export type RequestDetails = {
  clientLabel: string;
  clientPhone: string | null;
  concept: string;
};

export type PartialPayment = {
  id: string;
  amountBs: number;
  /** The request's `rateUsed` when the payment was recorded. */
  rateUsed: number;
  paidAt: string;
  reference: string | null;
};

/** `requests/{id}`. `id` is the document ID and is not stored as a field. */
export type PaymentRequest = Quote &
  RequestDetails & {
    id: string;
    userId: string;
    status: RequestStatus;
    createdAt: string;
    paidAt: string | null;
    sentCount: number;
    lastSentAt: string | null;
    payments: PartialPayment[];
  };
