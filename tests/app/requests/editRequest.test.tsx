import { screen } from '@testing-library/react-native';
import { buildPayment } from '../../fixtures/requestFixtures';
import { enterText, pressButton, pressTab } from '../../support/interactions';
import {
  ANA_REQUEST,
  getPastInstant,
  launchWithRequests,
  openRequest,
  waitForRequests,
} from '../../support/requestInteractions';
import { firestore } from '../../support/server';

const OLDER_REQUEST = {
  ...ANA_REQUEST,
  rateUsed: 35,
  createdAt: getPastInstant(3),
};

async function launchEditor(request) {
  const app = await launchWithRequests(request);
  await pressTab('All');
  await openRequest('Ana');
  await pressButton('Edit');
  return app;
}

test('changing the concept keeps the quote', async () => {
  const app = await launchEditor(OLDER_REQUEST);

  await enterText('Concept (optional)', 'Beard');
  await pressButton('Save changes');

  await waitForRequests(app, [
    { concept: 'Beard', amountBs: 700, quotedAt: OLDER_REQUEST.createdAt },
  ]);
});

test('changing the amount recomputes it at the current rate', async () => {
  const app = await launchEditor(OLDER_REQUEST);

  await enterText('Amount', '30');
  await screen.findByText('1.095,00 Bs');
  await pressButton('Save changes');

  await waitForRequests(app, [{ amount: 30, rateUsed: 36.5, amountBs: 1095 }]);
});

test('an edit keeps what another device changed meanwhile', async () => {
  const app = await launchEditor(ANA_REQUEST);
  await enterText('Concept (optional)', 'Beard');
  await firestore
    .doc(`requests/${app.account.requestIds[0]}`)
    .update({ clientLabel: 'Ana P.' });

  await pressButton('Save changes');

  await waitForRequests(app, [{ clientLabel: 'Ana P.', concept: 'Beard' }]);
});

describe('with a partial payment of 10 USD', () => {
  const payments = [buildPayment({ amountBs: 365, rateUsed: 36.5 })];

  test('the amount cannot go below it', async () => {
    await launchEditor({ ...ANA_REQUEST, payments });

    await enterText('Amount', '9,99');

    expect(
      await screen.findByText(/can't be less than what was already paid/),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  test('the currency is fixed', async () => {
    await launchEditor({ ...ANA_REQUEST, payments });

    expect(
      await screen.findByRole('button', { name: /^Currency: USD/ }),
    ).toBeDisabled();
  });
});

test('a paid request can be renamed', async () => {
  const app = await launchEditor({
    ...OLDER_REQUEST,
    paidAt: getPastInstant(1),
  });

  await enterText('Client', 'Ana P.');
  await pressButton('Save changes');

  await waitForRequests(app, [
    { clientLabel: 'Ana P.', status: 'paid', amountBs: 700 },
  ]);
});
