import { screen, waitFor } from '@testing-library/react-native';
import { PAYMENT_DETAILS } from '../../fixtures/requestFixtures';
import { enterText, pressButton } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { fillPaymentProfile } from '../../support/requestInteractions';
import { readDocument } from '../../support/server';

async function launchForm(paymentProfile) {
  const app = await launchApp({ account: { paymentProfile } });
  await pressButton('Profile');
  await pressButton(/^My Pago Móvil/);
  await screen.findByLabelText('ID number');
  return app;
}

function waitForProfile(app, expected) {
  return waitFor(async () =>
    expect(
      await readDocument(`paymentProfiles/${app.account.userId}`),
    ).toMatchObject(expected),
  );
}

test('pasted values are stored in plain digits', async () => {
  const app = await launchForm();

  await fillPaymentProfile();
  await pressButton('Save');

  await waitForProfile(app, PAYMENT_DETAILS);
});

test('a pasted RIF selects type J and keeps its leading zero', async () => {
  const app = await launchForm(PAYMENT_DETAILS);

  await enterText('ID number', 'J-07013380-5');
  await screen.findByRole('button', { name: /^Type: J/ });
  await pressButton('Save');

  await waitForProfile(app, {
    idType: 'J',
    idNumber: '070133805',
    bankCode: '0134',
  });
});

test('a pasted number with an extra digit is an error, not a shorter number', async () => {
  await launchForm(PAYMENT_DETAILS);

  await enterText('Pago Móvil phone', '041412345678');

  expect(await screen.findByText(/Too many digits/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a bank is found by its alias', async () => {
  await launchForm();
  await pressButton(/^Bank/);

  await enterText('Search by name or code', 'bicentenario');

  await waitFor(() => expect(screen.getAllByRole('radio')).toHaveLength(1));
  expect(screen.getByRole('radio')).toHaveTextContent(/BDT/);
});

test('saving an empty form names each missing value', async () => {
  await launchForm();

  await pressButton('Save');

  expect(await screen.findByText('Choose your bank.')).toBeVisible();
  expect(screen.getByText('Enter your ID or RIF number.')).toBeVisible();
  expect(screen.getByText('Enter the phone number.')).toBeVisible();
});
