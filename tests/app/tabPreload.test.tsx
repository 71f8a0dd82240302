import { screen, waitFor } from '@testing-library/react-native';
import { pressTab } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import {
  ANA_REQUEST,
  findRow,
  launchWithRequests,
} from '../support/requestInteractions';
import { firestore } from '../support/server';

test('Requests works offline the first time that it is opened', async () => {
  const app = await launchApp({ account: { requests: [ANA_REQUEST] } });
  await waitFor(async () =>
    expect(
      await app.storage.getItem(
        `user/${app.account.userId}/documents/requests`,
      ),
    ).toContain('Ana'),
  );
  await app.setIsOnline(false);
  await app.restart();

  await pressTab('Requests');

  expect(await findRow('Ana')).toBeOnTheScreen();
});

test('a preloaded Requests tab refreshes its cache only once it is opened', async () => {
  const app = await launchWithRequests(ANA_REQUEST);
  await findRow('Ana');
  await firestore
    .doc(`requests/${app.account.requestIds[0]}`)
    .update({ clientLabel: 'Luis' });
  await app.restart();
  const queryCount = app.network.getRequests('"requests"').length;
  await screen.findByText('Ana', { includeHiddenElements: true });
  expect(app.network.getRequests('"requests"')).toHaveLength(queryCount);

  await pressTab('Requests');

  expect(await findRow('Luis')).toBeOnTheScreen();
});
