import Big from 'big.js';
import type { Language } from '../users/language';
import { MONEY_DECIMALS, RATE_DECIMALS, roundMoney } from './arithmetic';
import { getCurrencyLabel, type Currency } from './currency';

/**
 * Formats with Venezuelan separators: `3.650,00`. Intl is not used because
 * locale `es` omits the separator below 10000 and Hermes varies by phone.
 */
export function formatDecimal(
  value: number,
  decimalCount: number = MONEY_DECIMALS,
): string {
  return new Big(value)
    .round(decimalCount, Big.roundHalfUp)
    .toFixed(decimalCount)
    .replace('.', ',')
    .replace(/\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, '.'));
}

/** Omits the decimals of an integer: `1.500`, `12,50`. */
function formatCompactDecimal(value: number): string {
  return formatDecimal(value, Number.isInteger(value) ? 0 : MONEY_DECIMALS);
}

/** Omits grouping, as bank apps require: `19015,41`. */
export function formatUngroupedDecimal(value: number): string {
  return formatDecimal(value).replace(/\./g, '');
}

/** `20,00 USD` */
export function formatMoney(amount: number, currency: Currency): string {
  return `${formatDecimal(amount)} ${getCurrencyLabel(currency)}`;
}

/** `20 USD`, `12,50 USD` */
export function formatCompactMoney(amount: number, currency: Currency): string {
  return `${formatCompactDecimal(amount)} ${getCurrencyLabel(currency)}`;
}

/** `+359,46 Bs`, `-0,25 USD` */
export function formatSignedMoney(amount: number, currency: Currency): string {
  return `${amount > 0 ? '+' : ''}${formatMoney(amount, currency)}`;
}

/** `3.650,00 Bs` */
export function formatBs(amountBs: number): string {
  return formatMoney(amountBs, 'VES');
}

/** Prints 2 decimals if exact, otherwise 4, so amount × rate can be verified. */
export function formatRate(rate: number): string {
  const isExact = roundMoney(rate) === rate;
  return formatDecimal(rate, isExact ? MONEY_DECIMALS : RATE_DECIMALS);
}

/** `9.59%` in English, `9,59%` in Spanish. */
export function formatPercent(
  percent: number,
  language: Language,
  decimalCount: number = 2,
): string {
  const text =
    language === 'es'
      ? formatDecimal(percent, decimalCount)
      : new Big(percent).round(decimalCount).toFixed(decimalCount);
  return `${text}%`;
}

/**
 * Formats text for an input field: `5000`, `12,50`. It has no grouping, since
 * deleting a digit of `5.000` would turn the dot into a decimal separator.
 */
export function formatEditableAmount(amount: number): string {
  return formatUngroupedDecimal(amount).replace(/,00$/, '');
}
