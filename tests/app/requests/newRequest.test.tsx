import { DAY_MS } from '@morocota/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PAYMENT_DETAILS } from '../../fixtures/requestFixtures';
import {
  enterText,
  pressButton,
  pressTab,
  selectOption,
} from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import {
  ANA_REQUEST,
  fillNewRequest,
  fillPaymentProfile,
  findRow,
  getPastInstant,
  launchWithRequests,
  readRequests,
  waitForRequests,
  waitForWhatsApp,
} from '../../support/requestInteractions';

test('Send stores the request, opens the client’s chat and counts the opening', async () => {
  const app = await launchWithRequests();
  await fillNewRequest();
  await enterText('Phone (optional)', '+58 414-1234567');
  await enterText('Concept (optional)', 'corte & barba #2');

  await pressButton('Send via WhatsApp');

  const { chatUrl, text } = await waitForWhatsApp(app);
  expect(chatUrl).toBe('https://wa.me/584141234567');
  expect(text).toContain('corte & barba #2:\n730,00 Bs (20 USD · BCV 36,50');
  await waitForRequests(app, [
    { amountBs: 730, status: 'pending', sentCount: 1 },
  ]);
});

test('a double tap creates one request and opens WhatsApp once', async () => {
  const app = await launchWithRequests();
  await fillNewRequest();
  const sendButton = screen.getByRole('button', { name: 'Send via WhatsApp' });

  act(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });

  await waitForRequests(app, [{ sentCount: 1 }]);
  expect(app.sharing.getOpenedUrls()).toHaveLength(1);
});

test('from Rates, a request to a known client takes 3 taps and the amount', async () => {
  const paidRequest = { ...ANA_REQUEST, paidAt: getPastInstant(10) };
  const app = await launchApp({
    account: { paymentProfile: PAYMENT_DETAILS, requests: [paidRequest] },
  });

  await pressButton('Request');
  await enterText('Amount', '15');
  await pressButton('Ana');
  await pressButton('Send via WhatsApp');

  expect(screen.queryByText('Complete your Pago Móvil details')).toBeNull();
  const { chatUrl, text } = await waitForWhatsApp(app);
  expect(chatUrl).toBe('https://wa.me/584141234567');
  expect(text).toContain('547,50 Bs');
});

test('after the profile prompt, sending continues with nothing retyped', async () => {
  const app = await launchApp();
  await pressTab('Requests');
  await fillNewRequest();
  await pressButton('Send via WhatsApp');

  await fillPaymentProfile();
  await pressButton('Save and send');

  expect((await waitForWhatsApp(app)).text).toContain('Hi, Ana');
  expect(await screen.findByRole('button', { name: 'Resend' })).toBeVisible();
  await waitForRequests(app, [{ sentCount: 1 }]);
});

test('without WhatsApp the share sheet gets the message', async () => {
  const app = await launchWithRequests();
  app.sharing.setIsWhatsAppInstalled(false);
  await fillNewRequest();

  await pressButton('Send via WhatsApp');

  await waitForRequests(app, [{ sentCount: 1 }]);
  expect(app.sharing.getSharedTexts()).toEqual([
    expect.stringContaining('730,00 Bs'),
  ]);
  expect(app.sharing.getOpenedUrls()).toEqual([]);
});

test('choosing EUR selects the euro rate', async () => {
  const app = await launchWithRequests();
  await fillNewRequest();
  await selectOption('Rate', /P2P/);

  await selectOption('Currency', /EUR/);
  await pressButton('Save');

  await waitForRequests(app, [
    { currency: 'EUR', rateType: 'BCV', amountBs: 796 },
  ]);
});

test.each([
  ['Amount', '1,500', 'At most 2 decimals. Thousands are written 1.500'],
  [
    'Phone (optional)',
    '+57 300 1234567',
    'Must be a Venezuelan mobile. Example: 0414-123-4567',
  ],
])(
  '%s "%s" stays as typed, names the cause and disables saving',
  async (label, text, message) => {
    await launchWithRequests();
    await fillNewRequest();

    await enterText(label, text);

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(
      screen.getByRole('button', { name: 'Send via WhatsApp' }),
    ).toBeDisabled();
  },
);

test('saving without a client says what is missing', async () => {
  const app = await launchWithRequests();
  await fillNewRequest('20', ' ');

  await pressButton('Save');

  expect(await screen.findByText('Enter who you are charging.')).toBeVisible();
  expect(await readRequests(app)).toEqual([]);
});

test('a rejected save shows the reason, keeps the form and can be repeated', async () => {
  const app = await launchWithRequests();
  const allowCommits = app.network.intercept(':commit', 'deny');
  await fillNewRequest();

  await pressButton('Send via WhatsApp');

  await waitFor(() =>
    expect(
      screen.getByRole('button', { name: 'Send via WhatsApp', busy: false }),
    ).toBeVisible(),
  );
  expect(
    await screen.findByText(/server didn't accept the change/),
  ).toBeVisible();
  expect(app.sharing.getOpenedUrls()).toEqual([]);
  allowCommits();
  await pressButton('Save');
  await waitForRequests(app, [{ clientLabel: 'Ana', amount: 20 }]);
});

test('WhatsApp does not open for a request that could not be stored', async () => {
  const app = await launchWithRequests();
  await fillNewRequest();
  app.storage.setIsFull(true);

  await pressButton('Send via WhatsApp');

  expect(await screen.findByText(/Free up space/)).toBeVisible();
  expect(app.sharing.getOpenedUrls()).toEqual([]);
});

test('a stale rate is flagged before saving', async () => {
  const app = await launchWithRequests();
  await app.setIsOnline(false);
  await app.advanceClock(2 * DAY_MS);

  await fillNewRequest();

  expect(await screen.findByText(/This rate is stale/)).toBeVisible();
});

test('a Bs amount from the calculator that rounds differently is explained', async () => {
  await launchApp();
  await pressTab('Calculator');
  await pressButton('Reverse the conversion');
  await enterText('Amount', '1000');

  await pressButton('Request');

  expect(
    await screen.findByText(
      /You calculated 1\.000,00 Bs.*2 decimals.*1\.000,10 Bs/,
    ),
  ).toBeVisible();
});

describe('leaving', () => {
  test('an unchanged form closes without asking', async () => {
    await launchWithRequests();
    await pressButton('Create a request');

    await pressButton('Back');

    expect(await screen.findByText('No requests yet')).toBeVisible();
  });

  test('a changed form asks, and keeps its text when the user stays', async () => {
    await launchWithRequests();
    await fillNewRequest();

    await pressButton('Back');
    await pressButton('Go back');

    expect(screen.getByLabelText('Client')).toHaveDisplayValue('Ana');
  });

  test('Back is ignored while the form is being saved', async () => {
    const app = await launchWithRequests();
    app.network.intercept(':commit', 'hang');
    await fillNewRequest();
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.queryByText('Leave without saving?')).toBeNull();
    await screen.findByRole('button', { name: 'Mark paid' });
    await pressButton('Back');
    expect(await findRow('Ana')).toBeVisible();
  });

  test('a changed form closes once the user confirms', async () => {
    await launchWithRequests();
    await fillNewRequest();

    await pressButton('Back');
    await pressButton('Leave');

    expect(await screen.findByText('No requests yet')).toBeVisible();
  });
});

test('the client suggestions do not fetch the paid requests again after a restart', async () => {
  const app = await launchWithRequests({
    ...ANA_REQUEST,
    paidAt: getPastInstant(1),
  });
  await app.restart();
  const queryCount = app.network.getRequests('GREATER_THAN_OR_EQUAL').length;

  await pressButton('Request');
  await screen.findByRole('button', { name: 'Ana' });

  expect(queryCount).toBe(1);
  expect(app.network.getRequests('GREATER_THAN_OR_EQUAL')).toHaveLength(1);
});
