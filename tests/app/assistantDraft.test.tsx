import { MINUTE_MS, DAY_MS } from '@morocota/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openChat, sendMessage } from '../support/assistant';
import { enterText, pressButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { firestore, readUserDocuments, setRates } from '../support/server';

async function launchWithDraft() {
  const app = await launchApp();
  await openChat();
  await sendMessage('charge 20 dollars to Carlos for a haircut 0414-1234567');
  await screen.findByText('Request to Carlos');
  return app;
}

function readRequests({ account }) {
  return readUserDocuments('requests', account.userId);
}

/** Waits until the server's requests match `expectedRequests`, and returns them. */
function waitForRequests(app, expectedRequests) {
  return waitFor(async () => {
    const requests = await readRequests(app);
    expect(requests).toMatchObject(expectedRequests);
    return requests;
  });
}

async function reopenChat(app) {
  await app.restart();
  await pressTab('Assistant');
}

test('a double tap on Confirm saves one request', async () => {
  const app = await launchWithDraft();
  const confirmButton = screen.getByRole('button', { name: 'Confirm' });

  await act(async () => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });

  await screen.findByText('Saved');
  await waitForRequests(app, [{ amountBs: 730, clientPhone: '04141234567' }]);
});

test('Confirm sends nothing to the client', async () => {
  const { sharing } = await launchWithDraft();

  await pressButton('Confirm');

  await screen.findByText('Saved');
  expect([...sharing.getOpenedUrls(), ...sharing.getSharedTexts()]).toEqual([]);
});

test('a draft can be confirmed after a restart', async () => {
  const app = await launchWithDraft();
  await reopenChat(app);

  await pressButton('Confirm');

  await waitForRequests(app, [{ amountBs: 730 }]);
});

test('a draft confirmed offline stays closed after a restart, and is saved once', async () => {
  const app = await launchWithDraft();
  await app.setIsOnline(false);
  await pressButton('Confirm');
  await screen.findByText('Saved');

  await reopenChat(app);
  await screen.findByText('Saved');
  expect(screen.queryByText('Confirm')).toBeNull();
  await app.setIsOnline(true);

  await waitForRequests(app, [{ amountBs: 730 }]);
});

test('a draft whose request was deleted cannot be confirmed again', async () => {
  const app = await launchWithDraft();
  await pressButton('Confirm');
  await screen.findByText('Saved');
  const [{ id }] = await waitForRequests(app, [{ amount: 20 }]);
  await firestore.doc(`requests/${id}`).delete();

  await reopenChat(app);

  expect(await screen.findByText('Deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Confirm')).toBeNull();
});

test('after Edit and Save, the card shows the saved values and no Confirm', async () => {
  const app = await launchWithDraft();
  await pressButton('Edit');
  await enterText('Amount', '25');
  await pressButton('Save');
  await screen.findByText('Request saved');

  await pressButton('Back');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(screen.getByText('912,50 Bs')).toBeOnTheScreen();
  expect(screen.queryByText('Confirm')).toBeNull();
  await waitForRequests(app, [
    {
      amount: 25,
      clientLabel: 'Carlos',
      concept: 'haircut',
      clientPhone: '04141234567',
    },
  ]);
});

test('a draft saved through Edit and then deleted cannot be confirmed', async () => {
  const app = await launchWithDraft();
  await pressButton('Edit');
  await pressButton('Save');
  await screen.findByText('Request saved');
  const [{ id }] = await waitForRequests(app, [{ amount: 20 }]);
  await firestore.doc(`requests/${id}`).delete();

  await reopenChat(app);

  expect(await screen.findByText('Deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Confirm')).toBeNull();
});

test('an outdated draft is requoted on screen, and saved at the new amount', async () => {
  const app = await launchWithDraft();
  await setRates({ BCV_USD: 37 }, new Date(Date.now() + MINUTE_MS));

  await app.advanceClock(6 * MINUTE_MS);

  expect(
    await screen.findByText(/The rate changed.*Before: 730,00 Bs/),
  ).toBeOnTheScreen();
  expect(screen.getByText('740,00 Bs')).toBeOnTheScreen();
  await pressButton('Confirm');
  await waitForRequests(app, [{ rateUsed: 37, amountBs: 740 }]);
});

test("a draft is saved at the server's rate when the phone's is older", async () => {
  const app = await launchApp();
  await screen.findByText(/38,25/);
  await setRates({ BCV_USD: 37 }, new Date(Date.now() + MINUTE_MS));
  await openChat();
  await sendMessage('charge 20 dollars to Carlos');
  await screen.findByText('740,00 Bs');

  await pressButton('Confirm');

  await waitForRequests(app, [{ rateUsed: 37, amountBs: 740 }]);
});

test('a draft warns about a stale rate before it is saved', async () => {
  const app = await launchWithDraft();
  await app.setIsOnline(false);

  await app.advanceClock(2 * DAY_MS);

  expect(await screen.findByText(/This rate is stale/)).toBeOnTheScreen();
});

test('a draft that could not be stored shows the error, and can be confirmed again', async () => {
  const app = await launchWithDraft();
  app.storage.setIsFull(true);
  await pressButton('Confirm');
  await screen.findByText(/Couldn't save on this phone/);
  app.storage.setIsFull(false);

  await pressButton('Confirm');

  await waitForRequests(app, [{ amountBs: 730 }]);
});

test('a draft that the server rejects shows the error and stays a draft', async () => {
  const { network } = await launchWithDraft();
  network.intercept(':commit', 'deny');

  await pressButton('Confirm');

  expect(await screen.findByText(/The server didn't accept/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: 'Confirm', disabled: false }),
  ).toBeOnTheScreen();
});

test('a queued draft that the server rejects later is shown as not saved', async () => {
  const app = await launchWithDraft();
  await app.setIsOnline(false);
  await pressButton('Confirm');
  await screen.findByText('Saved');
  app.network.intercept(':commit', 'deny');

  await app.setIsOnline(true);

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
});
