import { randomInt } from 'node:crypto';
import {
  LOGIN_CODE_LENGTH,
  LOGIN_CODE_LIFETIME_MINUTES,
  LOGIN_RESEND_INTERVAL_SECONDS,
  MINUTE_MS,
  createRequestLoginSchema,
  type RequestLoginReply,
} from '@morocota/core';
import * as logger from 'firebase-functions/logger';
import { parseCallableData } from '../parseCallableData';
import type { ServerDependencies } from '../serverDependencies';
import { createLoginEmail } from './createLoginEmail';
import { getChallengeReference, updateChallenge } from './loginChallenge';
import { hashCode, hashEmail } from './loginHashes';
import { sendEmail } from './sendEmail';
import {
  releaseAddressSend,
  reserveAddressSend,
  reserveOverallSend,
} from './sendLimits';

type Dependencies = Pick<
  ServerDependencies,
  'firestore' | 'getNow' | 'getLoginHashKey' | 'getMailSettings'
>;

/** E-mails a login code. It reads no account, so the reply cannot reveal one. */
export async function requestLogin(
  { firestore, getNow, getLoginHashKey, getMailSettings }: Dependencies,
  data: unknown,
): Promise<RequestLoginReply> {
  const { email, language } = parseCallableData(
    createRequestLoginSchema(),
    data,
  );
  const now = getNow();
  const hashKey = getLoginHashKey();
  const reference = getChallengeReference(firestore, hashEmail(hashKey, email));

  const refusal = await reserveAddressSend(reference, now);
  if (refusal !== null) {
    return refusal;
  }

  try {
    if (!(await reserveOverallSend(firestore, now))) {
      throw new Error('The hourly send limit for all addresses is reached.');
    }
    const code = generateCode();
    await sendEmail(getMailSettings(), email, createLoginEmail(code, language));
    // Stored after the send, so that a failed resend keeps the previous code.
    const validUntil = new Date(
      now.getTime() + LOGIN_CODE_LIFETIME_MINUTES * MINUTE_MS,
    ).toISOString();
    await updateChallenge(reference, now, () => ({
      fields: { code: { hash: hashCode(hashKey, email, code), validUntil } },
      result: undefined,
    }));
  } catch (error) {
    // An SMTP error can quote the recipient.
    const cause = String(error).replaceAll(email, '<recipient>');
    logger.error('The login code was not sent.', { cause });
    await releaseAddressSend(reference, now);
    return { status: 'sendFailed' };
  }
  return { status: 'sent', retryAfterSeconds: LOGIN_RESEND_INTERVAL_SECONDS };
}

function generateCode(): string {
  return String(randomInt(10 ** LOGIN_CODE_LENGTH)).padStart(
    LOGIN_CODE_LENGTH,
    '0',
  );
}
