import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { enterText, pressButton } from '../support/interactions';
import { createDevice, launchApp } from '../support/launchApp';
import {
  findLockSwitch,
  launchWithLock,
  LOCK_TITLE,
  resumeAfter,
  unlockApp,
} from '../support/lockInteractions';
import { readLoginCode, readUserDocuments } from '../support/server';

const TABS = { name: /^(Rates|Calculator|Requests|Assistant)$/ };

afterEach(() => jest.restoreAllMocks());

/** Includes tabs that are mounted but hidden. */
function countMountedTabs() {
  return screen.queryAllByRole('button', {
    ...TABS,
    includeHiddenElements: true,
  }).length;
}

/** Makes reads of the lock setting return `getResult()`. */
function interceptSettingRead(device, getResult) {
  const { getItem } = device.storage;
  return jest
    .spyOn(device.storage, 'getItem')
    .mockImplementation(key =>
      key.endsWith('/biometricLock') ? getResult() : getItem(key),
    );
}

async function fillNewRequest() {
  await pressButton('Back');
  await pressButton('Request');
  await enterText('Amount', '20');
  await enterText('Client', 'Ana');
}

describe('launch', () => {
  test('with the lock on, no screen mounts until authentication succeeds', async () => {
    const device = await launchWithLock();
    await device.restart();
    await screen.findByText(LOCK_TITLE);
    expect(countMountedTabs()).toBe(0);
    await unlockApp(device);
    expect(await screen.findAllByRole('button', TABS)).toHaveLength(4);
  });

  test('no screen mounts before the setting is read', async () => {
    const device = await createDevice();
    let finishRead;
    interceptSettingRead(
      device,
      () => new Promise(resolve => (finishRead = resolve)),
    );
    await device.launch();
    await waitFor(() => expect(finishRead).toBeDefined());
    expect(countMountedTabs()).toBe(0);
    finishRead(null);
    expect(await screen.findAllByRole('button', TABS)).toHaveLength(4);
  });

  test('an unreadable setting locks until a read shows that the lock is off', async () => {
    const device = await createDevice();
    device.biometrics.setOutcome('unavailable');
    const read = interceptSettingRead(device, () =>
      Promise.reject(new Error('Storage is busy.')),
    );
    await device.launch();
    await screen.findByText(LOCK_TITLE);
    read.mockRestore();
    await pressButton('Unlock');
    expect(await screen.findAllByRole('button', TABS)).toHaveLength(4);
  });

  test('a launch in the background prompts only once the app is active', async () => {
    const device = await launchWithLock();
    const initialCount = device.biometrics.getPromptCount();
    await device.setAppStatus('background');
    await device.restart();
    await screen.findByText(LOCK_TITLE);
    expect(device.biometrics.getPromptCount()).toBe(initialCount);
    await device.setAppStatus('active');
    expect(device.biometrics.getPromptCount()).toBe(initialCount + 1);
  });
});

describe('resume', () => {
  test.each([
    [59_000, false],
    [60_000, true],
    [-1000, true],
  ])(
    'after the clock moves %i ms, locked is %s',
    async (durationMs, expected) => {
      const device = await launchWithLock();
      await resumeAfter(device, durationMs);
      expect(screen.queryByText(LOCK_TITLE) !== null).toBe(expected);
    },
  );

  test('with the lock off, a long background period changes nothing', async () => {
    const device = await launchApp();
    await screen.findAllByRole('button', TABS);
    await resumeAfter(device, 120_000);
    expect(screen.getAllByRole('button', TABS)).toHaveLength(4);
    expect(device.biometrics.getPromptCount()).toBe(0);
  });

  test('a half-filled form survives the lock', async () => {
    const device = await launchWithLock();
    await fillNewRequest();
    await resumeAfter(device, 120_000);
    await unlockApp(device);
    expect(await screen.findByDisplayValue('Ana')).toBeVisible();
    expect(screen.getByDisplayValue('20')).toBeVisible();
  });
});

describe('privacy', () => {
  test('the app switcher shows no data', async () => {
    const device = await launchWithLock();
    const email = screen.getByText(device.account.email);
    await device.setAppStatus('inactive');
    expect(email).not.toBeVisible();
    await device.setAppStatus('active');
    expect(email).toBeVisible();
  });

  test("a screen reader reaches only the Lock screen's controls", async () => {
    const device = await launchWithLock();
    await resumeAfter(device, 120_000);
    expect(
      screen
        .getAllByRole('button')
        .map(button => button.props.accessibilityLabel),
    ).toEqual(['Unlock', 'Sign in with my e-mail']);
  });

  test('an open sheet is removed while the app is locked', async () => {
    const device = await launchWithLock();
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await resumeAfter(device, 120_000);
    expect(
      screen.queryByText('Sign out?', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('locking closes the keyboard', async () => {
    const device = await launchWithLock();
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await resumeAfter(device, 120_000);
    expect(dismiss).toHaveBeenCalled();
  });

  test("Android's back button leaves the app and does not reach the hidden screens", async () => {
    const device = await launchWithLock();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await resumeAfter(device, 120_000);
    const [, handleBackPress] = addListener.mock.lastCall;
    expect(handleBackPress()).toBe(true);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});

describe('prompt', () => {
  async function launchWithOpenPrompt() {
    const device = await launchWithLock();
    device.biometrics.setOutcome('pending');
    await resumeAfter(device, 120_000);
    return device;
  }

  test('a press while a prompt opens shows no second prompt', async () => {
    const { biometrics } = await launchWithOpenPrompt();
    const promptCount = biometrics.getPromptCount();
    await pressButton('Unlock');
    expect(biometrics.getPromptCount()).toBe(promptCount);
  });

  test('a cancelled prompt does not reopen by itself', async () => {
    const device = await launchWithOpenPrompt();
    const promptCount = device.biometrics.getPromptCount();
    await device.setAppStatus('inactive');
    await act(async () => device.biometrics.resolvePrompts('cancelled'));
    await device.setAppStatus('active');
    expect(device.biometrics.getPromptCount()).toBe(promptCount);
  });

  test('the button works after a prompt that never settles', async () => {
    const device = await launchWithOpenPrompt();
    await device.advanceClock(3000);
    await unlockApp(device);
    expect(await screen.findByText(device.account.email)).toBeVisible();
  });

  test('a superseded prompt cannot open a later lock', async () => {
    const device = await launchWithOpenPrompt();
    await device.advanceClock(3000);
    await unlockApp(device);
    await screen.findByText(device.account.email);
    device.biometrics.setOutcome('cancelled');
    await resumeAfter(device, 120_000);
    await act(async () => device.biometrics.resolvePrompts('success'));
    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });
});

describe('a phone that can no longer authenticate', () => {
  async function signInAgainFromLock(device) {
    device.biometrics.setOutcome('unavailable');
    await resumeAfter(device, 120_000);
    await screen.findByText(/^This phone can no longer confirm/);
    await pressButton('Sign in with my e-mail');
    await pressButton('Sign out');
    await enterText('E-mail', device.account.email);
    await device.setIsOnline(true);
    await pressButton('Send code');
    await screen.findByText('Check your e-mail');
    await enterText('6-digit code', await readLoginCode(device.account.email));
  }

  test('signs in by e-mail, with the lock off', async () => {
    const device = await launchWithLock();
    await signInAgainFromLock(device);
    await pressButton('Profile');
    expect(await findLockSwitch(false)).toBeVisible();
  });

  test('keeps a request that was not sent before the sign-out', async () => {
    const device = await launchWithLock();
    await device.setIsOnline(false);
    await fillNewRequest();
    await pressButton('Save');
    await screen.findByText('Request saved');
    await signInAgainFromLock(device);
    await waitFor(async () =>
      expect(
        await readUserDocuments('requests', device.account.userId),
      ).toMatchObject([{ clientLabel: 'Ana', amount: 20 }]),
    );
  });
});
