import { screen } from '@testing-library/react-native';
import { SAMPLE_PAYMENT_PROFILE } from '../../dev/seed/sampleAccount';
import { deleteAccount, signIn } from '../support/accountInteractions';
import { pressButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';

test('signing in after a deletion starts a new empty account with Welcome', async () => {
  const app = await launchApp({
    account: {
      paymentProfile: SAMPLE_PAYMENT_PROFILE,
      requests: [{ clientLabel: 'Ana', amount: 20, rateUsed: 36.5 }],
    },
  });
  await pressTab('Requests');
  await screen.findByText('Ana');
  await deleteAccount();
  await screen.findByText('Your account and your data were deleted.');

  await signIn(app.account.email);

  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  await pressButton('Skip');
  await pressTab('Requests');
  expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  await pressButton('Profile');
  expect(await screen.findByText('Add your details')).toBeOnTheScreen();
});
