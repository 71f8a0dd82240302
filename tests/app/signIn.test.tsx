import { MINUTE_MS } from '@morocota/core';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createUniqueEmail } from '../../dev/seed/createAccount';
import { requestCode, signIn } from '../support/accountInteractions';
import { createWrongCode } from '../support/createWrongCode';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { launchApp, type Device } from '../support/launchApp';
import { readLoginCode } from '../support/server';

const CODE_LABEL = '6-digit code';

let app: Device;
let email: string;

beforeEach(async () => {
  app = await launchApp({ isSignedOut: true });
  email = app.account.email;
});

// React Native's Keyboard module keeps its state between tests.
afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide')));

async function submitEmail(text: string) {
  await enterText('E-mail', text);
  await pressButton('Send code');
}

function findRatesTab() {
  return screen.findByRole('button', { name: 'Rates', selected: true });
}

describe('e-mail', () => {
  test('a new address leads to Welcome', async () => {
    await signIn(createUniqueEmail());

    expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  });

  test('a returning address leads to Rates, whatever its case and spacing', async () => {
    await submitEmail(` ${email.toUpperCase()} `);
    await screen.findByText('Check your e-mail');

    await enterText(CODE_LABEL, await readLoginCode(email));

    expect(await findRatesTab()).toBeOnTheScreen();
  });

  test('a malformed address shows its error and sends nothing', async () => {
    await submitEmail('maria@example');

    expect(await screen.findByText(/^Check the e-mail/)).toBeOnTheScreen();
    expect(app.network.getRequests('requestLogin')).toEqual([]);
  });

  test('an SMTP failure shows the send error and keeps the address', async () => {
    await submitEmail('maria@undeliverable.example.com');

    expect(
      await screen.findByText("Couldn't send, try again"),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'maria@undeliverable.example.com',
    );
  });

  test('offline, the send fails and the screen says that it needs internet', async () => {
    await app.setIsOnline(false);

    await submitEmail(email);

    expect(
      await screen.findByText("Couldn't send, try again"),
    ).toBeOnTheScreen();
    expect(screen.getByText('Signing in needs internet.')).toBeOnTheScreen();
  });

  test('submitting the address again within a minute accepts the first code', async () => {
    const code = await requestCode(email);
    await pressButton('Back');
    await pressButton('Send code');

    await enterText(CODE_LABEL, code);

    expect(await findRatesTab()).toBeOnTheScreen();
  });

  test('the headline is hidden while the keyboard leaves 315 dp', async () => {
    await screen.findByText(/Today's rate/);

    act(() =>
      DeviceEventEmitter.emit('keyboardDidShow', {
        endCoordinates: { screenY: 315, height: 253 },
      }),
    );

    expect(screen.queryByText(/Today's rate/)).toBeNull();
  });

  test('the privacy screen opens while signed out', async () => {
    await pressControl('link', /Privacy/);

    expect(
      await screen.findByText('Rates are for reference only'),
    ).toBeOnTheScreen();
  });
});

describe('code', () => {
  test('a code pasted inside a sentence signs in', async () => {
    const code = await requestCode(email);

    await enterText(CODE_LABEL, `Expires in 10 minutes. Your code: ${code}`);

    expect(await findRatesTab()).toBeOnTheScreen();
  });

  test('a wrong code shows the remaining attempts', async () => {
    await enterText(CODE_LABEL, createWrongCode(await requestCode(email)));

    expect(
      await screen.findByText("That's not the code. 4 attempts left."),
    ).toBeOnTheScreen();
  });

  test('five wrong codes show the lockout with its countdown', async () => {
    const code = await requestCode(email);
    for (const remainingCount of [4, 3, 2, 1]) {
      await enterText(CODE_LABEL, createWrongCode(code, remainingCount));
      await screen.findByText(new RegExp(`${remainingCount} attempts? left`));
    }

    await enterText(CODE_LABEL, createWrongCode(code, 5));

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
    expect(screen.getByText('Resend code in 15:00')).toBeOnTheScreen();
  });

  test('Resend is offered after a minute', async () => {
    await requestCode(email);
    expect(screen.getByText('Resend code in 1:00')).toBeOnTheScreen();
    await app.advanceClock(MINUTE_MS);

    await pressButton('Resend code');

    await screen.findByText('We sent you a new code');
    expect(app.network.getRequests('requestLogin')).toHaveLength(2);
  });

  test.each(['verifyLogin', 'signInWithCustomToken'])(
    'a dropped %s request can be retried with the same code',
    async pattern => {
      const restoreNetwork = app.network.intercept(pattern, 'fail');
      await signIn(email);
      await screen.findByText("Couldn't verify the code.");
      restoreNetwork();

      await pressButton('Try again');

      expect(await findRatesTab()).toBeOnTheScreen();
    },
  );
});

describe('restart while the user reads the e-mail', () => {
  test('the app reopens on the code screen', async () => {
    const code = await requestCode(email);

    await app.restart();
    await enterText(CODE_LABEL, code);

    expect(await findRatesTab()).toBeOnTheScreen();
  });

  test('the app reopens on Sign-in once the code has expired', async () => {
    await requestCode(email);
    await app.advanceClock(10 * MINUTE_MS);

    await app.restart();

    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');
  });

  test('the app reopens on Sign-in if the user had gone back', async () => {
    await requestCode(email);
    await pressButton('Back');
    await screen.findByLabelText('E-mail');

    await app.restart();

    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');
  });
});
