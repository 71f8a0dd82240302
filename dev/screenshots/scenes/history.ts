import { createEmptyCloses, type DailyCloses } from '@morocota/core';
import { dragAcross } from '../../browser/dragAcross';
import type { Phone } from '../../browser/openPhone';
import { REFERENCE_NOW, REFERENCE_RATES } from '../../browser/referenceRates';
import { SAMPLE_RATES } from '../../fakes/sampleRates';
import { createSnapshots, type RateFixture } from '../../seed/rateFixtures';
import type { Scene } from '../scene';

const USD_CLOSES = Object.entries(REFERENCE_RATES.history.BCV_USD);

function createUsdRates(closes: DailyCloses): RateFixture {
  return {
    snapshots: createSnapshots(
      { BCV_USD: SAMPLE_RATES.BCV_USD },
      REFERENCE_NOW,
    ),
    history: { ...createEmptyCloses(), BCV_USD: closes },
  };
}

async function openHistory(
  { page }: Phone,
  tabName = 'Dólar BCV',
  rangeName = '30 días',
): Promise<void> {
  await page.getByRole('button', { name: /^Dólar BCV/ }).click();
  await page.getByRole('tab', { name: tabName }).click();
  await page.getByRole('radio', { name: rangeName }).click();
}

export const scenes: Scene[] = [
  { name: '30-days', run: phone => openHistory(phone) },
  {
    name: 'scrubbing',
    run: async phone => {
      await openHistory(phone);
      const chart = phone.page.getByRole('img', { name: /^Gráfico/ });
      await dragAcross(chart, 0.3, 0.65);
    },
  },
  { name: '7-days', run: phone => openHistory(phone, 'USDT P2P', '7 días') },
  { name: '1-year', run: phone => openHistory(phone, 'Promedio', '1 año') },
  {
    name: 'list',
    run: async phone => {
      await openHistory(phone, 'USDT P2P');
      await phone.waitUntilIdle();
      await phone.page.mouse.wheel(0, 700);
    },
  },
  {
    name: 'one-point',
    rates: createUsdRates({}),
    run: phone => openHistory(phone),
  },
  {
    name: 'constant',
    rates: createUsdRates(
      Object.fromEntries(
        USD_CLOSES.map(([day]) => [day, SAMPLE_RATES.BCV_USD]),
      ),
    ),
    run: phone => openHistory(phone),
  },
  {
    name: 'gap',
    rates: createUsdRates(
      Object.fromEntries(
        USD_CLOSES.filter(([day]) => day < '2026-11-15' || day > '2026-12-10'),
      ),
    ),
    run: phone => openHistory(phone, 'Dólar BCV', '90 días'),
  },
  {
    name: 'empty',
    rates: createUsdRates({}),
    run: phone => openHistory(phone, 'USDT P2P'),
  },
  {
    name: 'loading',
    prepare: ({ network }) => network.intercept('rateHistory', 'hang'),
    run: phone => openHistory(phone, 'Dólar BCV', '1 año'),
  },
  {
    name: 'unavailable',
    prepare: ({ network }) => network.intercept('rateHistory', 'fail'),
    run: phone => openHistory(phone, 'Dólar BCV', '1 año'),
  },
  {
    name: 'offline-stale',
    now: '2027-01-18T14:00:00.000Z',
    run: async phone => {
      await phone.setIsOnline(false);
      await openHistory(phone, 'Euro BCV');
    },
  },
];
