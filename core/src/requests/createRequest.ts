import { convertToBs } from '../money/arithmetic';
import type { Rate } from '../rates/rateTypes';
import type { PaymentRequest, Quote, RequestDetails } from './paymentRequest';

export type Price = Pick<Quote, 'amount' | 'currency' | 'rateType'>;

export function createQuote(price: Price, rate: Rate, now: Date): Quote {
  return {
    amount: price.amount,
    currency: price.currency,
    rateType: price.rateType,
    rateUsed: rate.value,
    rateValueDate: rate.valueDate,
    amountBs: convertToBs(price.amount, rate.value),
    quotedAt: now.toISOString(),
  };
}

/** Returns the stored fields of a new pending request. */
export function createRequestFields(
  userId: string,
  details: RequestDetails,
  quote: Quote,
  now: Date,
): Omit<PaymentRequest, 'id'> {
  return {
    userId,
    clientLabel: details.clientLabel,
    clientPhone: details.clientPhone,
    concept: details.concept,
    ...quote,
    status: 'pending',
    createdAt: now.toISOString(),
    paidAt: null,
    sentCount: 0,
    lastSentAt: null,
    payments: [],
  };
}
