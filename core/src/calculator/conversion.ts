import { convertFromBs, convertToBs } from '../money/arithmetic';
import type { Currency, ForeignCurrency } from '../money/currency';

export type Direction = 'toBs' | 'fromBs';

export type Money = { amount: number; currency: Currency };

export type ConversionInput = {
  amount: number;
  direction: Direction;
  currency: ForeignCurrency;
};

export type Conversion = { source: Money; result: Money };

export function convertAmount(
  { amount, direction, currency }: ConversionInput,
  rate: number,
): Conversion {
  return direction === 'toBs'
    ? {
        source: { amount, currency },
        result: { amount: convertToBs(amount, rate), currency: 'VES' },
      }
    : {
        source: { amount, currency: 'VES' },
        result: { amount: convertFromBs(amount, rate), currency },
      };
}

/** Returns the foreign and the Bs side, whichever was typed. */
export function splitByCurrency({ source, result }: Conversion): {
  amount: number;
  amountBs: number;
} {
  return source.currency === 'VES'
    ? { amount: result.amount, amountBs: source.amount }
    : { amount: source.amount, amountBs: result.amount };
}
