import { screen, waitFor } from '@testing-library/react-native';
import { deleteAccount, REVOKED_MESSAGE } from '../support/accountInteractions';
import { enterText, pressButton, pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { readUserDocuments } from '../support/server';

const FIELD_LABEL = 'Type DELETE to confirm';
const DELETED_MESSAGE = 'Your account and your data were deleted.';

async function enterConfirmation(text: string) {
  await pressButton('Profile');
  await pressButton('Delete account');
  await enterText(FIELD_LABEL, text);
}

test.each(['', 'DELET', 'yes'])(
  'confirmation %j leaves the button disabled',
  async text => {
    await launchApp();

    await enterConfirmation(text);

    expect(
      screen.getByRole('button', { name: 'Delete my account' }),
    ).toBeDisabled();
  },
);

test('another word shows which word is expected', async () => {
  await launchApp();

  await enterConfirmation('yes');

  expect(screen.getByText('Type the word DELETE.')).toBeOnTheScreen();
});

test("the confirmation ignores case and a keyboard's trailing space", async () => {
  await launchApp();

  await enterConfirmation('Delete ');

  expect(
    screen.getByRole('button', { name: 'Delete my account' }),
  ).toBeEnabled();
});

test('offline, the deletion fails with a message and keeps the confirmation', async () => {
  const app = await launchApp();
  await app.setIsOnline(false);

  await deleteAccount();

  expect(
    await screen.findByText("Couldn't confirm the deletion, try again"),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Deleting your account needs internet.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('DELETE');
});

test('no stored key or value names the deleted user', async () => {
  const app = await launchApp();
  await screen.findByText('BCV dollar');
  async function findKeysOfUser() {
    const keys = await app.storage.getAllKeys();
    const values = await Promise.all(keys.map(app.storage.getItem));
    return keys.filter((key, index) =>
      `${key}${values[index]}`.includes(app.account.userId),
    );
  }
  expect(await findKeysOfUser()).not.toEqual([]);

  await deleteAccount();
  await screen.findByText(DELETED_MESSAGE);

  await waitFor(async () => expect(await findKeysOfUser()).toEqual([]));
});

test("another device's unexpired token can write nothing", async () => {
  const phone = await launchApp();
  const tablet = await launchApp({ existingAccount: phone.account });
  await pressTab('Calculator', tablet.screen);
  await enterText('Amount', '50', tablet.screen);
  await deleteAccount(phone.screen);
  await phone.screen.findByText(DELETED_MESSAGE);

  await pressButton('Save as a quick amount', tablet.screen);

  await tablet.screen.findByText(REVOKED_MESSAGE);
  expect(
    tablet.network
      .getRequests(':commit')
      .map(request => request.response?.status),
  ).toEqual([403]);
  expect(await readUserDocuments('quickAmounts', phone.account.userId)).toEqual(
    [],
  );
});

test('a deletion whose response is lost is still reported as done', async () => {
  const app = await launchApp();
  app.network.intercept('deleteAccount', 'dropResponse');

  await deleteAccount();

  expect(
    await screen.findByText('Your account and your data were deleted.'),
  ).toBeOnTheScreen();
});
