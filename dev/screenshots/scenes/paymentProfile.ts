import type { Page } from 'playwright-core';
import { fillField } from '../../browser/clickControl';
import {
  createMerchant,
  OLDER_REQUEST,
  openRequests,
  pressButtons,
} from '../requestSceneSupport';
import type { Scene } from '../scene';

const account = { requests: [OLDER_REQUEST] };

function openPrompt(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  return openRequests(
    page,
    /^Yelitza/,
    'Reenviar',
    'Enviar sin recotizar',
    ...names,
  );
}

export const scenes: Scene[] = [
  { name: 'prompt', account, run: ({ page }) => openPrompt(page) },
  { name: 'banks', account, run: ({ page }) => openPrompt(page, /^Banco/) },
  { name: 'id-types', account, run: ({ page }) => openPrompt(page, /^Tipo/) },
  {
    name: 'invalid',
    account,
    run: async ({ page }) => {
      await openPrompt(page, 'Guardar y enviar');
      await fillField(page, 'Cédula', 'J-07013380-4');
      await fillField(page, 'Teléfono afiliado', '+57 300 1234567');
    },
  },
  {
    name: 'error',
    account,
    prepare: ({ network }) => network.intercept('paymentProfiles', 'fail'),
    run: ({ page }) => openPrompt(page),
  },
  {
    name: 'loading',
    account,
    prepare: ({ network }) => network.intercept('paymentProfiles', 'hang'),
    run: ({ page }) => openPrompt(page),
  },
  {
    name: 'saved',
    account: createMerchant(),
    run: ({ page }) => pressButtons(page, 'Perfil', /pago móvil/),
  },
];
