import crypto from 'node:crypto';
import { MINUTE_MS } from '@morocota/core';
import { getOrCreateUser } from '../../functions/src/auth/getOrCreateUser';
import { verifyLogin } from '../../functions/src/auth/verifyLogin';
import { createWrongCode } from '../support/createWrongCode';
import { setUpLoginServer } from './support/setUpLoginServer';

const EMAIL = 'maria@example.com';

const {
  dependencies,
  advanceClock,
  requestCode,
  verifyCode,
  receiveCode,
  signIn,
} = setUpLoginServer();
const { firestore, auth } = dependencies;

afterEach(() => jest.restoreAllMocks());

async function submitWrongCodes(code, attemptCount) {
  const replies = [];
  while (replies.length < attemptCount) {
    replies.push(await verifyCode(EMAIL, createWrongCode(code)));
  }
  return replies;
}

describe('account', () => {
  test('the first sign-in creates the user document', async () => {
    const { userId } = await signIn(EMAIL);

    expect((await firestore.doc(`users/${userId}`).get()).data()).toEqual({
      userId,
      email: EMAIL,
      createdAt: '2027-01-14T15:00:00.000Z',
      onboardedAt: null,
      defaultRate: 'BCV',
      language: 'es',
      sessionVersion: 1,
      sessionsRevokedAt: null,
    });
  });

  test('a second sign-in returns the same account', async () => {
    const { userId } = await signIn(EMAIL);

    expect((await signIn(EMAIL)).userId).toBe(userId);
  });

  test('the token carries the stored sessionVersion', async () => {
    const { userId } = await signIn(EMAIL);
    await firestore.doc(`users/${userId}`).update({ sessionVersion: 7 });

    expect((await signIn(EMAIL)).claims).toEqual({ sessionVersion: 7 });
  });

  test('an Auth record that claims the address is not used', async () => {
    const { uid } = await auth.createUser({ email: EMAIL });

    expect((await signIn(EMAIL)).userId).not.toBe(uid);
  });

  test('concurrent creations for one address yield one account', async () => {
    await Promise.all([
      getOrCreateUser(dependencies, EMAIL, 'es'),
      getOrCreateUser(dependencies, EMAIL, 'es'),
    ]);

    expect((await firestore.collection('users').get()).size).toBe(1);
  });
});

describe('code', () => {
  test('a code is valid until just before 10 minutes', async () => {
    const code = await receiveCode(EMAIL);
    advanceClock(10 * MINUTE_MS - 1);

    expect(await verifyCode(EMAIL, code)).toMatchObject({ status: 'verified' });
  });

  test('a code expires at 10 minutes', async () => {
    const code = await receiveCode(EMAIL);
    advanceClock(10 * MINUTE_MS);

    expect(await verifyCode(EMAIL, code)).toEqual({ status: 'expired' });
  });

  test('a code works once', async () => {
    const code = await receiveCode(EMAIL);
    await verifyCode(EMAIL, code);

    expect(await verifyCode(EMAIL, code)).toEqual({ status: 'expired' });
  });

  test('concurrent calls with the right code yield one token', async () => {
    const code = await receiveCode(EMAIL);

    const replies = await Promise.all(
      Array.from({ length: 4 }, () => verifyCode(EMAIL, code)),
    );

    expect(replies.filter(reply => reply.status === 'verified')).toHaveLength(
      1,
    );
  });

  test('a new code replaces the previous one', async () => {
    jest
      .spyOn(crypto, 'randomInt')
      .mockReturnValueOnce(111_111)
      .mockReturnValueOnce(222_222);
    await requestCode(EMAIL);
    advanceClock(MINUTE_MS);
    await requestCode(EMAIL);

    expect(await verifyCode(EMAIL, '111111')).toMatchObject({
      status: 'wrongCode',
    });
  });

  test('a code keeps its leading zeros', async () => {
    jest.spyOn(crypto, 'randomInt').mockReturnValueOnce(42);

    expect(await receiveCode(EMAIL)).toBe('000042');
  });

  test('a code does not sign in another address', async () => {
    const code = await receiveCode(EMAIL);

    expect(await verifyCode('ana@example.com', code)).toEqual({
      status: 'expired',
    });
  });

  test.each([['12345'], ['1234567'], ['12345a'], [123456], [null]])(
    'code %j is an invalid argument',
    async code => {
      await expect(
        verifyLogin(dependencies, { email: EMAIL, language: 'es', code }),
      ).rejects.toMatchObject({ code: 'invalid-argument' });
    },
  );
});

describe('lockout', () => {
  test('the fifth wrong code locks the address for 15 minutes', async () => {
    expect(await submitWrongCodes(await receiveCode(EMAIL), 5)).toEqual([
      { status: 'wrongCode', remainingAttemptCount: 4 },
      { status: 'wrongCode', remainingAttemptCount: 3 },
      { status: 'wrongCode', remainingAttemptCount: 2 },
      { status: 'wrongCode', remainingAttemptCount: 1 },
      { status: 'locked', retryAfterSeconds: 900 },
    ]);
  });

  test('the right code is accepted on the fifth attempt', async () => {
    const code = await receiveCode(EMAIL);
    await submitWrongCodes(code, 4);

    expect(await verifyCode(EMAIL, code)).toMatchObject({ status: 'verified' });
  });

  test('the right code is refused while locked', async () => {
    const code = await receiveCode(EMAIL);
    await submitWrongCodes(code, 5);

    expect(await verifyCode(EMAIL, code)).toMatchObject({ status: 'locked' });
  });

  test('no code is sent while locked', async () => {
    await submitWrongCodes(await receiveCode(EMAIL), 5);
    advanceClock(14 * MINUTE_MS);

    expect(await requestCode(EMAIL)).toEqual({
      status: 'locked',
      retryAfterSeconds: 60,
    });
  });

  test('a new code does not reset the attempt count', async () => {
    await submitWrongCodes(await receiveCode(EMAIL), 4);
    advanceClock(11 * MINUTE_MS);

    const [reply] = await submitWrongCodes(await receiveCode(EMAIL), 1);

    expect(reply.status).toBe('locked');
  });

  test('the attempt count restarts after the lockout', async () => {
    await submitWrongCodes(await receiveCode(EMAIL), 5);
    advanceClock(15 * MINUTE_MS);

    expect(await submitWrongCodes(await receiveCode(EMAIL), 1)).toEqual([
      { status: 'wrongCode', remainingAttemptCount: 4 },
    ]);
  });

  test('50 concurrent wrong codes get exactly 5 comparisons', async () => {
    const code = await receiveCode(EMAIL);
    const compareHashes = jest.spyOn(crypto, 'timingSafeEqual');

    const replies = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        verifyCode(EMAIL, createWrongCode(code, index + 1)),
      ),
    );

    expect(compareHashes).toHaveBeenCalledTimes(5);
    expect(replies.filter(reply => reply.status === 'locked')).toHaveLength(46);
  });
});
