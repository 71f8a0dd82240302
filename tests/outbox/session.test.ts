import { createSessionToken } from '../../functions/src/auth/createSessionToken';
import { buildRecordSendMutation } from '../../mobile/src/api/requestMutations';
import { readUserId } from '../../mobile/src/store/storedUserId';
import { readUserDocuments } from '../support/server';
import {
  buildNewRequestMutation,
  NOW,
  setUpPhones,
  waitUntil,
  type Phone,
} from './setUpPhones';

const { admin, startWithRequest, seedAccount, readRequest } = setUpPhones();

async function listUserKeys(phone: Phone) {
  return (await phone.storage.getAllKeys()).filter(key =>
    key.startsWith('user/'),
  );
}

/** A phone whose session was revoked while it had an unsent request. */
async function startRevokedPhone() {
  const { account, phone } = await startWithRequest();
  const create = buildNewRequestMutation(account.userId);
  await phone.enqueueOffline(create);
  await admin.firestore
    .doc(`users/${account.userId}`)
    .update({ sessionVersion: 2 });
  phone.network.setIsOnline(true);
  phone.outbox.drain();
  await waitUntil(async () => (await readUserId(phone.storage)) === null);
  const newToken = await createSessionToken(admin.auth, {
    ...account,
    sessionVersion: 2,
  });
  return { account, phone, createdId: create.documentId, newToken };
}

describe('a revoked session', () => {
  test('signs out on its next write', async () => {
    const { phone } = await startRevokedPhone();

    expect(phone.session.getValue()).toEqual({
      status: 'signedOut',
      signOutReason: 'revoked',
    });
  });

  test('keeps only its outbox', async () => {
    const { account, phone } = await startRevokedPhone();

    expect(await listUserKeys(phone)).toEqual([
      `user/${account.userId}/outbox`,
    ]);
  });

  test('sends its outbox when the same user signs in again', async () => {
    const { phone, createdId, newToken } = await startRevokedPhone();

    await phone.session.signInWithToken(newToken);
    await phone.synchronize();

    expect(await readRequest(createdId)).not.toBeNull();
  });

  test('never shows or sends its outbox under another account', async () => {
    const { phone, createdId } = await startRevokedPhone();
    const otherAccount = await seedAccount();
    const commitCount = phone.network.getRequests(':commit').length;

    await phone.session.signInWithToken(otherAccount.token);
    await phone.synchronize();
    await phone.refresh();

    expect(phone.getRequests()).toEqual([]);
    expect(phone.network.getRequests(':commit')).toHaveLength(commitCount);
    expect(await readRequest(createdId)).toBeNull();
  });

  test("keeps its outbox through another account's sign-out", async () => {
    const { phone, newToken } = await startRevokedPhone();
    await phone.session.signInWithToken((await seedAccount()).token);
    await phone.session.signOut();

    await phone.session.signInWithToken(newToken);

    expect(phone.getEntries()).toHaveLength(1);
  });

  test('loses its outbox once the deletion that revoked it is confirmed', async () => {
    const { phone } = await startRevokedPhone();

    await phone.session.signOut('deleted');

    expect(await listUserKeys(phone)).toEqual([]);
  });
});

describe('the session check', () => {
  test('signs out a deleted user', async () => {
    const { account, phone } = await startWithRequest();
    await admin.firestore.doc(`users/${account.userId}`).delete();
    await admin.auth.deleteUser(account.userId);

    await phone.session.check();

    expect(phone.session.getValue().status).toBe('signedOut');
  });

  test('does not sign out while offline', async () => {
    const { phone } = await startWithRequest();
    phone.network.setIsOnline(false);

    await phone.session.check();

    expect(phone.session.getValue().status).toBe('signedIn');
  });

  test('does not sign out a valid session', async () => {
    const { phone } = await startWithRequest();

    await phone.session.check();

    expect(phone.session.getValue().status).toBe('signedIn');
  });
});

describe('sign-out', () => {
  test("removes all of the user's local data, even offline", async () => {
    const { phone, requestId } = await startWithRequest();
    await phone.enqueueOffline(buildRecordSendMutation(requestId, NOW));

    await phone.session.signOut();
    await phone.restart();

    expect(await listUserKeys(phone)).toEqual([]);
    expect(phone.session.getValue().status).toBe('signedOut');
  });

  test('from the Lock screen keeps the outbox', async () => {
    const { account, phone, requestId } = await startWithRequest();
    await phone.enqueueOffline(buildRecordSendMutation(requestId, NOW));

    await phone.session.signOut('locked');

    expect(await listUserKeys(phone)).toEqual([
      `user/${account.userId}/outbox`,
    ]);
  });

  test('refuses a later write from the ended session', async () => {
    const { phone, requestId } = await startWithRequest();
    const { outbox } = phone;
    await phone.session.signOut();

    await expect(
      outbox.enqueue(buildRecordSendMutation(requestId, NOW)),
    ).rejects.toThrow('closed');
  });

  test("deletes this device's push token", async () => {
    const { account, phone } = await startWithRequest();
    const { userId } = account;
    await admin.firestore.doc(`pushTokens/${userId}_device-1`).set({ userId });

    await phone.session.signOut();

    expect(await readUserDocuments('pushTokens', userId)).toEqual([]);
  });
});
