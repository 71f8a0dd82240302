import Big from 'big.js';
import {
  convertFromBs,
  convertToBs,
  roundMoney,
  subtractMoney,
  sumMoney,
} from '../money/arithmetic';
import type { PartialPayment, PaymentRequest, Quote } from './paymentRequest';

/** One sum in bolívares and in the request's currency. */
export type Balance = { amountBs: number; amount: number };

type PayableQuote = Pick<
  PaymentRequest,
  'amount' | 'amountBs' | 'rateUsed' | 'payments'
>;

/** Revalues `payment` at `rate`, so a requote keeps its foreign-currency value. */
export function getCreditedBs(payment: PartialPayment, rate: number): number {
  return roundMoney(
    new Big(payment.amountBs).times(rate).div(payment.rateUsed),
  );
}

export function getTotalCreditedBs(request: PayableQuote): number {
  return sumMoney(
    request.payments.map(payment => getCreditedBs(payment, request.rateUsed)),
  );
}

/** Returns the quote less its partial payments, never below zero. */
export function getBalance(request: PayableQuote): Balance {
  if (request.payments.length === 0) {
    return { amountBs: request.amountBs, amount: request.amount };
  }
  const amountBs = Math.max(
    0,
    subtractMoney(request.amountBs, getTotalCreditedBs(request)),
  );
  return { amountBs, amount: convertFromBs(amountBs, request.rateUsed) };
}

/** Returns the Bs balance that a requote at `rateUsed` would leave. */
export function getBalanceBsAtRate(
  { amount, payments }: PayableQuote,
  rateUsed: number,
): number {
  const amountBs = convertToBs(amount, rateUsed);
  return getBalance({ amount, amountBs, rateUsed, payments }).amountBs;
}

export function isPartlyPaid(request: PaymentRequest): boolean {
  return request.status === 'pending' && request.payments.length > 0;
}

/** Returns the balance of a pending request, and the full quote of a paid one. */
export function getDisplayedAmount(request: PaymentRequest): Balance {
  return isPartlyPaid(request) ? getBalance(request) : request;
}

/** False once the request is paid, or its partial payments cover it. */
export function isCollectible(request: PaymentRequest): boolean {
  return request.status === 'pending' && getBalance(request).amountBs > 0;
}

export function isBelowPayments(
  quote: Quote,
  payments: PartialPayment[],
): boolean {
  return quote.amountBs < getTotalCreditedBs({ ...quote, payments });
}
