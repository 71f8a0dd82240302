import { DAY_MS, HOUR_MS, MINUTE_MS } from '@morocota/core';
import * as logger from 'firebase-functions/logger';
import { requestLogin } from '../../functions/src/auth/requestLogin';
import { dumpDatabase } from './support/dumpDatabase';
import { setUpLoginServer } from './support/setUpLoginServer';

jest.mock('firebase-functions/logger');

const EMAIL = 'maria@example.com';
const UNDELIVERABLE_EMAIL = 'maria@undeliverable.example.com';

const {
  dependencies,
  getSmtpServer,
  advanceClock,
  requestCode,
  verifyCode,
  receiveCode,
  signIn,
} = setUpLoginServer();
const { firestore } = dependencies;

async function receiveTenCodes() {
  for (let sendIndex = 0; sendIndex < 10; sendIndex++) {
    await receiveCode(EMAIL);
    advanceClock(MINUTE_MS);
  }
}

test.each([
  ['es', /^\d{6} es tu código de Morocota$/],
  ['en', /^\d{6} is your Morocota code$/],
])(
  'the e-mail for language %s has that subject',
  async (language, expectedSubject) => {
    await requestLogin(dependencies, { email: EMAIL, language });

    expect(getSmtpServer().getLastEmail(EMAIL)?.subject).toMatch(
      expectedSubject,
    );
  },
);

test('the text and HTML parts both carry the code', async () => {
  const code = await receiveCode(EMAIL);

  expect(getSmtpServer().getLastEmail(EMAIL)).toMatchObject({
    text: expect.stringContaining(code),
    html: expect.stringContaining(`>${code}<`),
  });
});

test('the address is normalized before the send', async () => {
  await requestCode(' Maria@Example.com ');

  expect(getSmtpServer().getLastEmail()?.to).toBe(EMAIL);
});

test('the database holds neither the code nor the address', async () => {
  const code = await receiveCode(EMAIL);

  const dump = JSON.stringify(await dumpDatabase(firestore));
  expect(dump).toContain('loginChallenges/');
  expect(dump).not.toContain(`"${code}"`);
  expect(dump).not.toContain('maria');
});

test('the reply is the same with and without an account', async () => {
  await signIn(EMAIL);

  expect(await requestCode(EMAIL)).toEqual(
    await requestCode('new@example.com'),
  );
});

test.each([
  [undefined],
  [null],
  [{ language: 'es' }],
  [{ email: 'maria', language: 'es' }],
  [{ email: 'a@example.com, b@example.com', language: 'es' }],
  [{ email: [EMAIL], language: 'es' }],
  [{ email: EMAIL, language: 'fr' }],
])('data %j is an invalid argument', async data => {
  await expect(requestLogin(dependencies, data)).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

describe('limits', () => {
  test('a second request within 60 s sends nothing', async () => {
    await requestCode(EMAIL);
    advanceClock(18_000);

    expect(await requestCode(EMAIL)).toEqual({
      status: 'alreadySent',
      retryAfterSeconds: 42,
    });
    expect(getSmtpServer().countEmails(EMAIL)).toBe(1);
  });

  test('20 concurrent requests send one e-mail', async () => {
    await Promise.all(Array.from({ length: 20 }, () => requestCode(EMAIL)));

    expect(getSmtpServer().countEmails(EMAIL)).toBe(1);
  });

  test('the 11th request in 24 hours is refused', async () => {
    await receiveTenCodes();

    expect(await requestCode(EMAIL)).toEqual({
      status: 'rateLimited',
      retryAfterSeconds: 85_800,
    });
  });

  test('a send stops counting after 24 hours', async () => {
    await receiveTenCodes();
    advanceClock(DAY_MS - 10 * MINUTE_MS);

    expect(await requestCode(EMAIL)).toMatchObject({ status: 'sent' });
  });

  test('the 1001st send in an hour is refused for any address', async () => {
    await firestore
      .doc('loginSendCounts/2027-01-14T15:00:00.000Z')
      .set({ sendCount: 999 });
    await receiveCode('ana@example.com');

    expect(await requestCode(EMAIL)).toEqual({ status: 'sendFailed' });
    expect(getSmtpServer().countEmails(EMAIL)).toBe(0);
  });

  test('the overall limit restarts in the next hour', async () => {
    await firestore
      .doc('loginSendCounts/2027-01-14T15:00:00.000Z')
      .set({ sendCount: 1000 });
    advanceClock(HOUR_MS);

    expect(await requestCode(EMAIL)).toMatchObject({ status: 'sent' });
  });
});

describe('SMTP failure', () => {
  test('a failed send does not start the resend interval', async () => {
    await requestCode(UNDELIVERABLE_EMAIL);

    expect(await requestCode(UNDELIVERABLE_EMAIL)).toEqual({
      status: 'sendFailed',
    });
  });

  test('the log names the cause without the address', async () => {
    await requestCode(UNDELIVERABLE_EMAIL);

    expect(logger.error).toHaveBeenLastCalledWith(expect.any(String), {
      cause: expect.stringContaining('Mailbox <recipient> is unavailable.'),
    });
  });

  test('a failed resend keeps the previous code valid', async () => {
    const code = await receiveCode(EMAIL);
    advanceClock(MINUTE_MS);
    await getSmtpServer().close();

    expect(await requestCode(EMAIL)).toEqual({ status: 'sendFailed' });
    expect(await verifyCode(EMAIL, code)).toMatchObject({ status: 'verified' });
  });
});
