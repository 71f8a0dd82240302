import Big from 'big.js';
import { roundMoney, subtractMoney, sumMoney } from '../money/arithmetic';
import type { ForeignCurrency } from '../money/currency';
import { selectRate } from '../rates/ratePairing';
import type { CurrentRates } from '../rates/rateTypes';
import { getCaracasMonthStart } from '../time/caracasTime';
import { getBalance, getBalanceBsAtRate, type Balance } from './balance';
import type { PaymentRequest } from './paymentRequest';

export type Total = {
  amountBs: number;
  /** Null when a EUR amount is included and a BCV rate is missing. */
  amountUsd: number | null;
  /** True unless every amount is in USD. */
  isApproximate: boolean;
};

export type Revaluation = { amountBs: number; differenceBs: number };

type TotalTerm = Balance & { currency: ForeignCurrency };

export function listPending(requests: PaymentRequest[]): PaymentRequest[] {
  return requests.filter(request => request.status === 'pending');
}

/** Sums the frozen balances of the pending requests. */
export function getOwedTotal(
  requests: PaymentRequest[],
  rates: CurrentRates,
): Total {
  const terms = listPending(requests).map(request => {
    const { amountBs, amount } = getBalance(request);
    return { amountBs, amount, currency: request.currency };
  });
  return sumTerms(terms, rates);
}

/** Sums what was received at or after the ISO instant `since`. */
export function getCollectedTotal(
  requests: PaymentRequest[],
  rates: CurrentRates,
  since: string = '',
): Total {
  return sumTerms(
    requests
      .filter(request => request.paidAt !== null || request.payments.length > 0)
      .map(request => getCollectedTerm(request, since))
      .filter(term => term.amountBs > 0),
    rates,
  );
}

export function getMonthCollectedTotal(
  requests: PaymentRequest[],
  rates: CurrentRates,
  now: Date,
): Total {
  return getCollectedTotal(requests, rates, getCaracasMonthStart(now));
}

/** Returns the pending balances as if requoted now; null if a rate is missing. */
export function getRevaluation(
  requests: PaymentRequest[],
  rates: CurrentRates,
): Revaluation | null {
  const frozenBalancesBs: number[] = [];
  const currentBalancesBs: number[] = [];
  for (const request of listPending(requests)) {
    const rate = selectRate(rates, request.currency, request.rateType);
    if (rate === null) {
      return null;
    }
    frozenBalancesBs.push(getBalance(request).amountBs);
    currentBalancesBs.push(getBalanceBsAtRate(request, rate.value));
  }
  const amountBs = sumMoney(currentBalancesBs);
  return {
    amountBs,
    differenceBs: subtractMoney(amountBs, sumMoney(frozenBalancesBs)),
  };
}

/** Counts each partial payment on its date, and the remaining balance on `paidAt`. */
function getCollectedTerm(request: PaymentRequest, since: string): TotalTerm {
  const collectedAmounts: Pick<PaymentRequest, 'amountBs' | 'rateUsed'>[] =
    request.payments.filter(payment => payment.paidAt >= since);
  if (request.paidAt !== null && request.paidAt >= since) {
    const { amountBs } = getBalance(request);
    collectedAmounts.push({ amountBs, rateUsed: request.rateUsed });
  }
  const amount = collectedAmounts.reduce(
    (sum, { amountBs, rateUsed }) => sum.plus(new Big(amountBs).div(rateUsed)),
    new Big(0),
  );
  return {
    amountBs: sumMoney(collectedAmounts.map(({ amountBs }) => amountBs)),
    amount: roundMoney(amount),
    currency: request.currency,
  };
}

function sumTerms(terms: TotalTerm[], rates: CurrentRates): Total {
  return {
    amountBs: sumMoney(terms.map(term => term.amountBs)),
    amountUsd: sumInUsd(terms, rates),
    isApproximate: terms.some(term => term.currency !== 'USD'),
  };
}

/** Counts USD and USDT at face value, and EUR through the two BCV rates. */
function sumInUsd(terms: TotalTerm[], rates: CurrentRates): number | null {
  const sumAmounts = (currencies: ForeignCurrency[]): number =>
    sumMoney(
      terms
        .filter(term => currencies.includes(term.currency))
        .map(term => term.amount),
    );
  const dollarSum = sumAmounts(['USD', 'USDT']);
  const euroSum = sumAmounts(['EUR']);
  if (euroSum === 0) {
    return dollarSum;
  }
  if (rates.BCV_EUR === null || rates.BCV_USD === null) {
    return null;
  }
  return roundMoney(
    new Big(euroSum)
      .times(rates.BCV_EUR.value)
      .div(rates.BCV_USD.value)
      .plus(dollarSum),
  );
}
