import { screen, waitFor } from '@testing-library/react-native';
import type { RequestSeed } from '../../dev/seed/createAccount';
import { PAYMENT_DETAILS } from '../fixtures/requestFixtures';
import { enterText, pressButton, pressTab, selectOption } from './interactions';
import { launchApp, type Device } from './launchApp';
import { readUserDocuments } from './server';

/** 730,00 Bs. */
export const ANA_REQUEST: RequestSeed = {
  clientLabel: 'Ana',
  clientPhone: '04141234567',
  concept: 'Haircut',
  amount: 20,
  rateUsed: 36.5,
};

export function getPastInstant(dayCount: number) {
  return new Date(Date.now() - dayCount * 86_400_000).toISOString();
}

/** Opens the loaded Requests tab of an account that has a payment profile. */
export async function launchWithRequests(...requests: RequestSeed[]) {
  const app = await launchApp({
    account: { paymentProfile: PAYMENT_DETAILS, requests },
  });
  await screen.findAllByText(/36,50/);
  await pressTab('Requests');
  await screen.findByRole('button', { name: /^(Search|Create a request)$/ });
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  return app;
}

export function findRow(clientLabel: string) {
  return screen.findByRole('button', { name: new RegExp(`^${clientLabel},`) });
}

export function queryRows() {
  return screen.queryAllByRole('button', { name: /, (Pending|Paid)$/ });
}

export function openRequest(clientLabel: string) {
  return pressButton(new RegExp(`^${clientLabel},`));
}

export function findOwedTotal(amountBs: string) {
  return screen.findByLabelText(`You're owed ${amountBs}`, { exact: false });
}

export async function fillNewRequest(amount = '20', clientLabel = 'Ana') {
  await pressButton(/^(New request|Create a request)$/);
  await enterText('Amount', amount);
  await enterText('Client', clientLabel);
}

export async function fillPaymentProfile() {
  await selectOption('Bank', /Banesco/);
  await enterText('ID number', 'V-12.345.678');
  await enterText('Pago Móvil phone', '+58 412-5550100');
}

/** Waits until WhatsApp has opened once, and returns the link's parts. */
export async function waitForWhatsApp(app: Device) {
  await waitFor(() => expect(app.sharing.getOpenedUrls()).toHaveLength(1));
  const [chatUrl, text] = app.sharing.getOpenedUrls()[0].split('?text=');
  return { chatUrl, text: decodeURIComponent(text) };
}

export function readRequests(app: Device) {
  return readUserDocuments('requests', app.account.userId);
}

/** Waits until the server's requests, ordered by amount, match `expected`. */
export function waitForRequests(app: Device, expected: object[]) {
  return waitFor(async () => {
    const requests = await readRequests(app);
    requests.sort((first, second) => first.amount - second.amount);
    expect(requests).toMatchObject(expected);
  });
}
