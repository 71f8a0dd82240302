import type { RateSource } from '@morocota/core';

/** The fake sources start at these values and the generated history ends at them. */
export const SAMPLE_RATES: Record<RateSource, number> = {
  BCV_USD: 950.7704,
  BCV_EUR: 1009.7182,
  P2P_USDT: 1117.28,
};
