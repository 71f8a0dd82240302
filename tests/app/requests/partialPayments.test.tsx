import { screen } from '@testing-library/react-native';
import { buildPayment } from '../../fixtures/requestFixtures';
import { enterText, pressButton } from '../../support/interactions';
import {
  ANA_REQUEST,
  launchWithRequests,
  openRequest,
  waitForRequests,
} from '../../support/requestInteractions';
import { firestore } from '../../support/server';

const payment = buildPayment({ amountBs: 365, rateUsed: 36.5 });

async function launchDetail(payments = []) {
  const app = await launchWithRequests({ ...ANA_REQUEST, payments });
  await openRequest('Ana');
  return app;
}

async function enterPayment(amount) {
  await pressButton('Add partial payment');
  await enterText('Payment amount', amount);
}

test('a payment in Bs lowers the balance and keeps its reference', async () => {
  const app = await launchDetail();

  await enterPayment('230');
  await enterText('Bank reference (optional)', '004512');
  await pressButton('Save payment');

  await screen.findByText('Payment saved');
  expect(screen.getByText('500,00 Bs')).toBeVisible();
  await waitForRequests(app, [
    {
      status: 'pending',
      payments: [{ amountBs: 230, rateUsed: 36.5, reference: '004512' }],
    },
  ]);
});

test('a payment in the request’s currency converts at the request’s rate', async () => {
  const app = await launchWithRequests({ ...ANA_REQUEST, rateUsed: 35 });
  await openRequest('Ana');

  await enterPayment('5');
  await pressButton('Bs: switch to USD');
  await pressButton('Save payment');

  await waitForRequests(app, [{ payments: [{ amountBs: 175, rateUsed: 35 }] }]);
});

test('a payment equal to the balance marks the request paid', async () => {
  const app = await launchDetail([payment]);

  await enterPayment('365');
  await pressButton('Save payment');

  await waitForRequests(app, [
    { status: 'paid', payments: [payment, { amountBs: 365 }] },
  ]);
});

test('a payment that a change of currency puts above the balance is an inline error', async () => {
  await launchDetail();

  await enterPayment('21');
  await pressButton('Bs: switch to USD');

  expect(
    await screen.findByText("A payment can't exceed the balance."),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save payment' })).toBeDisabled();
});

test('a removed payment can be restored with Undo', async () => {
  const app = await launchDetail([payment]);

  await pressButton('Remove payment of 365,00 Bs');
  await waitForRequests(app, [{ payments: [] }]);
  await pressButton('Undo');

  await waitForRequests(app, [{ status: 'pending', payments: [payment] }]);
});

test('a twenty-first payment is refused with the limit', async () => {
  await launchDetail(
    Array.from({ length: 20 }, (_, index) => ({
      ...payment,
      id: `payment-${index}`,
      amountBs: 1,
    })),
  );

  await pressButton('Add partial payment');

  expect(
    await screen.findByText('A request holds up to 20 partial payments.'),
  ).toBeVisible();
});

test('a request covered from two devices shows zero and waits for Mark paid', async () => {
  await launchDetail([payment, { ...payment, id: 'payment-2', amountBs: 400 }]);

  expect(await screen.findByText('0,00 Bs')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Mark paid' })).toBeEnabled();
});

test.each(['Close', 'Go back'])(
  '%s asks first when an amount is typed',
  async buttonName => {
    await launchDetail();
    await enterPayment('100');

    await pressButton(buttonName);

    expect(await screen.findByText('Leave without saving?')).toBeVisible();
  },
);

test('Undo of a payment made at a higher rate leaves the request pending', async () => {
  const earlierPayment = buildPayment({ amountBs: 750, rateUsed: 40 });
  const app = await launchDetail([earlierPayment]);
  await pressButton('Remove payment of 750,00 Bs');
  await waitForRequests(app, [{ payments: [] }]);

  await pressButton('Undo');

  await waitForRequests(app, [
    { status: 'pending', payments: [earlierPayment] },
  ]);
});

test('paying a balance that another device has raised does not claim that it is paid', async () => {
  const app = await launchDetail();
  await enterPayment('730');
  await firestore
    .doc(`requests/${app.account.requestIds[0]}`)
    .update({ amount: 30, amountBs: 1095 });

  await pressButton('Save payment');

  expect(await screen.findByText('Payment saved')).toBeOnTheScreen();
  expect(screen.getByText('365,00 Bs')).toBeVisible();
});
