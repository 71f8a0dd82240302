import { MINUTE_MS } from '@morocota/core';
import { Query, WriteBatch } from 'firebase-admin/firestore';
import {
  deleteAccount,
  sweepAccountDeletions,
} from '../../functions/src/account/accountDeletion';
import { getOrCreateUser } from '../../functions/src/auth/getOrCreateUser';
import { hashEmail } from '../../functions/src/auth/loginHashes';
import { requireSession } from '../../functions/src/auth/requireSession';
import { dumpDatabase } from './support/dumpDatabase';
import { setUpLoginServer } from './support/setUpLoginServer';

jest.mock('firebase-functions/logger');

const EMAIL = 'maria@example.com';
const SWEEP_INTERVAL_MS = 15 * MINUTE_MS;
const USER_COLLECTIONS = [
  'alertSettings',
  'alertStates',
  'appliedMutations',
  'assistantUsage',
  'notifications',
  'paymentProfiles',
  'pushTokens',
  'quickAmounts',
  'requests',
  'collectionAddedLater',
];

const {
  dependencies,
  advanceClock,
  requestCode,
  receiveCode,
  verifyCode,
  signIn,
} = setUpLoginServer();
const { firestore, auth } = dependencies;

afterEach(() => jest.restoreAllMocks());

/** Creates an account with an Auth record, a login challenge and a document in each collection. */
async function createPopulatedAccount(email) {
  const user = await getOrCreateUser(dependencies, email, 'es');
  const { userId } = user;
  const batch = firestore.batch();
  for (const collectionId of USER_COLLECTIONS) {
    batch.set(firestore.doc(`${collectionId}/${userId}`), { userId });
  }
  await Promise.all([
    batch.commit(),
    auth.createUser({ uid: userId }),
    requestCode(email),
  ]);
  return user;
}

/** Returns the paths of the documents and Auth records that contain any of `identifiers`. */
async function findTraces(...identifiers) {
  const { users } = await auth.listUsers();
  return [
    ...Object.entries(await dumpDatabase(firestore)),
    ...users.map(record => [`auth/${record.uid}`, record.toJSON()]),
  ]
    .filter(entry =>
      identifiers.some(identifier =>
        JSON.stringify(entry).includes(identifier),
      ),
    )
    .map(([path]) => path);
}

function findAccountTraces({ userId, email }) {
  return findTraces(
    userId,
    email,
    hashEmail(dependencies.getLoginHashKey(), email),
  );
}

/** Rejects the Firestore or Auth operation at `failingIndex`, counted from now. */
function injectFailure(failingIndex) {
  const injection = { hasFailed: false };
  let operationIndex = 0;
  for (const [target, methodName] of [
    [WriteBatch.prototype, 'commit'],
    [Query.prototype, 'get'],
    [firestore, 'listCollections'],
    [auth, 'deleteUser'],
  ]) {
    const runOperation = target[methodName];
    jest.spyOn(target, methodName).mockImplementation(function (...parameters) {
      if (operationIndex++ !== failingIndex) {
        return runOperation.apply(this, parameters);
      }
      injection.hasFailed = true;
      return Promise.reject(new Error(`Injected failure of ${methodName}.`));
    });
  }
  return injection;
}

async function interruptDeletion(user) {
  jest
    .spyOn(auth, 'deleteUser')
    .mockRejectedValueOnce(new Error('Unavailable'));
  await deleteAccount(dependencies, user);
}

async function runNextSweep() {
  advanceClock(SWEEP_INTERVAL_MS);
  await sweepAccountDeletions(dependencies);
}

test('only the deletion record remains when the call returns', async () => {
  const user = await createPopulatedAccount(EMAIL);
  expect(await findAccountTraces(user)).toHaveLength(13);

  await deleteAccount(dependencies, user);

  expect(await findAccountTraces(user)).toEqual([
    `accountDeletions/${user.userId}`,
  ]);
});

test('a failure of the first write rejects and deletes nothing', async () => {
  const user = await createPopulatedAccount(EMAIL);
  const expectedDump = await dumpDatabase(firestore);
  injectFailure(0);

  await expect(deleteAccount(dependencies, user)).rejects.toThrow(
    'Injected failure',
  );

  expect(await dumpDatabase(firestore)).toEqual(expectedDump);
});

test('after a failure at any later step, the sweeps leave no trace', async () => {
  let failingIndex = 0;
  let injection;
  do {
    failingIndex++;
    const user = await createPopulatedAccount(EMAIL);
    injection = injectFailure(failingIndex);
    await deleteAccount(dependencies, user);
    // The higher indexes fall in this first sweep.
    await runNextSweep().catch(error =>
      expect(error.message).toMatch('Injected failure'),
    );
    jest.restoreAllMocks();

    await runNextSweep();

    expect({ failingIndex, traces: await findAccountTraces(user) }).toEqual({
      failingIndex,
      traces: [],
    });
  } while (injection.hasFailed);
  expect(failingIndex).toBeGreaterThan(3 * USER_COLLECTIONS.length);
}, 240_000);

test("another user's data is intact", async () => {
  const user = await createPopulatedAccount(EMAIL);
  const otherUser = await createPopulatedAccount('ana@example.com');
  const expectedTraces = await findAccountTraces(otherUser);

  await interruptDeletion(user);
  await runNextSweep();

  expect(await findAccountTraces(otherUser)).toEqual(expectedTraces);
});

test('access ends even when the purge fails', async () => {
  const user = await createPopulatedAccount(EMAIL);

  await interruptDeletion(user);

  await expect(
    requireSession(firestore, {
      uid: user.userId,
      token: { sessionVersion: 1 },
    }),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('more documents than one batch are deleted', async () => {
  const user = await createPopulatedAccount(EMAIL);
  const batch = firestore.batch();
  for (let index = 0; index < 450; index++) {
    batch.set(firestore.doc(`requests/${index}`), { userId: user.userId });
  }
  await batch.commit();

  await deleteAccount(dependencies, user);

  expect((await firestore.collection('requests').get()).size).toBe(0);
});

test('a write by an in-flight call is deleted by a later sweep', async () => {
  const user = await createPopulatedAccount(EMAIL);
  await deleteAccount(dependencies, user);
  await sweepAccountDeletions(dependencies);
  await firestore
    .doc(`assistantUsage/${user.userId}`)
    .set({ userId: user.userId });

  await runNextSweep();

  expect(await findAccountTraces(user)).toEqual([]);
});

test('one failing deletion does not block the others in a sweep', async () => {
  await interruptDeletion(await createPopulatedAccount(EMAIL));
  await interruptDeletion(await createPopulatedAccount('ana@example.com'));
  jest
    .spyOn(auth, 'deleteUser')
    .mockRejectedValueOnce(new Error('Unavailable'));

  await runNextSweep();

  expect((await firestore.collection('accountDeletions').get()).size).toBe(1);
});

describe('signing in during an interrupted deletion', () => {
  let deletedUser;

  beforeEach(async () => {
    deletedUser = await createPopulatedAccount(EMAIL);
    await interruptDeletion(deletedUser);
  });

  test('finishes the purge', async () => {
    await signIn(EMAIL);

    expect(await findTraces(deletedUser.userId)).toEqual([
      `accountDeletions/${deletedUser.userId}`,
    ]);
  });

  test('starts a new account that the sweep keeps', async () => {
    const { userId } = await signIn(EMAIL);
    await firestore.doc('requests/new').set({ userId });

    await runNextSweep();

    expect(await findTraces(userId)).toEqual([
      'requests/new',
      `users/${userId}`,
    ]);
  });

  test('a pending code survives the sweep', async () => {
    advanceClock(SWEEP_INTERVAL_MS);
    const code = await receiveCode(EMAIL);

    await sweepAccountDeletions(dependencies);

    expect(await verifyCode(EMAIL, code)).toMatchObject({ status: 'verified' });
  });
});
