import { screen } from '@testing-library/react-native';
import { pressTab, runAccessibilityAction } from '../support/interactions';
import {
  ANA_REQUEST,
  findOwedTotal,
  findRow,
  launchWithRequests,
  waitForRequests,
} from '../support/requestInteractions';

// tests/browser/requestList.test.ts performs the gesture itself.
test('marking 20 USD paid moves it to Paid, sets paidAt and lowers the total', async () => {
  const app = await launchWithRequests(ANA_REQUEST, {
    clientLabel: 'Luis',
    amount: 10,
    rateUsed: 36.5,
  });
  await findOwedTotal('1.095,00 Bs');

  runAccessibilityAction(await findRow('Ana'), 'toggleStatus');

  expect(await findOwedTotal('365,00 Bs')).toBeVisible();
  expect(screen.queryByText('Ana')).toBeNull();
  await pressTab('Paid');
  expect(await findRow('Ana')).toBeVisible();
  await waitForRequests(app, [
    { status: 'pending', paidAt: null },
    { status: 'paid', paidAt: app.clock.getNow().toISOString() },
  ]);
});
