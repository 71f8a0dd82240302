import type { ForeignCurrency } from '../money/currency';
import type { CurrentRates, Rate, RateKey, RateType } from './rateTypes';

const RATE_KEY_BY_PAIR: Record<
  ForeignCurrency,
  Record<RateType, RateKey | null>
> = {
  USD: { BCV: 'BCV_USD', P2P: 'P2P_USDT', AVG: 'AVG' },
  EUR: { BCV: 'BCV_EUR', P2P: null, AVG: 'AVG' },
  USDT: { BCV: 'BCV_USD', P2P: 'P2P_USDT', AVG: 'AVG' },
};

/** Returns null for the pair that is not offered: EUR at P2P. */
export function getRateKey(
  currency: ForeignCurrency,
  rateType: RateType,
): RateKey | null {
  return RATE_KEY_BY_PAIR[currency][rateType];
}

export function selectRate(
  rates: CurrentRates,
  currency: ForeignCurrency,
  rateType: RateType,
): Rate | null {
  const rateKey = getRateKey(currency, rateType);
  return rateKey === null ? null : rates[rateKey];
}

/** Returns the rate type that choosing `currency` selects. */
export function getPairedRateType(
  currency: ForeignCurrency,
  defaultRate: RateType,
): RateType {
  const pairedRateTypes = {
    USD: defaultRate,
    EUR: 'BCV',
    USDT: 'P2P',
  } as const;
  return pairedRateTypes[currency];
}
