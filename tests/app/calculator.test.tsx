import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSnapshots } from '../../dev/seed/rateFixtures';
import {
  enterText,
  pressButton,
  pressControl,
  pressTab,
  selectOption,
} from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { DEFAULT_RATES } from '../support/server';

const NOW = '2027-05-12T21:00:00.000Z';
const CUSTOM_RATE_LABEL = /^Your rate/;

async function openCalculator(amountText, settings = {}) {
  const app = await launchApp({ now: NOW, ...settings });
  await pressTab('Calculator');
  await enterText('Amount', amountText);
  return app;
}

function findResult(name) {
  return screen.findByRole('status', { name });
}

test('Share opens WhatsApp with the text of the specification', async () => {
  const app = await openCalculator('100');

  await pressButton('Share');

  await waitFor(() =>
    expect(app.sharing.getOpenedUrls()).toEqual([
      `https://wa.me/?text=${encodeURIComponent('100 USD = 3.650,00 Bs (BCV 36,50 · 12/05)')}`,
    ]),
  );
});

test('Share uses the share sheet without WhatsApp', async () => {
  const app = await openCalculator('100');
  app.sharing.setIsWhatsAppInstalled(false);

  await pressButton('Share');

  await waitFor(() =>
    expect(app.sharing.getSharedTexts()).toEqual([
      '100 USD = 3.650,00 Bs (BCV 36,50 · 12/05)',
    ]),
  );
});

test('an invalid amount keeps its text, names the cause and disables Share', async () => {
  await openCalculator('1,500');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,500');
  expect(screen.getByText(/^At most 2 decimals/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('a grouped amount shows how it was read', async () => {
  await openCalculator('1.500');

  expect(screen.getByText('Read as 1.500,00 USD')).toBeOnTheScreen();
});

test('reversing makes the result the amount', async () => {
  await openCalculator('100');
  await findResult('3.650,00 Bs');

  await pressButton('Reverse the conversion');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3650');
  expect(await findResult('100,00 USD')).toBeOnTheScreen();
});

test('Copy copies the result without grouping', async () => {
  const app = await openCalculator('100');

  await pressButton('Copy the result');

  expect(app.clipboard.getCopiedText()).toBe('3650,00');
});

test("USD starts at the user's default rate", async () => {
  await openCalculator('100', { account: { user: { defaultRate: 'AVG' } } });

  expect(await findResult('3.825,00 Bs')).toBeOnTheScreen();
});

test('choosing EUR selects the BCV euro rate', async () => {
  await openCalculator('100', { account: { user: { defaultRate: 'P2P' } } });

  await selectOption('Currency', /^EUR/);

  expect(await findResult('3.980,00 Bs')).toBeOnTheScreen();
});

test('P2P is disabled for EUR, with the reason', async () => {
  await openCalculator('100');
  await selectOption('Currency', /^EUR/);

  await pressButton(/^Rate:/);

  expect(
    await screen.findByRole('radio', { name: /no P2P price for the euro/ }),
  ).toBeDisabled();
});

test('a comparison row selects its rate', async () => {
  await openCalculator('100');

  await pressButton(/\+350,00 Bs/);

  expect(await findResult('4.000,00 Bs')).toBeOnTheScreen();
});

test('the next BCV rate is shown but cannot be selected', async () => {
  const snapshots = [
    ...createSnapshots(DEFAULT_RATES, NOW),
    ...createSnapshots({ BCV_USD: 37 }, NOW, '2027-05-13'),
  ];
  await openCalculator('100', { rates: { snapshots } });

  expect(await screen.findByText('3.700,00 Bs')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Tomorrow's BCV/ })).toBeNull();
});

test('a stale rate is flagged beside the result', async () => {
  const snapshots = createSnapshots(
    { BCV_USD: 36.5 },
    '2027-05-10T21:00:00.000Z',
  );
  await openCalculator('100', { rates: { snapshots } });

  expect(await screen.findByText('Stale')).toBeOnTheScreen();
});

test('without rates the calculator converts at a custom rate', async () => {
  await openCalculator('40', { rates: { snapshots: [] } });

  await enterText(CUSTOM_RATE_LABEL, '1.050');

  expect(await findResult('42.000,00 Bs')).toBeOnTheScreen();
});

test('the custom rate is remembered after a restart', async () => {
  const app = await openCalculator('40');
  await selectOption('Rate', 'Custom');
  await enterText(CUSTOM_RATE_LABEL, '41,25');
  await findResult('1.650,00 Bs');

  await app.restart();
  await pressTab('Calculator');
  await selectOption('Rate', 'Custom');

  expect(await screen.findByDisplayValue('41,25')).toBeOnTheScreen();
});

test('a custom rate cannot start a request, and says why', async () => {
  await openCalculator('40');
  await selectOption('Rate', 'Custom');

  await enterText(CUSTOM_RATE_LABEL, '41');

  expect(screen.getByRole('button', { name: 'Request' })).toBeDisabled();
  expect(screen.getByText(/^To request a payment/)).toBeOnTheScreen();
});

test('Request opens New Request with the same amounts', async () => {
  await openCalculator('20');
  await selectOption('Rate', /^P2P/);

  await pressButton('Request');

  expect(await screen.findByText(/^New request$/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20');
  expect(screen.getByText('800,00 Bs')).toBeOnTheScreen();
});

test("VoiceOver's double tap offers the options in a sheet", async () => {
  await openCalculator('100');

  fireEvent(screen.getByRole('button', { name: /^Rate:/ }), 'accessibilityTap');
  await screen.findByRole('heading', { name: 'Rate' });
  await pressControl('radio', /^P2P/);

  expect(await findResult('4.000,00 Bs')).toBeOnTheScreen();
});
