import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  pressTab,
  waitUntilAbsent,
} from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { firestore, readUserDocuments } from '../support/server';

const ACCOUNT = { quickAmounts: [{ amount: 7300, currency: 'VES' }] };

async function openCalculator(settings = {}) {
  const app = await launchApp(settings);
  await pressTab('Calculator', app.screen);
  return app;
}

async function saveQuickAmount(app, amountText) {
  await enterText('Amount', amountText, app.screen);
  await pressButton('Save as a quick amount', app.screen);
  await app.screen.findByRole('button', { name: `${amountText} USD` });
}

function waitUntilServerHas(app, expectedAmounts) {
  return waitFor(async () => {
    const documents = await readUserDocuments(
      'quickAmounts',
      app.account.userId,
    );
    expect(documents.map(({ amount }) => amount)).toEqual(expectedAmounts);
  });
}

test('a chip fills the amount and its currency', async () => {
  await openCalculator({ account: ACCOUNT });

  await pressButton('7.300 Bs');

  expect(
    await screen.findByRole('status', { name: '200,00 USD' }),
  ).toBeOnTheScreen();
});

test('saving the same amount again adds no chip', async () => {
  const app = await openCalculator();
  await saveQuickAmount(app, '15');

  await pressButton('Save as a quick amount');

  expect(
    await screen.findByText('You already saved that amount.'),
  ).toBeOnTheScreen();
  await waitUntilServerHas(app, [15]);
});

test('a long press deletes a chip', async () => {
  const app = await openCalculator({ account: ACCOUNT });

  fireEvent(
    await screen.findByRole('button', { name: '7.300 Bs' }),
    'longPress',
  );

  await waitUntilAbsent('7.300 Bs');
  await waitUntilServerHas(app, []);
});

test('Undo restores a deleted chip', async () => {
  const app = await openCalculator({ account: ACCOUNT });
  fireEvent(
    await screen.findByRole('button', { name: '7.300 Bs' }),
    'longPress',
  );
  await waitUntilServerHas(app, []);

  await pressButton('Undo');

  await waitUntilServerHas(app, [7300]);
});

test('a chip saved offline survives a restart', async () => {
  const app = await openCalculator();
  await app.setIsOnline(false);
  await saveQuickAmount(app, '15');

  await app.restart();
  await pressTab('Calculator');

  expect(
    await screen.findByRole('button', { name: '15 USD' }),
  ).toBeOnTheScreen();
});

test('two devices that save into one position keep both amounts', async () => {
  const offlineApp = await openCalculator();
  await offlineApp.setIsOnline(false);
  await saveQuickAmount(offlineApp, '15');
  const onlineApp = await openCalculator({
    existingAccount: offlineApp.account,
  });
  await saveQuickAmount(onlineApp, '25');
  await waitUntilServerHas(onlineApp, [25]);

  await offlineApp.setIsOnline(true);

  await waitUntilServerHas(offlineApp, [25, 15]);
});

test('an offline delete keeps the amount that another device saved in that position', async () => {
  const offlineApp = await openCalculator({ account: ACCOUNT });
  const chip = await screen.findByRole('button', { name: '7.300 Bs' });
  await offlineApp.setIsOnline(false);
  fireEvent(chip, 'longPress');
  await waitUntilAbsent('7.300 Bs');
  const { userId } = offlineApp.account;
  await firestore
    .doc(`quickAmounts/${userId}_0`)
    .update({ amount: 25, currency: 'USD' });

  await offlineApp.setIsOnline(true);

  expect(
    await screen.findByRole('button', { name: '25 USD' }),
  ).toBeOnTheScreen();
  await waitUntilServerHas(offlineApp, [25]);
});
