import { MAX_AMOUNT, parseAmount } from '../input/parseNumber';
import type { Currency, ForeignCurrency } from '../money/currency';
import { formatEditableAmount } from '../money/formatNumber';
import type { RateChoice } from '../rates/rateTypes';
import {
  convertAmount,
  type Conversion,
  type Direction,
  type Money,
} from './conversion';

export type CalculatorInput = {
  amountText: string;
  direction: Direction;
  currency: ForeignCurrency;
  /** Null selects the rate that is paired with `currency`. */
  rateChoice: RateChoice | null;
};

export function isAmountWithinLimit(amount: number): boolean {
  return amount > 0 && amount <= MAX_AMOUNT;
}

export function getSourceCurrency(input: CalculatorInput): Currency {
  return input.direction === 'toBs' ? input.currency : 'VES';
}

export function getTypedMoney(input: CalculatorInput): Money | null {
  const amount = parseAmount(input.amountText);
  return amount.ok
    ? { amount: amount.value, currency: getSourceCurrency(input) }
    : null;
}

/** Returns null while `amountText` is invalid or there is no rate. */
export function convertInput(
  input: CalculatorInput,
  rate: number | null,
): Conversion | null {
  const amount = parseAmount(input.amountText);
  return amount.ok && rate !== null
    ? convertAmount({ ...input, amount: amount.value }, rate)
    : null;
}

export function changeCurrency(
  input: CalculatorInput,
  currency: ForeignCurrency,
): CalculatorInput {
  return currency === input.currency
    ? input
    : { ...input, currency, rateChoice: null };
}

/** The result becomes the amount if it is within the limit. */
export function reverseDirection(
  input: CalculatorInput,
  result: Money | null,
): CalculatorInput {
  return {
    ...input,
    direction: input.direction === 'toBs' ? 'fromBs' : 'toBs',
    amountText:
      result !== null && isAmountWithinLimit(result.amount)
        ? formatEditableAmount(result.amount)
        : input.amountText,
  };
}

export function fillAmount(
  input: CalculatorInput,
  { amount, currency }: Money,
): CalculatorInput {
  const amountText = formatEditableAmount(amount);
  return currency === 'VES'
    ? { ...input, amountText, direction: 'fromBs' }
    : { ...changeCurrency(input, currency), amountText, direction: 'toBs' };
}
