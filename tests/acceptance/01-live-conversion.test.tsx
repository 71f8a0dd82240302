import { screen } from '@testing-library/react-native';
import { enterText, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';

test('100 USD at BCV 36.50 shows 3.650,00 Bs', async () => {
  await launchApp();
  await pressTab('Calculator');

  await enterText('Amount', '100');

  expect(
    await screen.findByRole('status', { name: '3.650,00 Bs' }),
  ).toBeOnTheScreen();
});
