import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';

test('a thirteenth quick amount is refused with a message', async () => {
  const quickAmounts = Array.from({ length: 12 }, (_, index) => ({
    amount: index + 1,
    currency: 'USD',
  }));
  await launchApp({ account: { quickAmounts } });
  await pressTab('Calculator');
  await screen.findByRole('button', { name: '12 USD' });

  await enterText('Amount', '50');
  await pressButton('Save as a quick amount');

  expect(await screen.findByText('Maximum 12 quick amounts')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^\d+ USD$/ })).toHaveLength(12);
});
