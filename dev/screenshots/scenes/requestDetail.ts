import { fillField } from '../../browser/clickControl';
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

const account = createMerchant(OLDER_REQUEST);

/** Returns a `run` that opens OLDER_REQUEST and presses the buttons `names`. */
function createRun(...names: string[]): (phone: Phone) => Promise<void> {
  return ({ page }) => openRequests(page, /^Yelitza R\., Torta/, ...names);
}

export const scenes: Scene[] = [
  {
    name: 'pending',
    account: SAMPLE_ACCOUNT,
    run: ({ page }) => openRequests(page, /^Carlos/),
  },
  { name: 'older-rate', account, run: createRun() },
  { name: 'requote', account, run: createRun('Recotizar') },
  { name: 'resend', account, run: createRun('Reenviar') },
  { name: 'paid', account, run: createRun('Marcar pagado') },
  {
    name: 'payments',
    account: createMerchant({
      ...OLDER_REQUEST,
      payments: [
        { ...SAMPLE_PAYMENT, id: 'payment-0', rateUsed: 935, reference: null },
        SAMPLE_PAYMENT,
      ],
    }),
    run: createRun(),
  },
  {
    name: 'covered',
    account: createMerchant({
      ...OLDER_REQUEST,
      payments: [{ ...SAMPLE_PAYMENT, amountBs: 32_917.5 }],
    }),
    run: createRun(),
  },
  {
    name: 'add-payment',
    account,
    run: async phone => {
      await createRun('Registrar abono')(phone);
      await fillField(phone.page, 'Monto del abono', '10.000');
    },
  },
  {
    name: 'payment-error',
    account,
    run: async phone => {
      await createRun('Registrar abono')(phone);
      await fillField(phone.page, 'Monto del abono', '40000');
    },
  },
  {
    name: 'leave-payment',
    account,
    run: async phone => {
      await createRun('Registrar abono')(phone);
      await fillField(phone.page, 'Monto del abono', '500');
      await phone.page.keyboard.press('Escape');
    },
  },
  {
    name: 'discard',
    account,
    run: async phone => {
      phone.network.intercept(':commit', 'deny');
      await createRun('Marcar pagado', 'Descartar')(phone);
    },
  },
  {
    name: 'reminder',
    account: createMerchant(OLDER_REQUEST, {
      ...OLDER_REQUEST,
      concept: 'Quesillo',
      amount: 12,
    }),
    run: createRun('Recordarle sus 2 cobros'),
  },
  {
    name: 'long',
    account: createMerchant(LONG_REQUEST),
    run: ({ page }) => openRequests(page, /^Distribuidora/),
  },
  {
    name: 'long-requote',
    account: createMerchant(LONG_REQUEST),
    run: ({ page }) => openRequests(page, /^Distribuidora/, 'Recotizar'),
  },
  {
    name: 'unsynced',
    account,
    run: async phone => {
      phone.network.intercept(':commit', 'hang');
      await createRun('Recotizar')(phone);
      await getButton(phone.page, 'Recotizar').last().click();
      await phone.page.getByText('Cobro recotizado').waitFor();
    },
  },
  {
    name: 'deleted',
    account,
    run: async ({
      page,
      firestore,
      account: { requestIds },
      waitUntilIdle,
    }) => {
      await openRequests(page);
      await waitUntilIdle();
      await firestore.doc(`requests/${requestIds[0]}`).delete();
      await pressButtons(page, /^Yelitza/);
    },
  },
];
