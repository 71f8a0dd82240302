import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressTab } from '../support/interactions';
import { createDevice } from '../support/launchApp';

const NOTICE = /New version available/;

async function launchVersion(
  appVersion: string,
  latestVersion: string,
  minVersion: string,
) {
  const app = await createDevice({
    account: { requests: [{ clientLabel: 'Ana', amount: 20, rateUsed: 36.5 }] },
  });
  app.device.appVersion = appVersion;
  app.network.stubDocuments({ 'config/app': { latestVersion, minVersion } });
  await app.launch();
  await waitFor(() =>
    expect(app.network.getRequests('config/app')[0]?.response).toBeTruthy(),
  );
  await screen.findByText('BCV dollar');
  return app;
}

test('1.9.0 shows the notice for 1.10.0 on Profile and not on Rates', async () => {
  await launchVersion('1.9.0', '1.10.0', '1.0.0');
  await pressButton('Profile');
  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();

  await pressButton('Back');

  await screen.findByText('BCV dollar');
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('1.10.0 shows no notice for 1.9.0', async () => {
  await launchVersion('1.10.0', '1.9.0', '1.9.0');

  await pressButton('Profile');

  await screen.findByText('Add your details');
  expect(screen.getByText('Morocota 1.10.0')).toBeOnTheScreen();
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('Update opens the store', async () => {
  const app = await launchVersion('1.0.0', '1.1.0', '1.0.0');
  await pressButton('Profile');

  await pressButton('Update');

  expect(app.sharing.getOpenedUrls()).toEqual([
    'https://store.example.com/morocota',
  ]);
});

test('below minVersion, Rates shows the notice and requests stay reachable', async () => {
  await launchVersion('1.0.0', '2.0.0', '1.1.0');
  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();

  await pressTab('Requests');

  expect(await screen.findByText('Ana')).toBeOnTheScreen();
});
