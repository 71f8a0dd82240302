import { screen, waitFor } from '@testing-library/react-native';
import { createAlertDocuments } from '../../dev/seed/createAlertDocuments';
import {
  pressButton,
  pressControl,
  waitUntilAbsent,
} from '../support/interactions';
import { createDevice, launchApp } from '../support/launchApp';
import { readUserDocuments } from '../support/server';

const DENIED_MESSAGE = 'This phone does not allow notifications from Morocota.';

async function openAlerts(...seeds) {
  const app = await launchApp({
    account: { getDocuments: userId => createAlertDocuments(userId, seeds) },
  });
  await pressButton('Alerts');
  await screen.findByRole('switch', { name: 'Daily summary' });
  return app;
}

function waitForSettings(app, expectedSettings) {
  return waitFor(async () =>
    expect(
      await readUserDocuments('alertSettings', app.account.userId),
    ).toMatchObject(expectedSettings),
  );
}

test('enabling an alert shows the values at which it will fire', async () => {
  await openAlerts();

  await pressControl('switch', 'BCV dollar alert');

  expect(
    await screen.findByText('If it rises to 36,87 or falls to 36,13 Bs'),
  ).toBeVisible();
});

test('the trigger values come from the baseline, not from the current rate', async () => {
  await openAlerts({ source: 'P2P_USDT', baseline: 41, thresholdPct: 10 });

  expect(
    await screen.findByText('If it rises to 45,10 or falls to 36,90 Bs'),
  ).toBeVisible();
  expect(screen.getByText('Compared with 41,00 Bs')).toBeVisible();
});

test('a new threshold is saved', async () => {
  const app = await openAlerts({ source: 'BCV_USD', baseline: 36.5 });

  await pressButton('Increase the BCV dollar percentage');

  await waitForSettings(app, [{ source: 'BCV_USD', thresholdPct: 1.5 }]);
});

test.each([
  [0.5, 'Decrease the BCV dollar percentage'],
  [20, 'Increase the BCV dollar percentage'],
])('at %d%%, "%s" is disabled', async (thresholdPct, name) => {
  await openAlerts({ source: 'BCV_USD', baseline: 36.5, thresholdPct });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('the daily summary is saved without enabling a rate alert', async () => {
  const app = await openAlerts();

  await pressControl('switch', 'Daily summary');

  await waitForSettings(app, [{ dailySummary: true, enabled: false }]);
});

test('a change made offline is saved on reconnection', async () => {
  const app = await openAlerts();
  await app.setIsOnline(false);
  await pressControl('switch', 'BCV euro alert');
  await screen.findByRole('switch', { name: 'BCV euro alert', checked: true });

  await app.setIsOnline(true);

  await waitForSettings(app, [{ source: 'BCV_EUR', enabled: true }]);
});

test('a rejected change is reverted and reported', async () => {
  const app = await openAlerts();
  app.network.intercept('documents/alertSettings/', 'deny');

  await pressControl('switch', 'BCV euro alert');

  expect(await screen.findByText("Couldn't save, try again")).toBeVisible();
  expect(
    screen.getByRole('switch', { name: 'BCV euro alert' }),
  ).not.toBeChecked();
});

test('settings that failed to load are loaded by a retry', async () => {
  const app = await createDevice();
  const restoreNetwork = app.network.intercept('alertSettings', 'fail');
  await app.launch();
  await pressButton('Alerts');
  await screen.findByText("Couldn't load your alerts");
  restoreNetwork();

  await pressButton('Try again');

  expect(
    await screen.findByRole('switch', { name: 'Daily summary' }),
  ).toBeVisible();
});

test('permission is requested when the first alert is enabled, not before', async () => {
  const app = await openAlerts();
  expect(app.push.getPermissionRequestCount()).toBe(0);

  await pressControl('switch', 'BCV dollar alert');

  await waitFor(() => expect(app.push.getPermissionRequestCount()).toBe(1));
});

describe('after the permission is denied', () => {
  let app;

  beforeEach(async () => {
    app = await openAlerts();
    app.push.setPermission('denied');
    await pressControl('switch', 'BCV dollar alert');
    await screen.findByText(DENIED_MESSAGE);
  });

  test('the banner opens the system settings', async () => {
    await pressButton('Open settings');

    expect(app.device.getSettingsOpenCount()).toBe(1);
  });

  test('a grant in the system settings is noticed on return', async () => {
    await app.setAppStatus('background');
    app.push.setPermission('granted');

    await app.setAppStatus('active');

    await waitUntilAbsent(DENIED_MESSAGE);
  });
});
