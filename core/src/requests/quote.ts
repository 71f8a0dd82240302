import { selectRate } from '../rates/ratePairing';
import type { CurrentRates } from '../rates/rateTypes';
import { DAY_MS } from '../time/caracasTime';
import { createQuote, type Price } from './createRequest';
import type { PaymentRequest, Quote } from './paymentRequest';

/** Returns null when `rates` lacks the rate that `price` needs. */
export function createCurrentQuote(
  price: Price,
  rates: CurrentRates,
  now: Date,
): Quote | null {
  const rate = selectRate(rates, price.currency, price.rateType);
  return rate === null ? null : createQuote(price, rate, now);
}

export function isSamePrice(first: Price, second: Price): boolean {
  return (
    first.amount === second.amount &&
    first.currency === second.currency &&
    first.rateType === second.rateType
  );
}

export function isQuoteOutdated(request: PaymentRequest, now: Date): boolean {
  return (
    request.status === 'pending' &&
    now.getTime() - Date.parse(request.quotedAt) > DAY_MS
  );
}
