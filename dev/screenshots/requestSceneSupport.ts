import type { PartialPayment } from '@morocota/core';
import type { Locator, Page } from 'playwright-core';
import { clickButton, clickTab } from '../browser/clickControl';
import { REFERENCE_NOW } from '../browser/referenceRates';
import type { AccountSeed, RequestSeed } from '../seed/createAccount';
import {
  createSampleAccount,
  SAMPLE_PAYMENT_PROFILE,
} from '../seed/sampleAccount';

export const SAMPLE_ACCOUNT = createSampleAccount(new Date(REFERENCE_NOW));

export const OLDER_REQUEST: RequestSeed = {
  clientLabel: 'Yelitza R.',
  clientPhone: '04245550134',
  concept: 'Torta',
  amount: 35,
  rateUsed: 940.5,
  createdAt: '2027-01-11T14:12:00.000Z',
  sentCount: 2,
  lastSentAt: '2027-01-13T15:00:00.000Z',
};

export const LONG_REQUEST: RequestSeed = {
  clientLabel: 'Distribuidora de Alimentos y Bebidas Hermanos Rodríguez, C.A',
  concept:
    'Remodelación completa del local, con materiales, mano de obra, transporte y permisos de la alcaldía, segunda etapa',
  amount: 10_000_000,
  rateUsed: 940.7704,
  createdAt: '2027-01-04T14:00:00.000Z',
};

export const SAMPLE_PAYMENT: PartialPayment = {
  id: 'payment-1',
  amountBs: 10_000,
  rateUsed: 940.5,
  paidAt: '2027-01-12T16:00:00.000Z',
  reference: '004512',
};

export function createMerchant(...requests: RequestSeed[]): AccountSeed {
  return { paymentProfile: SAMPLE_PAYMENT_PROFILE, requests };
}

/** A string `name` must match exactly. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButtons(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await clickButton(page, name);
  }
}

/** Opens the Requests tab, then presses the buttons `names` in order. */
export async function openRequests(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  await clickTab(page, 'Cobros');
  await pressButtons(page, ...names);
}
