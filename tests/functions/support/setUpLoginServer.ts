import {
  startFakeSmtpServer,
  type FakeSmtpServer,
} from '../../../dev/fakes/startFakeSmtpServer';
import { requestLogin } from '../../../functions/src/auth/requestLogin';
import { verifyLogin } from '../../../functions/src/auth/verifyLogin';
import { setUpAdminClient } from '../../support/setUpAdminClient';

const START_MS = Date.parse('2027-01-14T15:00:00.000Z');

/** Call once at the top of a test file. Runs the handlers with a fake clock and SMTP server. */
export function setUpLoginServer() {
  const { firestore, auth, projectId } = setUpAdminClient();
  let smtpServer: FakeSmtpServer;
  let nowMs = START_MS;

  beforeEach(async () => {
    nowMs = START_MS;
    smtpServer = await startFakeSmtpServer({ port: 0 });
  });
  afterEach(() => smtpServer.close());

  const dependencies = {
    firestore,
    auth,
    getNow: () => new Date(nowMs),
    getLoginHashKey: () => 'test-hash-key',
    getMailSettings: () => ({
      smtpUrl: smtpServer.smtpUrl,
      fromAddress: 'Morocota <hola@morocota.test>',
    }),
  };

  function advanceClock(durationMs: number): void {
    nowMs += durationMs;
  }

  function requestCode(email: string) {
    return requestLogin(dependencies, { email, language: 'es' });
  }

  function verifyCode(email: string, code: string) {
    return verifyLogin(dependencies, { email, code, language: 'es' });
  }

  /** Requests a code and reads it from the e-mail. */
  async function receiveCode(email: string): Promise<string> {
    expect(await requestCode(email)).toMatchObject({ status: 'sent' });
    return smtpServer.getLastEmail(email)!.subject.slice(0, 6);
  }

  /** Returns the user ID and claims of the custom token. */
  async function signIn(email: string) {
    const reply = await verifyCode(email, await receiveCode(email));
    if (reply.status !== 'verified') {
      throw new Error(`verifyLogin returned status ${reply.status}.`);
    }
    const payload = Buffer.from(reply.token.split('.')[1]!, 'base64url');
    const { uid, claims } = JSON.parse(payload.toString());
    return { userId: uid as string, claims };
  }

  return {
    projectId,
    dependencies,
    getSmtpServer: () => smtpServer,
    advanceClock,
    requestCode,
    verifyCode,
    receiveCode,
    signIn,
  };
}
