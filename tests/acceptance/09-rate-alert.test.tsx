import { getCaracasDay, MINUTE_MS } from '@morocota/core';
import { screen, waitFor } from '@testing-library/react-native';
import { callControl } from '../../dev/stack/callControl';
import { pressButton, pressControl } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { readDocument, readUserDocuments } from '../support/server';

function waitForDocument(collection, userId) {
  return waitFor(async () =>
    expect(await readUserDocuments(collection, userId)).toHaveLength(1),
  );
}

test('a BCV move from 36.50 to 36.90 is displayed within one polling interval', async () => {
  const app = await launchApp({ rates: { BCV_USD: 36.5 } });
  const { userId } = app.account;
  await pressButton('Alerts');
  await pressControl('switch', 'BCV dollar alert');
  await screen.findByText('1.0%');
  await waitForDocument('alertStates', userId);
  await waitFor(async () =>
    expect((await readDocument(`users/${userId}`)).pushTokens).toHaveLength(1),
  );

  await callControl('setBcvRates', {
    valueDate: getCaracasDay(new Date()),
    usdBs: 36.9,
    eurBs: 39.8,
  });
  await callControl('ingestRates');
  await waitForDocument('notifications', userId);
  await app.advanceClock(MINUTE_MS);

  await waitFor(() =>
    expect(app.push.getDisplayedMessages()).toMatchObject([
      {
        title: 'BCV dollar rose 1.10%',
        body: expect.stringMatching(
          /^36,90 Bs \(was 36,50 Bs\)\nApplies from /,
        ),
      },
    ]),
  );
});
