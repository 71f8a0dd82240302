import {
  getCaracasDay,
  getNextRate,
  getPairedRateType,
  parseCustomRate,
  selectRate,
  type CalculatorInput,
  type CurrentRates,
  type Rate,
  type RateChoice,
} from '@morocota/core';
import { useMemo } from 'react';
import type { AppliedRate } from '../../i18n/describeRate';
import { useRates } from '../useRates';
import { useUser } from '../useUser';

export type CalculatorRate = {
  choice: RateChoice;
  appliedRate: AppliedRate | null;
  isStale: boolean;
  /** The chosen rate has never loaded, so `choice` is the custom rate. */
  isUnavailable: boolean;
  rates: CurrentRates;
  nextBcvRate: Rate | null;
  today: string;
};

export function useCalculatorRate(
  { currency, rateChoice }: CalculatorInput,
  customRateText: string,
): CalculatorRate {
  const { summary, rates, now, isLoading } = useRates();
  const defaultRate = useUser()?.defaultRate ?? 'BCV';

  return useMemo(() => {
    const today = getCaracasDay(now);
    const bcvSource = currency === 'EUR' ? 'BCV_EUR' : 'BCV_USD';
    const nextBcvRate = getNextRate(summary?.snapshots ?? [], bcvSource, now);
    const requestedChoice =
      rateChoice ?? getPairedRateType(currency, defaultRate);
    const publishedRate =
      requestedChoice === 'CUSTOM'
        ? null
        : selectRate(rates, currency, requestedChoice);
    const isUnavailable =
      requestedChoice !== 'CUSTOM' && publishedRate === null && !isLoading;
    const choice = isUnavailable ? 'CUSTOM' : requestedChoice;
    const rate =
      choice === 'CUSTOM'
        ? readCustomRate(customRateText, today)
        : publishedRate;
    return {
      choice,
      appliedRate: rate && {
        currency,
        rateType: choice,
        rateUsed: rate.value,
        rateValueDate: rate.valueDate,
      },
      isStale: publishedRate?.isStale ?? false,
      isUnavailable,
      rates,
      nextBcvRate,
      today,
    };
  }, [
    currency,
    rateChoice,
    customRateText,
    defaultRate,
    summary,
    rates,
    now,
    isLoading,
  ]);
}

function readCustomRate(
  rateText: string,
  today: string,
): Pick<Rate, 'value' | 'valueDate'> | null {
  const rate = parseCustomRate(rateText);
  return rate.ok ? { value: rate.value, valueDate: today } : null;
}
