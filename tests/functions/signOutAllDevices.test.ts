import { signOutAllDevices } from '../../functions/src/account/signOutAllDevices';
import { requireSession } from '../../functions/src/auth/requireSession';
import { setUpLoginServer } from './support/setUpLoginServer';

const EMAIL = 'maria@example.com';

const { dependencies, signIn } = setUpLoginServer();
const { firestore, auth } = dependencies;

let session;

beforeEach(async () => {
  session = await signIn(EMAIL);
  await auth.createUser({ uid: session.userId });
});
afterEach(() => jest.restoreAllMocks());

function callWithSession({ userId, claims }) {
  return requireSession(firestore, { uid: userId, token: claims });
}

test('a call without a token is unauthenticated', async () => {
  await expect(requireSession(firestore, undefined)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a token without sessionVersion is unauthenticated', async () => {
  await expect(
    callWithSession({ userId: session.userId, claims: {} }),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('an earlier session is unauthenticated', async () => {
  await signOutAllDevices(dependencies, session.userId);

  await expect(callWithSession(session)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a sign-in at the instant of the revocation is accepted', async () => {
  await signOutAllDevices(dependencies, session.userId);

  expect(await callWithSession(await signIn(EMAIL))).toMatchObject({
    userId: session.userId,
    sessionsRevokedAt: '2027-01-14T15:00:00.000Z',
  });
});

test('refresh tokens are revoked', async () => {
  const revokeRefreshTokens = jest.spyOn(auth, 'revokeRefreshTokens');

  await signOutAllDevices(dependencies, session.userId);

  expect(revokeRefreshTokens).toHaveBeenCalledWith(session.userId);
});

test("only the user's push tokens are deleted", async () => {
  await firestore.doc('pushTokens/phone').set({ userId: session.userId });
  await firestore.doc('pushTokens/tablet').set({ userId: session.userId });
  await firestore.doc('pushTokens/other').set({ userId: 'other' });

  await signOutAllDevices(dependencies, session.userId);

  const pushTokens = await firestore.collection('pushTokens').get();
  expect(pushTokens.docs.map(document => document.id)).toEqual(['other']);
});

test('the session stays valid for a retry when the revocation fails', async () => {
  jest
    .spyOn(auth, 'revokeRefreshTokens')
    .mockRejectedValueOnce(new Error('Unavailable'));

  await expect(signOutAllDevices(dependencies, session.userId)).rejects.toThrow(
    'Unavailable',
  );

  expect(await callWithSession(session)).toMatchObject({ sessionVersion: 1 });
});
