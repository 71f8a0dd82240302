import type { Page } from 'playwright-core';
import { clickTab, fillField } from '../../browser/clickControl';
import { dragAcross } from '../../browser/dragAcross';
import type { Phone } from '../../browser/openPhone';
import {
  createMerchant,
  getButton,
  LONG_REQUEST,
  OLDER_REQUEST,
  openRequests,
  pressButtons,
  SAMPLE_ACCOUNT,
  SAMPLE_PAYMENT,
} from '../requestSceneSupport';
import type { Scene } from '../scene';

const account = SAMPLE_ACCOUNT;
const run = ({ page }: Phone): Promise<void> => openRequests(page);

async function openFilter(page: Page, name: string): Promise<void> {
  await openRequests(page);
  await clickTab(page, name);
}

async function searchFor(page: Page, query: string): Promise<void> {
  await openRequests(page, 'Buscar');
  await fillField(page, 'Buscar', query);
}

async function swipeRow(
  page: Page,
  direction: 'left' | 'right',
): Promise<() => Promise<void>> {
  const row = getButton(page, /^Panadería/);
  return direction === 'right'
    ? dragAcross(row, 0.1, 0.7)
    : dragAcross(row, 0.7, 0.1);
}

export const scenes: Scene[] = [
  { name: 'pending', account, run },
  {
    name: 'english',
    account,
    language: 'en',
    run: ({ page }) => clickTab(page, 'Requests'),
  },
  { name: 'all', account, run: ({ page }) => openFilter(page, 'Todos') },
  { name: 'empty', run },
  {
    name: 'none-pending',
    account: createMerchant({
      ...OLDER_REQUEST,
      paidAt: '2027-01-13T15:00:00.000Z',
    }),
    run,
  },
  {
    name: 'none-paid',
    account: createMerchant(OLDER_REQUEST),
    run: ({ page }) => openFilter(page, 'Pagados'),
  },
  {
    name: 'loading',
    prepare: ({ network }) => network.intercept(':runQuery', 'hang'),
    run,
  },
  {
    name: 'error',
    prepare: ({ network }) => network.intercept(':runQuery', 'fail'),
    run,
  },
  {
    name: 'long',
    account: createMerchant(LONG_REQUEST, {
      ...OLDER_REQUEST,
      payments: [SAMPLE_PAYMENT],
    }),
    run,
  },
  {
    name: 'swipe',
    account,
    run: async ({ page }) => {
      await openRequests(page);
      await swipeRow(page, 'right');
    },
  },
  {
    name: 'undo',
    account,
    run: async ({ page }) => {
      await openRequests(page);
      const release = await swipeRow(page, 'right');
      await release();
      await getButton(page, 'Deshacer').waitFor();
    },
  },
  {
    name: 'delete',
    account,
    run: async ({ page }) => {
      await openRequests(page);
      const release = await swipeRow(page, 'left');
      await release();
      await page.getByText('¿Eliminar este cobro?').waitFor();
    },
  },
  {
    name: 'offline',
    account,
    run: async ({ page, setIsOnline, waitUntilIdle }) => {
      await openRequests(page, /^Panadería/);
      await waitUntilIdle();
      await setIsOnline(false);
      await pressButtons(page, 'Marcar pagado', 'Listo');
      await clickTab(page, 'Pagados');
      await getButton(page, 'Deshacer').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'rejected',
    account,
    run: async ({ page, network }) => {
      network.intercept(':commit', 'deny');
      await openRequests(page, /^Carlos/, 'Marcar pagado');
      await getButton(page, 'Descartar').waitFor();
      await pressButtons(page, 'Atrás');
      await getButton(page, 'Deshacer').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'refresh-failed',
    account,
    run: async ({ page, network, waitUntilIdle, terminateApp, launchApp }) => {
      await openRequests(page);
      await waitUntilIdle();
      await terminateApp();
      network.intercept(':runQuery', 'fail');
      await launchApp();
      await openRequests(page);
    },
  },
  {
    name: 'search',
    account: createMerchant(
      OLDER_REQUEST,
      { ...OLDER_REQUEST, concept: 'Quesillo', amount: 12 },
      { ...OLDER_REQUEST, amount: 8, paidAt: '2027-01-13T15:00:00.000Z' },
    ),
    run: async ({ page }) => {
      await searchFor(page, 'yeli');
      await clickTab(page, 'Todos');
    },
  },
  { name: 'no-matches', account, run: ({ page }) => searchFor(page, 'Pedro') },
];
