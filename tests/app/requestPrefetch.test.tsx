import { waitFor } from '@testing-library/react-native';
import { pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { ANA_REQUEST, findRow } from '../support/requestInteractions';

test('Requests works offline the first time that it is opened', async () => {
  const app = await launchApp({ account: { requests: [ANA_REQUEST] } });
  await waitFor(async () =>
    expect(await app.storage.getAllKeys()).toContain(
      `user/${app.account.userId}/areRequestsPrefetched`,
    ),
  );

  await app.setIsOnline(false);
  await app.restart();

  await pressTab('Requests');

  expect(await findRow('Ana')).toBeOnTheScreen();
});
