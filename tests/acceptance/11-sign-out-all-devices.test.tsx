import { MINUTE_MS } from '@morocota/core';
import {
  REVOKED_MESSAGE,
  signIn,
  signOutAllDevices,
} from '../support/accountInteractions';
import { enterText, pressButton, pressTab } from '../support/interactions';
import { launchApp, type Device } from '../support/launchApp';
import { readUserDocuments } from '../support/server';

let phone: Device;
let tablet: Device;

beforeEach(async () => {
  phone = await launchApp();
  tablet = await launchApp({ existingAccount: phone.account });
  await tablet.screen.findByText('BCV dollar');
});

async function revokeFromPhone() {
  await signOutAllDevices(phone.screen);
  await phone.screen.findByText(REVOKED_MESSAGE);
  expect(tablet.screen.queryByText(REVOKED_MESSAGE)).toBeNull();
}

test('the other device returns to Sign-in on its next read', async () => {
  await revokeFromPhone();

  await tablet.advanceClock(5 * MINUTE_MS);

  expect(await tablet.screen.findByText(REVOKED_MESSAGE)).toBeOnTheScreen();
});

test('the other device returns to Sign-in on its next write, which is refused', async () => {
  await pressTab('Calculator', tablet.screen);
  await enterText('Amount', '50', tablet.screen);
  await revokeFromPhone();

  await pressButton('Save as a quick amount', tablet.screen);

  expect(await tablet.screen.findByText(REVOKED_MESSAGE)).toBeOnTheScreen();
  expect(await readUserDocuments('quickAmounts', phone.account.userId)).toEqual(
    [],
  );
});

test('the other device returns to Sign-in on its next callable, which is refused', async () => {
  await pressButton('Profile', tablet.screen);
  await pressButton('Delete account', tablet.screen);
  await enterText('Type DELETE to confirm', 'DELETE', tablet.screen);
  await revokeFromPhone();

  await pressButton('Delete my account', tablet.screen);

  expect(await tablet.screen.findByText(REVOKED_MESSAGE)).toBeOnTheScreen();
  expect(await readUserDocuments('users', phone.account.userId)).toHaveLength(
    1,
  );
});

test('a new sign-in works right after the revocation', async () => {
  await revokeFromPhone();

  await signIn(phone.account.email, phone.screen);

  expect(await phone.screen.findByText('BCV dollar')).toBeOnTheScreen();
});
