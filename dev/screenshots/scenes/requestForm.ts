import type { Page } from 'playwright-core';
import { clickTab, fillField } from '../../browser/clickControl';
import {
  createMerchant,
  LONG_REQUEST,
  OLDER_REQUEST,
  openRequests,
  pressButtons,
  SAMPLE_ACCOUNT,
  SAMPLE_PAYMENT,
} from '../requestSceneSupport';
import type { Scene } from '../scene';

const account = SAMPLE_ACCOUNT;

async function fillForm(page: Page, amount = '20'): Promise<void> {
  await openRequests(page, 'Nuevo cobro');
  await fillField(page, 'Monto', amount);
  await pressButtons(page, 'Carlos M.');
  await fillField(page, 'Concepto (opcional)', 'Corte y barba');
}

export const scenes: Scene[] = [
  {
    name: 'empty',
    account,
    run: ({ page }) => openRequests(page, 'Nuevo cobro'),
  },
  { name: 'filled', account, run: ({ page }) => fillForm(page) },
  {
    name: 'invalid',
    account,
    run: async ({ page }) => {
      await openRequests(page, 'Nuevo cobro');
      await fillField(page, 'Teléfono (opcional)', '041455501');
      await fillField(page, 'Monto', '1,500');
    },
  },
  {
    name: 'long',
    account,
    run: async ({ page }) => {
      await fillForm(page, '10.000.000');
      await fillField(page, 'Cliente', LONG_REQUEST.clientLabel);
    },
  },
  {
    name: 'stale-rate',
    account,
    now: '2027-01-18T14:00:00.000Z',
    run: ({ page }) => fillForm(page),
  },
  {
    name: 'no-rates',
    account,
    rates: { snapshots: [] },
    run: ({ page }) => fillForm(page),
  },
  {
    name: 'rejected',
    account,
    run: async ({ page, network }) => {
      network.intercept(':commit', 'deny');
      await fillForm(page);
      await pressButtons(page, 'Solo guardar');
    },
  },
  {
    name: 'from-calculator',
    account,
    run: async ({ page }) => {
      await clickTab(page, 'Calculadora');
      await pressButtons(page, /^Invertir/);
      await fillField(page, 'Monto', '5000');
      await pressButtons(page, 'Cobrar');
    },
  },
  {
    name: 'leave',
    account,
    run: async ({ page }) => {
      await fillForm(page);
      await pressButtons(page, 'Atrás');
    },
  },
  {
    name: 'edit',
    account: createMerchant({ ...OLDER_REQUEST, payments: [SAMPLE_PAYMENT] }),
    run: ({ page }) => openRequests(page, /^Yelitza/, 'Editar'),
  },
  {
    name: 'edit-paid',
    account: createMerchant({
      ...OLDER_REQUEST,
      paidAt: '2027-01-13T15:00:00.000Z',
    }),
    run: async ({ page }) => {
      await openRequests(page);
      await clickTab(page, 'Pagados');
      await pressButtons(page, /^Yelitza/, 'Editar');
    },
  },
];
