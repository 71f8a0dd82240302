import {
  formatNumericDay,
  formatRate,
  type ForeignCurrency,
  type RateChoice,
} from '@morocota/core';
import type { TFunction } from 'i18next';

export type AppliedRate = {
  currency: ForeignCurrency;
  rateType: RateChoice;
  rateUsed: number;
  rateValueDate: string;
};

/** Names the average as dollar-based when it prices euros. */
export function getRateTypeName(
  rateType: RateChoice,
  currency: ForeignCurrency,
  t: TFunction,
): string {
  return rateType === 'AVG' && currency === 'EUR'
    ? t('common.dollarAverage')
    : t(`common.rateType.${rateType}`);
}

/** `BCV 36,50 · 12/05`. Accepts a Quote. */
export function describeRate(rate: AppliedRate, t: TFunction): string {
  const name = getRateTypeName(rate.rateType, rate.currency, t);
  const day = formatNumericDay(rate.rateValueDate);
  return `${name} ${formatRate(rate.rateUsed)} · ${day}`;
}
