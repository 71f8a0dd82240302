import { screen, waitFor } from '@testing-library/react-native';
import { openChat, sendMessage } from '../support/assistant';
import { pressButton } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { readUserDocuments } from '../support/server';

test('the assistant drafts a request, and saves nothing until Confirm', async () => {
  const { account, network } = await launchApp();
  await openChat();

  await sendMessage('charge 20 dollars to the barber client for a haircut');

  expect(await screen.findByText('Request to barber client')).toBeOnTheScreen();
  expect(screen.getByText('20,00 USD')).toBeOnTheScreen();
  expect(screen.getByText('730,00 Bs')).toBeOnTheScreen();
  expect(network.getRequests('barber client').map(({ url }) => url)).toEqual([
    expect.stringContaining('assistantReply'),
  ]);
  expect(await readUserDocuments('requests', account.userId)).toEqual([]);

  await pressButton('Confirm');

  await waitFor(async () =>
    expect(await readUserDocuments('requests', account.userId)).toMatchObject([
      {
        clientLabel: 'barber client',
        concept: 'haircut',
        amount: 20,
        currency: 'USD',
        rateUsed: 36.5,
        amountBs: 730,
        status: 'pending',
        sentCount: 0,
      },
    ]),
  );
});
