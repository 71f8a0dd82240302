import { screen, waitFor } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  pressTab,
  waitUntilAbsent,
} from '../../support/interactions';
import { createDevice } from '../../support/launchApp';
import {
  ANA_REQUEST,
  fillNewRequest,
  findOwedTotal,
  findRow,
  getPastInstant,
  launchWithRequests,
  openRequest,
  waitForRequests,
} from '../../support/requestInteractions';
import { firestore } from '../../support/server';

test('a request sent offline survives a restart, is marked, and syncs once', async () => {
  const app = await launchWithRequests();
  await pressButton('Create a request');
  await waitFor(() =>
    expect(
      app.network.getRequests('paymentProfiles').at(-1)?.response,
    ).toBeTruthy(),
  );
  await app.setIsOnline(false);
  await enterText('Amount', '20');
  await enterText('Client', 'Ana');
  await pressButton('Send via WhatsApp');
  await screen.findByText('1 time · today');

  await app.restart();
  await pressTab('Requests');

  expect(await findRow('Ana')).toHaveTextContent(/Not synced/);
  await app.setIsOnline(true);
  await waitUntilAbsent('Not synced');
  await waitForRequests(app, [{ amountBs: 730, sentCount: 1 }]);
});

test('after an offline restart, totals and partial payments work', async () => {
  const app = await launchWithRequests(ANA_REQUEST, {
    ...ANA_REQUEST,
    clientLabel: 'Luis',
    amount: 12,
    paidAt: getPastInstant(0),
  });
  await app.setIsOnline(false);
  await app.restart();
  await pressTab('Requests');

  await openRequest('Ana');
  await pressButton('Add partial payment');
  await enterText('Payment amount', '365');
  await pressButton('Save payment');
  await screen.findByText('Payment saved');
  await pressButton('Back');

  expect(await findOwedTotal('365,00 Bs')).toBeVisible();
  expect(screen.getByText('22,00 USD')).toBeVisible();
});

test('a list that has never loaded shows an error, not an empty account', async () => {
  const app = await createDevice({ account: { requests: [ANA_REQUEST] } });
  const restoreQueries = app.network.intercept(':runQuery', 'fail');
  await app.launch();
  await pressTab('Requests');
  await screen.findByText("Couldn't load your requests");

  restoreQueries();
  await pressButton('Try again');

  expect(await findRow('Ana')).toBeVisible();
});

describe('a request rejected after it was saved offline', () => {
  async function launchWithRejectedRequest() {
    const app = await launchWithRequests();
    await app.setIsOnline(false);
    await fillNewRequest();
    await pressButton('Save');
    await screen.findByText('Request saved');
    await pressButton('Back');
    const allowCommits = app.network.intercept(':commit', 'deny');
    await app.setIsOnline(true);
    await screen.findByText("The request wasn't saved");
    allowCommits();
    return app;
  }

  test('stays visible with its reason', async () => {
    await launchWithRejectedRequest();

    expect(await findRow('Ana')).toHaveTextContent(/Not saved/);
    expect(screen.getByText(/server didn't accept the change/)).toBeVisible();
  });

  test('is stored by a retry', async () => {
    const app = await launchWithRejectedRequest();

    await pressButton('Try again');

    await waitForRequests(app, [{ clientLabel: 'Ana' }]);
    await waitUntilAbsent("The request wasn't saved");
  });

  test('disappears when discarded', async () => {
    await launchWithRejectedRequest();

    await pressButton('Discard');
    await pressButton('Yes, discard');

    expect(await screen.findByText('No requests yet')).toBeVisible();
  });
});

test('a payment to a request deleted on another device is reported with its amount', async () => {
  const app = await launchWithRequests(ANA_REQUEST);
  await app.setIsOnline(false);
  await openRequest('Ana');
  await pressButton('Add partial payment');
  await enterText('Payment amount', '365');
  await pressButton('Save payment');
  await screen.findByText('Payment saved');
  await pressButton('Back');
  await firestore.doc(`requests/${app.account.requestIds[0]}`).delete();

  await app.setIsOnline(true);

  expect(
    await screen.findByText('The request was deleted on another device.'),
  ).toBeVisible();
  expect(screen.getByText('Ana · 365,00 Bs')).toBeVisible();
});
