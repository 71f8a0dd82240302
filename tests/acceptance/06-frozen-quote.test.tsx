import { MINUTE_MS } from '@morocota/core';
import { screen } from '@testing-library/react-native';
import { pressButton, waitUntilAbsent } from '../support/interactions';
import {
  fillNewRequest,
  launchWithRequests,
  waitForRequests,
} from '../support/requestInteractions';
import { setRates } from '../support/server';

test('a request saved at 36.50 shows 730,00 Bs until the requote at 37.00 is confirmed', async () => {
  const app = await launchWithRequests();
  await fillNewRequest();
  await pressButton('Save');
  await waitForRequests(app, [{ rateUsed: 36.5, amountBs: 730 }]);

  await setRates({ BCV_USD: 37 });
  await app.advanceClock(6 * MINUTE_MS);
  await pressButton("Requote at today's rate");
  await screen.findByText('740,00 Bs');
  await pressButton('Go back');

  expect(screen.getByText('730,00 Bs')).toBeVisible();
  expect(screen.queryByText('740,00 Bs')).toBeNull();

  await pressButton("Requote at today's rate");
  await pressButton('Requote');

  await waitUntilAbsent('730,00 Bs');
  expect(screen.getByText('740,00 Bs')).toBeVisible();
  await waitForRequests(app, [{ rateUsed: 37, amountBs: 740 }]);
});
