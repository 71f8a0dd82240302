import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { launchApp, type Device } from '../support/launchApp';
import { readDocument } from '../support/server';

let app: Device;

beforeEach(async () => {
  app = await launchApp({ account: { user: { onboardedAt: null } } });
});

test('Skip stores onboardedAt', async () => {
  await pressButton('Skip');

  await waitFor(async () =>
    expect(await readDocument(`users/${app.account.userId}`)).toMatchObject({
      onboardedAt: app.clock.getNow().toISOString(),
    }),
  );
});

test('Turn on alerts asks for the notification permission', async () => {
  await pressButton(/Turn on alerts/);

  await screen.findByRole('heading', { name: 'Alerts' });
  await waitFor(async () => expect(await app.push.hasPermission()).toBe(true));
});

test('Create first request opens New request above Rates', async () => {
  await pressButton(/Create first request/);
  await screen.findByRole('heading', { name: 'New request' });

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Rates', selected: true }),
  ).toBeOnTheScreen();
});

test('Welcome skipped offline does not return after a restart', async () => {
  await screen.findByText('Welcome');
  await app.setIsOnline(false);
  await pressButton('Skip');
  await screen.findByRole('button', { name: 'Rates' });

  await app.restart();

  expect(
    await screen.findByRole('button', { name: 'Rates' }),
  ).toBeOnTheScreen();
});
