import { DAY_MS, HOUR_MS, MINUTE_MS } from '@morocota/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createAlertDocuments } from '../../dev/seed/createAlertDocuments';
import { createInboxSender } from '../../functions/src/alerts/createInboxSender';
import { signOutAllDevices } from '../../functions/src/account/signOutAllDevices';
import { pressButton, pressControl } from '../support/interactions';
import { createDevice } from '../support/launchApp';
import { admin, firestore, readDocument } from '../support/server';

const ALERT_ACCOUNT = {
  getDocuments: userId =>
    createAlertDocuments(userId, [{ source: 'BCV_USD', baseline: 36.5 }]),
};

async function readPushTokens(app) {
  return (await readDocument(`users/${app.account.userId}`)).pushTokens;
}

/** Launches a device that has the permission, and waits for its registration. */
async function launchRegisteredApp(settings = { account: ALERT_ACCOUNT }) {
  const app = await createDevice(settings);
  app.push.setPermission('granted');
  await app.launch();
  const token = await app.push.getToken();
  await waitFor(async () => expect(await readPushTokens(app)).toContain(token));
  return app;
}

/** Sends through the server's sender, dated `ageMs` before the device's time. */
async function sendMessage(app, title, { topic = 'BCV_USD', ageMs = 0 } = {}) {
  const { userId } = app.account;
  const createdAt = new Date(app.clock.getNow() - ageMs).toISOString();
  const tokens = await readPushTokens(app);
  await createInboxSender(firestore).sendMessages([
    {
      id: `${userId}_${title}`,
      userId,
      tokens,
      topic,
      title,
      body: 'Body',
      move: null,
      createdAt,
    },
  ]);
}

function getDisplayedTitles(app) {
  return app.push.getDisplayedMessages().map(({ title }) => title);
}

/** Resolves after this poll and every earlier one have finished. */
function runBackgroundTask(app) {
  return act(() => app.push.runBackgroundTask());
}

test('each device displays an alert once', async () => {
  const phone = await launchRegisteredApp();
  const tablet = await launchRegisteredApp({ existingAccount: phone.account });
  await sendMessage(phone, 'Alert');

  for (const app of [phone, tablet, phone, tablet]) {
    await app.advanceClock(MINUTE_MS);
    await runBackgroundTask(app);
  }

  expect([phone, tablet].map(getDisplayedTitles)).toEqual([
    ['Alert'],
    ['Alert'],
  ]);
});

test('a restart does not display an alert again', async () => {
  const app = await launchRegisteredApp();
  await sendMessage(app, 'Before');
  await runBackgroundTask(app);
  await app.restart();
  await sendMessage(app, 'After', { topic: 'AVG' });

  await app.advanceClock(MINUTE_MS);

  await waitFor(() => expect(getDisplayedTitles(app)).toEqual(['After']));
});

test('a phone that was off for days displays the newest alert per rate', async () => {
  const app = await launchRegisteredApp();
  await app.setIsOnline(false);
  await sendMessage(app, 'Old dollar', { ageMs: 3 * DAY_MS });
  await sendMessage(app, 'Only euro', { topic: 'BCV_EUR', ageMs: 2 * DAY_MS });
  await sendMessage(app, 'New dollar', { ageMs: HOUR_MS });
  await app.setIsOnline(true);

  await runBackgroundTask(app);

  expect(getDisplayedTitles(app)).toEqual(['Only euro', 'New dollar']);
});

test('an alert older than a week is not displayed', async () => {
  const app = await launchRegisteredApp();
  await sendMessage(app, 'Old', { ageMs: 8 * DAY_MS });

  await runBackgroundTask(app);

  expect(getDisplayedTitles(app)).toEqual([]);
});

test('an alert that is committed after a later one is still displayed', async () => {
  const app = await launchRegisteredApp();
  await sendMessage(app, 'Dollar');
  await runBackgroundTask(app);
  await sendMessage(app, 'Euro', { topic: 'BCV_EUR', ageMs: MINUTE_MS });

  await runBackgroundTask(app);

  expect(getDisplayedTitles(app)).toEqual(['Dollar', 'Euro']);
});

test('a new device does not display alerts from before its sign-in', async () => {
  const phone = await launchRegisteredApp();
  await sendMessage(phone, 'Alert');
  const tablet = await launchRegisteredApp({ existingAccount: phone.account });

  await runBackgroundTask(tablet);

  expect(getDisplayedTitles(tablet)).toEqual([]);
});

test('the background task delivers while the app is closed', async () => {
  const app = await launchRegisteredApp();
  await app.setAppStatus('background');
  await app.terminate();
  await sendMessage(app, 'Alert');

  await waitFor(async () => {
    await app.push.runBackgroundTask();
    expect(getDisplayedTitles(app)).toEqual(['Alert']);
  });
});

test('an alert is kept until the permission is granted', async () => {
  const app = await launchRegisteredApp();
  app.push.setPermission('denied');
  await sendMessage(app, 'Alert');
  await runBackgroundTask(app);
  expect(getDisplayedTitles(app)).toEqual([]);

  app.push.setPermission('granted');
  await runBackgroundTask(app);

  expect(getDisplayedTitles(app)).toEqual(['Alert']);
});

test('the inbox is not read once the last alert is disabled', async () => {
  const app = await launchRegisteredApp();
  await pressButton('Alerts');
  await pressControl('switch', 'BCV dollar alert');
  await screen.findByRole('switch', {
    name: 'BCV dollar alert',
    checked: false,
  });
  await sendMessage(app, 'Alert');
  const queryCount = app.network.getRequests('ARRAY_CONTAINS').length;

  await app.advanceClock(MINUTE_MS);
  await runBackgroundTask(app);

  expect(queryCount).toBeGreaterThan(0);
  expect(app.network.getRequests('ARRAY_CONTAINS')).toHaveLength(queryCount);
});

test("tapping an alert opens that rate's History", async () => {
  const app = await launchRegisteredApp();
  await sendMessage(app, 'Alert', { topic: 'BCV_EUR' });
  await runBackgroundTask(app);

  await act(async () =>
    app.push.pressMessage(app.push.getDisplayedMessages()[0]),
  );

  expect(
    await screen.findByRole('button', { name: /euro/i, selected: true }),
  ).toBeVisible();
});

test('a displayed alert appears in the recent alerts', async () => {
  const app = await launchRegisteredApp();
  await pressButton('Alerts');
  await screen.findByText('The alerts we send you will appear here.');
  await sendMessage(app, 'BCV dollar rose 1.10%');

  await app.advanceClock(MINUTE_MS);

  expect(await screen.findByText('BCV dollar rose 1.10%')).toBeVisible();
});

test("signing out removes the device's token", async () => {
  const app = await launchRegisteredApp();
  await pressButton('Profile');
  await pressButton('Sign out');

  await pressButton('Yes, sign out');

  await waitFor(async () => expect(await readPushTokens(app)).toEqual([]));
});

test('signing out dismisses the displayed alerts', async () => {
  const app = await launchRegisteredApp();
  await sendMessage(app, 'Alert');
  await runBackgroundTask(app);
  expect(getDisplayedTitles(app)).toEqual(['Alert']);
  await pressButton('Profile');
  await pressButton('Sign out');

  await pressButton('Yes, sign out');

  await waitFor(() => expect(getDisplayedTitles(app)).toEqual([]));
});

test('a device whose session was revoked displays nothing', async () => {
  const app = await launchRegisteredApp();
  await app.setAppStatus('background');
  await runBackgroundTask(app);
  await sendMessage(app, 'Alert');
  await signOutAllDevices(
    { ...admin, getNow: app.clock.getNow },
    app.account.userId,
  );

  await runBackgroundTask(app);

  expect(getDisplayedTitles(app)).toEqual([]);
});
