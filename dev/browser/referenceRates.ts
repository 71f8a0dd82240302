import { mergeCloses } from '@morocota/core';
import { SAMPLE_RATES } from '../fakes/sampleRates';
import { generateRateHistory } from '../seed/generateRateHistory';
import { createSnapshots, type RateFixture } from '../seed/rateFixtures';

/** Thursday at 17:43 in Caracas. */
export const REFERENCE_NOW = '2027-01-14T21:43:00.000Z';

const FETCHED_AT = '2027-01-14T21:40:00.000Z';

/** A year of history, today's rates, and the BCV rates published for tomorrow. */
export const REFERENCE_RATES: Required<RateFixture> = {
  snapshots: [
    ...createSnapshots(SAMPLE_RATES, FETCHED_AT),
    ...createSnapshots(
      { BCV_USD: 952.3126, BCV_EUR: 1011.9043 },
      FETCHED_AT,
      '2027-01-15',
    ),
  ],
  history: mergeCloses([
    generateRateHistory(new Date(REFERENCE_NOW)),
    {
      BCV_USD: { '2027-01-13': 946.8882 },
      BCV_EUR: { '2027-01-13': 1006.8989 },
      P2P_USDT: { '2027-01-13': 1124.25 },
    },
  ]),
};
