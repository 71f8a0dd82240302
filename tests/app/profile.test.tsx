import { screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_PAYMENT_PROFILE } from '../../dev/seed/sampleAccount';
import { REVOKED_MESSAGE, signIn } from '../support/accountInteractions';
import { pressButton, selectOption } from '../support/interactions';
import { launchApp, type Device } from '../support/launchApp';
import { readDocument } from '../support/server';

let app: Device;

beforeEach(async () => {
  app = await launchApp({
    account: { paymentProfile: SAMPLE_PAYMENT_PROFILE },
  });
  await pressButton('Profile');
  await screen.findByText('Banesco 0134');
});

function waitForUserFields(expectedFields) {
  return waitFor(async () =>
    expect(await readDocument(`users/${app.account.userId}`)).toMatchObject(
      expectedFields,
    ),
  );
}

test('the payment profile card shows the formatted ID and phone', () => {
  expect(
    screen.getByRole('button', { name: /My Pago Móvil/ }),
  ).toHaveTextContent(/V-12\.345\.678 · 0412-555-0100/);
});

test('the default rate is stored in the account', async () => {
  await selectOption('Default rate', /^Average/);

  await waitForUserFields({ defaultRate: 'AVG' });
});

test('a default rate that cannot be stored shows an error', async () => {
  app.storage.setIsFull(true);

  await selectOption('Default rate', /^Average/);

  expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
});

test('the language applies to the screen and to the account', async () => {
  await selectOption('Language', 'Español');

  expect(await screen.findByText('Preferencias')).toBeOnTheScreen();
  await waitForUserFields({ language: 'es' });
});

test('Sign out returns to Sign-in without an explanation', async () => {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  expect(screen.queryByText(REVOKED_MESSAGE)).toBeNull();
});

test('Sign out warns about a pending write', async () => {
  await app.setIsOnline(false);
  await selectOption('Default rate', /^P2P/);

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 change hasn't synced/)).toBeOnTheScreen();
});

test('Sign out all devices shows a failure and keeps the session', async () => {
  await app.setIsOnline(false);

  await pressButton('Sign out all devices');
  await pressButton('Sign out all');

  expect(
    await screen.findByText("Couldn't sign out your devices, try again"),
  ).toBeOnTheScreen();
});

test('a write pending at Sign out all devices is sent after the next sign-in', async () => {
  const restoreNetwork = app.network.intercept(':commit', 'fail');
  await selectOption('Default rate', /^P2P/);
  await pressButton('Sign out all devices');
  await pressButton('Sign out all');
  await screen.findByText(REVOKED_MESSAGE);
  restoreNetwork();

  await signIn(app.account.email);

  await waitForUserFields({ defaultRate: 'P2P' });
});
