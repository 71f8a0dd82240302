import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import {
  findLockSwitch,
  launchWithLock,
  LOCK_TITLE,
  pressLockSwitch,
  resumeAfter,
  unlockApp,
} from '../support/lockInteractions';

const FAILURE_MESSAGE = "We couldn't confirm it's you. Try again.";

async function launchOnProfile() {
  const device = await launchApp();
  await pressButton('Profile');
  await findLockSwitch(false);
  return device;
}

test('the lock stays off if authentication fails', async () => {
  const device = await launchOnProfile();
  device.biometrics.setOutcome('failed');
  await pressLockSwitch();
  await screen.findByText(FAILURE_MESSAGE);
  expect(await findLockSwitch(false)).toBeVisible();
});

test('turning the lock on with no enrolled biometric names the cause', async () => {
  const device = await launchOnProfile();
  device.biometrics.setBiometryType(null);
  await pressLockSwitch();
  expect(
    await screen.findByText(/^First set up your fingerprint/),
  ).toBeVisible();
  expect(device.biometrics.getPromptCount()).toBe(0);
});

test('a setting that cannot be stored stays off and shows the failure', async () => {
  const device = await launchOnProfile();
  device.storage.setIsFull(true);
  await pressLockSwitch();
  await screen.findByText(/^Couldn't save/);
  expect(await findLockSwitch(false)).toBeVisible();
});

test('the lock stays on if authentication fails', async () => {
  const device = await launchWithLock();
  device.biometrics.setOutcome('failed');
  await pressLockSwitch();
  await screen.findByText(FAILURE_MESSAGE);
  expect(await findLockSwitch(true)).toBeVisible();
});

test('after the lock is turned off, a long background period does not lock', async () => {
  const device = await launchWithLock();
  device.biometrics.setOutcome('success');
  await pressLockSwitch();
  await findLockSwitch(false);
  device.biometrics.setOutcome('cancelled');
  await resumeAfter(device, 120_000);
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

test('turning the lock on after a long background period does not lock at once', async () => {
  const device = await launchOnProfile();
  await resumeAfter(device, 120_000);
  await pressLockSwitch();
  await findLockSwitch(true);
  expect(device.biometrics.getPromptCount()).toBe(1);
});

test('a passcode success with no biometric left turns the lock off and says so', async () => {
  const device = await launchWithLock();
  device.biometrics.setBiometryType(null);
  await resumeAfter(device, 120_000);
  await unlockApp(device);
  await screen.findByText('We turned off the lock');
  await pressButton('Got it');
  expect(
    await screen.findByRole('switch', { name: 'Biometric lock' }),
  ).not.toBeChecked();
});

test('losing biometrics does not turn the lock off without a success', async () => {
  const device = await launchWithLock();
  device.biometrics.setBiometryType(null);
  await resumeAfter(device, 120_000);
  await device.restart();
  expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
});
