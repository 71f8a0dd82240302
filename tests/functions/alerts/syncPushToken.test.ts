import { syncPushToken } from '../../../functions/src/alerts/syncPushToken';
import { setUpAlertServer } from './setUpAlertServer';

const { firestore, dependencies, createUser, listDocuments } =
  setUpAlertServer();

async function registerToken(token) {
  await firestore.doc(`pushTokens/ana_${token}`).set({ userId: 'ana', token });
  await syncPushToken(dependencies, `ana_${token}`);
}

test('each registered token is listed once', async () => {
  await createUser('ana');

  for (const token of ['phone', 'tablet', 'phone']) {
    await registerToken(token);
  }

  expect(await listDocuments('users')).toMatchObject([
    { pushTokens: ['phone', 'tablet'] },
  ]);
});

test('deleting a token removes only that token', async () => {
  await createUser('ana');
  await registerToken('phone');
  await registerToken('tablet');
  await firestore.doc('pushTokens/ana_phone').delete();

  await syncPushToken(dependencies, 'ana_phone');

  expect(await listDocuments('users')).toMatchObject([
    { pushTokens: ['tablet'] },
  ]);
});

test('a late event does not recreate a deleted user', async () => {
  await registerToken('phone');

  expect(await listDocuments('users')).toEqual([]);
});
