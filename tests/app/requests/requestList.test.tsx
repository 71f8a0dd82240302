import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressButton,
  pressTab,
  runAccessibilityAction,
  waitUntilAbsent,
} from '../../support/interactions';
import {
  ANA_REQUEST,
  findOwedTotal,
  findRow,
  getPastInstant,
  launchWithRequests,
  queryRows,
  waitForRequests,
} from '../../support/requestInteractions';

function createPaidRequests(count) {
  return Array.from({ length: count }, (_, index) => ({
    clientLabel: `Client ${index}`,
    amount: 1,
    rateUsed: 30,
    createdAt: getPastInstant(60 + index / 100),
    paidAt: getPastInstant(60 + index / 100),
  }));
}

async function searchFor(query) {
  await pressButton('Search');
  fireEvent.changeText(
    screen.getByPlaceholderText('Client, phone or concept'),
    query,
  );
}

test('the overview shows what was collected and the difference at today’s rate', async () => {
  await launchWithRequests(
    { ...ANA_REQUEST, rateUsed: 35 },
    { ...ANA_REQUEST, amount: 12, paidAt: getPastInstant(0) },
  );

  expect(await findOwedTotal('700,00 Bs, 20,00 USD · 1 pending')).toBeVisible();
  expect(screen.getByText('12,00 USD')).toBeVisible();
  expect(screen.getByText('+30,00 Bs')).toBeVisible();
});

test('Undo returns a request marked paid to pending', async () => {
  const app = await launchWithRequests(ANA_REQUEST);
  runAccessibilityAction(await findRow('Ana'), 'toggleStatus');
  await waitForRequests(app, [{ status: 'paid' }]);

  await pressButton('Undo');

  expect(await findOwedTotal('730,00 Bs')).toBeVisible();
  await waitForRequests(app, [{ status: 'pending', paidAt: null }]);
});

test('undoing a reopen restores the original payment date', async () => {
  const paidAt = getPastInstant(2);
  const app = await launchWithRequests({ ...ANA_REQUEST, paidAt });
  await pressTab('Paid');
  runAccessibilityAction(await findRow('Ana'), 'toggleStatus');
  await waitForRequests(app, [{ status: 'pending' }]);

  await pressButton('Undo');

  await waitForRequests(app, [{ status: 'paid', paidAt }]);
});

test('a request is deleted only after confirmation', async () => {
  const app = await launchWithRequests(ANA_REQUEST);
  runAccessibilityAction(await findRow('Ana'), 'delete');
  await pressButton('Go back');

  runAccessibilityAction(await findRow('Ana'), 'delete');
  await pressButton('Delete');

  await waitForRequests(app, []);
});

test('search ignores accents, totals its matches and offers the client’s reminder', async () => {
  const joseRequest = {
    ...ANA_REQUEST,
    clientLabel: 'José',
    clientPhone: null,
  };
  await launchWithRequests(ANA_REQUEST, joseRequest, {
    ...joseRequest,
    amount: 10,
  });

  await searchFor('JOSE');

  expect(queryRows()).toHaveLength(2);
  expect(screen.getByText('1.095,00 Bs')).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Send reminder (2 requests)' }),
  ).toBeVisible();
});

describe('older paid requests', () => {
  test('do not make the list say that there are no requests', async () => {
    await launchWithRequests(...createPaidRequests(1));

    expect(await screen.findByText('Nobody owes you')).toBeVisible();
  });

  test('load one page at a time, and search says what it has not covered', async () => {
    await launchWithRequests(ANA_REQUEST, ...createPaidRequests(60));
    await pressTab('Paid');
    await findRow('Client 0');

    await searchFor('Client 59');

    expect(queryRows()).toHaveLength(0);
    expect(screen.getByText(/doesn't cover older paid requests/)).toBeVisible();
    await pressButton('Search older requests');
    expect(await findRow('Client 59')).toBeVisible();
    await waitUntilAbsent(/doesn't cover older paid requests/);
  });

  test('offline, say that they need internet', async () => {
    const app = await launchWithRequests(ANA_REQUEST, ...createPaidRequests(1));
    await app.setIsOnline(false);

    await pressTab('Paid');

    expect(
      await screen.findByText('You need internet to see older paid requests.'),
    ).toBeVisible();
    expect(screen.queryByText('No paid requests yet')).toBeNull();
  });
});
