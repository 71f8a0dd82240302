import { REFERENCE_NOW, REFERENCE_RATES } from '../../browser/referenceRates';
import { SAMPLE_RATES } from '../../fakes/sampleRates';
import { generateRateHistory } from '../../seed/generateRateHistory';
import { createSnapshots } from '../../seed/rateFixtures';
import type { Scene } from '../scene';

const { P2P_USDT, ...BCV_RATES } = SAMPLE_RATES;

export const scenes: Scene[] = [
  { name: 'loaded' },
  { name: 'english', language: 'en' },
  {
    name: 'footer',
    run: ({ page }) =>
      page.getByText('solo de referencia').scrollIntoViewIfNeeded(),
  },
  {
    name: 'loading',
    prepare: ({ network }) => network.intercept('rateSummaries', 'hang'),
  },
  {
    name: 'unavailable',
    prepare: ({ network }) => network.intercept('rateSummaries', 'fail'),
  },
  {
    name: 'offline-stale',
    rates: {
      snapshots: [
        ...createSnapshots(BCV_RATES, REFERENCE_NOW),
        ...createSnapshots({ P2P_USDT }, '2027-01-13T13:15:00Z'),
      ],
      history: REFERENCE_RATES.history,
    },
    run: ({ setIsOnline }) => setIsOnline(false),
  },
  { name: 'all-stale', now: '2027-01-18T14:00:00.000Z' },
  {
    name: 'weekend',
    now: '2027-01-16T14:00:00.000Z',
    rates: {
      snapshots: [
        ...createSnapshots(BCV_RATES, '2027-01-16T13:55:00Z', '2027-01-18'),
        ...createSnapshots({ P2P_USDT }, '2027-01-16T13:55:00Z'),
      ],
      history: generateRateHistory(new Date('2027-01-16T14:00:00Z')),
    },
  },
  {
    name: 'one-source-no-history',
    rates: { snapshots: createSnapshots(BCV_RATES, REFERENCE_NOW) },
  },
  {
    name: 'five-digits',
    rates: {
      snapshots: createSnapshots(
        { BCV_USD: 48950.7704, BCV_EUR: 53009.7182, P2P_USDT: 98117.28 },
        REFERENCE_NOW,
      ),
      history: {
        BCV_USD: { '2027-01-13': 43500 },
        BCV_EUR: { '2027-01-13': 47000 },
        P2P_USDT: { '2027-01-13': 80400 },
      },
    },
  },
  {
    name: 'update-required',
    appConfig: { latestVersion: '9.0.0', minVersion: '9.0.0' },
  },
];
