import {
  formatCompactMoney,
  formatMoney,
  type Conversion,
} from '@morocota/core';
import type { TFunction } from 'i18next';
import { describeRate, type AppliedRate } from './describeRate';

/** `100 USD = 3.650,00 Bs (BCV 36,50 · 12/05)` */
export function describeConversion(
  { source, result }: Conversion,
  rate: AppliedRate,
  t: TFunction,
): string {
  const sourceText = formatCompactMoney(source.amount, source.currency);
  const resultText = formatMoney(result.amount, result.currency);
  return `${sourceText} = ${resultText} (${describeRate(rate, t)})`;
}
