import { screen, within } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';

test('BCV 36,50 and P2P 40,00 give an average of 38,25 and a gap of 3,50 Bs (9.59%)', async () => {
  await launchApp({ rates: { BCV_USD: 36.5, P2P_USDT: 40 } });

  const card = within(await screen.findByRole('button', { name: /^Average/ }));

  expect(card.getByText('38,25 Bs')).toBeOnTheScreen();
  expect(card.getByText('3,50 Bs (9.59%)')).toBeOnTheScreen();
});
