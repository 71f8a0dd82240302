import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import {
  launchWithLock,
  LOCK_TITLE,
  resumeAfter,
  unlockApp,
} from '../support/lockInteractions';

test('after 2 minutes in the background, the Lock screen shows until authentication succeeds', async () => {
  const device = await launchWithLock();

  await resumeAfter(device, 120_000);
  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  expect(screen.queryByText(device.account.email)).toBeNull();

  device.biometrics.setOutcome('failed');
  await pressButton('Unlock');
  await screen.findByText("We couldn't confirm it's you. Try again.");
  expect(screen.queryByText(device.account.email)).toBeNull();

  await unlockApp(device);
  expect(await screen.findByText(device.account.email)).toBeVisible();
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});
