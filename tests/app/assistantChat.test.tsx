import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, getCaracasDay } from '@morocota/core';
import { callControl } from '../../dev/stack/callControl';
import { openChat, sendMessage } from '../support/assistant';
import { enterText, pressButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { firestore } from '../support/server';

async function launchChat() {
  const app = await launchApp();
  await openChat();
  await screen.findByLabelText('Message');
  return app;
}

function setMessageCount({ account: { userId } }, messageCount) {
  return firestore
    .doc(`assistantUsage/${userId}`)
    .set({ userId, day: getCaracasDay(new Date()), messageCount });
}

describe('consent', () => {
  test('nothing can be typed before the consent, which names Gemini and the age', async () => {
    await launchApp();

    await pressTab('Assistant');

    expect(
      await screen.findByText(/is sent to Google Gemini/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/must be 18 or older/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('the consent, the messages and the warning remain after a restart', async () => {
    const app = await launchChat();
    await sendMessage('100 dollars');
    await screen.findByText('3.650,00 Bs');

    await app.restart();
    await pressTab('Assistant');

    expect(await screen.findByText('3.650,00 Bs')).toBeOnTheScreen();
    expect(
      screen.getByText(/may be wrong. Check important amounts/),
    ).toBeOnTheScreen();
  });
});

describe('replies', () => {
  test('an example prompt is answered', async () => {
    await launchChat();

    await pressButton('How much is 50 euros?');

    expect(await screen.findByText('1.990,00 Bs')).toBeOnTheScreen();
  });

  test('the gap is shown in percent and in bolívares', async () => {
    await launchChat();

    await sendMessage('what is the gap?');

    expect(await screen.findByText('9.59%')).toBeOnTheScreen();
    expect(screen.getByText('3,50 Bs')).toBeOnTheScreen();
  });

  test('a follow-up uses the previous message', async () => {
    await launchChat();
    await sendMessage('100 dollars');
    await screen.findByText('3.650,00 Bs');

    await sendMessage('and in euros?');

    expect(await screen.findByText('3.980,00 Bs')).toBeOnTheScreen();
  });

  test('a bare amount completes the draft that lacked one', async () => {
    await launchChat();
    await sendMessage('send a bill to Ana');
    await screen.findByText(/What's the amount/);

    await sendMessage('$15');

    expect(await screen.findByText('Request to Ana')).toBeOnTheScreen();
    expect(screen.getByText('547,50 Bs')).toBeOnTheScreen();
  });

  test('an amount above the maximum gives the message of the form', async () => {
    await launchChat();

    await sendMessage('20.000.000 dollars');

    expect(
      await screen.findByText(/The maximum amount is 10.000.000/),
    ).toBeOnTheScreen();
  });

  test("a conversion is shared with the calculator's text", async () => {
    const { sharing } = await launchChat();
    await sendMessage('100 dollars');

    await pressButton('Share');

    await waitFor(() =>
      expect(sharing.getOpenedUrls().map(decodeURIComponent)).toEqual([
        expect.stringMatching(
          /\?text=100 USD = 3\.650,00 Bs \(BCV 36,50 · \d\d\/\d\d\)$/,
        ),
      ]),
    );
  });

  test('a conversion opens in the calculator with the same result', async () => {
    await launchChat();
    await sendMessage('7.650 bs in usdt at the average');

    await pressButton('Open in calculator');

    expect(
      await screen.findByRole('status', { name: '200,00 USDT' }),
    ).toBeOnTheScreen();
  });
});

describe('sending', () => {
  test('the typing indicator shows while the reply is pending', async () => {
    const { network } = await launchChat();
    network.intercept('assistantReply', 'hang');

    await sendMessage('100 dollars');

    expect(
      await screen.findByLabelText('The assistant is typing'),
    ).toBeOnTheScreen();
  });

  test('a double tap sends one message', async () => {
    const { network } = await launchChat();
    await enterText('Message', '100 dollars');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    await screen.findByText('3.650,00 Bs');
    expect(network.getRequests('assistantReply')).toHaveLength(1);
  });

  test('a failed message can be retried, and appears once', async () => {
    const { network } = await launchChat();
    const removeInterception = network.intercept('assistantReply', 'fail');
    await sendMessage('100 dollars');
    await screen.findByText('Not sent');
    removeInterception();

    await pressButton('Try again');

    expect(await screen.findByText('3.650,00 Bs')).toBeOnTheScreen();
    expect(screen.getAllByText('100 dollars')).toHaveLength(1);
  });

  test('a message that was pending when the app ended is shown as not sent', async () => {
    const app = await launchChat();
    app.network.intercept('assistantReply', 'hang');
    await sendMessage('100 dollars');
    await screen.findByText('100 dollars');

    await app.restart();
    await pressTab('Assistant');

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  });

  test('a model failure gives the polite fallback, which can be retried', async () => {
    await launchChat();
    await callControl('setNextGeminiResponse', { status: 503, body: {} });
    await sendMessage('100 dollars');
    await screen.findByText(/Sorry, I couldn't answer just now/);

    await pressButton('Try again');

    expect(await screen.findByText('3.650,00 Bs')).toBeOnTheScreen();
  });

  test('offline, the screen says so and keeps the typed text', async () => {
    const app = await launchChat();
    await app.setIsOnline(false);

    await sendMessage('100 dollars');

    expect(await screen.findByDisplayValue('100 dollars')).toBeOnTheScreen();
    expect(screen.getByText('Assistant needs internet')).toBeOnTheScreen();
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  test('a wrong offline report does not block a message', async () => {
    const { connectivity } = await launchChat();
    await act(async () => connectivity.setIsOnline(false));

    await sendMessage('100 dollars');

    expect(await screen.findByText('3.650,00 Bs')).toBeOnTheScreen();
  });

  test('with storage full, the typed text is kept', async () => {
    const { storage } = await launchChat();
    storage.setIsFull(true);

    await sendMessage('100 dollars');

    expect(
      await screen.findByText("Couldn't save, try again"),
    ).toBeOnTheScreen();
    expect(await screen.findByDisplayValue('100 dollars')).toBeOnTheScreen();
  });
});

describe('limits', () => {
  test('501 characters cannot be sent, and the error gives the limit', async () => {
    await launchChat();

    await enterText('Message', 'a'.repeat(501));

    expect(
      screen.getByText('At most 500 characters. You have 501.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('the last messages of the day are counted down', async () => {
    await setMessageCount(await launchChat(), 27);

    await sendMessage('100 dollars');

    expect(await screen.findByText('2 messages left today')).toBeOnTheScreen();
  });

  test('the 31st message gives "Daily limit reached", until the next day', async () => {
    const app = await launchChat();
    await setMessageCount(app, 30);

    await sendMessage('100 dollars');
    await screen.findByText(/^Daily limit reached, so/);
    await enterText('Message', '200 dollars');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

    await app.advanceClock(DAY_MS);
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });
});
