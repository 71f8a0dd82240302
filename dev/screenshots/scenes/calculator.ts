import type { Page } from 'playwright-core';
import { REFERENCE_NOW } from '../../browser/referenceRates';
import { SAMPLE_RATES } from '../../fakes/sampleRates';
import { createSnapshots } from '../../seed/rateFixtures';
import { createSampleAccount } from '../../seed/sampleAccount';
import type { Scene } from '../scene';

const account = createSampleAccount(new Date(REFERENCE_NOW));

async function enterAmount(page: Page, amountText: string): Promise<void> {
  await page.getByRole('tab', { name: 'Calculadora' }).click();
  await page.getByLabel('Monto', { exact: true }).fill(amountText);
}

async function selectOption(
  page: Page,
  label: RegExp,
  option: string,
): Promise<void> {
  await page.getByRole('button', { name: label }).click();
  await page.getByRole('radio', { name: option }).click();
}

export const scenes: Scene[] = [
  { name: 'result', account, run: ({ page }) => enterAmount(page, '100') },
  { name: 'empty', run: ({ page }) => enterAmount(page, '') },
  { name: 'invalid', account, run: ({ page }) => enterAmount(page, '1,500') },
  {
    name: 'large',
    account,
    run: ({ page }) => enterAmount(page, '10.000.000'),
  },
  {
    name: 'from-bs',
    account,
    language: 'en',
    run: async ({ page }) => {
      await page.getByRole('tab', { name: 'Calculator' }).click();
      await page.getByRole('button', { name: '5.000 Bs' }).click();
    },
  },
  {
    name: 'currency-picker',
    account,
    run: async ({ page }) => {
      await enterAmount(page, '100');
      await page.getByRole('button', { name: /^Moneda/ }).click();
    },
  },
  {
    name: 'rate-picker',
    account,
    run: async ({ page }) => {
      await enterAmount(page, '100');
      await selectOption(page, /^Moneda/, 'EUR');
      await page.getByRole('button', { name: /^Tasa:/ }).click();
    },
  },
  {
    name: 'custom-rate',
    account,
    run: async ({ page }) => {
      await enterAmount(page, '40');
      await selectOption(page, /^Tasa:/, 'Personalizada');
      await page.getByLabel(/^Tu tasa/).fill('1.050');
    },
  },
  {
    name: 'stale',
    account,
    rates: {
      snapshots: createSnapshots(SAMPLE_RATES, '2027-01-12T13:15:00.000Z'),
    },
    run: ({ page }) => enterAmount(page, '100'),
  },
  {
    name: 'loading',
    prepare: ({ network }) => network.intercept('rateSummaries', 'hang'),
    run: ({ page }) => enterAmount(page, '100'),
  },
  {
    name: 'unavailable',
    rates: { snapshots: [] },
    run: ({ page }) => enterAmount(page, '100'),
  },
  {
    name: 'quick-amount-deleted',
    account,
    run: async ({ page }) => {
      await enterAmount(page, '100');
      await page.getByRole('button', { name: '10 USD' }).click({ delay: 900 });
    },
  },
];
