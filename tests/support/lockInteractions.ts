import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from './interactions';
import { launchApp, type Device } from './launchApp';

export const LOCK_TITLE = 'Morocota is locked';
export const LOCK_SWITCH_NAME = 'Face ID lock';

export async function pressLockSwitch() {
  await pressControl('switch', LOCK_SWITCH_NAME);
}

export function findLockSwitch(isChecked: boolean) {
  return screen.findByRole('switch', {
    name: LOCK_SWITCH_NAME,
    checked: isChecked,
  });
}

/** Leaves Profile open and the lock on. Later prompts are cancelled unless the test says otherwise. */
export async function launchWithLock() {
  const device = await launchApp();
  await pressButton('Profile');
  await pressLockSwitch();
  await findLockSwitch(true);
  device.biometrics.setOutcome('cancelled');
  return device;
}

export async function resumeAfter(device: Device, durationMs: number) {
  await device.setAppStatus('background');
  await device.advanceClock(durationMs);
  await device.setAppStatus('active');
}

export async function unlockApp(device: Device) {
  device.biometrics.setOutcome('success');
  await pressButton('Unlock');
}
