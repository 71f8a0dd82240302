import {
  DAY_MS,
  HOUR_MS,
  LOGIN_RESEND_INTERVAL_SECONDS,
  type RequestLoginReply,
} from '@morocota/core';
import {
  Timestamp,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { updateWithPrecondition } from '../updateWithPrecondition';
import { countSecondsUntil, updateChallenge } from './loginChallenge';

const MAX_DAILY_SENDS_PER_ADDRESS = 10;
const MAX_HOURLY_SENDS_OVERALL = 1000;

/** `loginSendCounts/{ISO start of the hour}` */
type SendCount = { sendCount: number; expiresAt: Timestamp };

/** Records a send to one address. Returns the refusal, or null if allowed. */
export function reserveAddressSend(
  challengeReference: DocumentReference,
  now: Date,
): Promise<RequestLoginReply | null> {
  return updateChallenge(challengeReference, now, challenge => {
    const sentAt = challenge.sentAt.filter(
      instant => countSecondsUntil(now, instant, DAY_MS) > 0,
    );
    const refusal = getAddressRefusal(challenge.lockedUntil, sentAt, now);
    return {
      fields: refusal ? null : { sentAt: [...sentAt, now.toISOString()] },
      result: refusal,
    };
  });
}

/** Reverts `reserveAddressSend`, so that a failed send can be retried at once. */
export function releaseAddressSend(
  challengeReference: DocumentReference,
  reservedAt: Date,
): Promise<void> {
  return updateChallenge(challengeReference, reservedAt, ({ sentAt }) => ({
    fields: {
      sentAt: sentAt.filter(instant => instant !== reservedAt.toISOString()),
    },
    result: undefined,
  }));
}

/** Counts a send against the limit of all addresses. Returns false at the limit. */
export function reserveOverallSend(
  firestore: Firestore,
  now: Date,
): Promise<boolean> {
  const hourStartMs = now.getTime() - (now.getTime() % HOUR_MS);
  const expiresAt = Timestamp.fromMillis(hourStartMs + DAY_MS);
  return updateWithPrecondition<SendCount, boolean>(
    firestore.doc(`loginSendCounts/${new Date(hourStartMs).toISOString()}`),
    current => {
      const sendCount = (current?.sendCount ?? 0) + 1;
      return sendCount > MAX_HOURLY_SENDS_OVERALL
        ? { fields: null, result: false }
        : { fields: { sendCount, expiresAt }, result: true };
    },
  );
}

function getAddressRefusal(
  lockedUntil: string | null,
  sentAt: string[],
  now: Date,
): RequestLoginReply | null {
  if (lockedUntil !== null) {
    const retryAfterSeconds = countSecondsUntil(now, lockedUntil);
    return { status: 'locked', retryAfterSeconds };
  }
  const firstSentAt = sentAt[0];
  const lastSentAt = sentAt.at(-1);
  if (firstSentAt === undefined || lastSentAt === undefined) {
    return null;
  }
  const resendDelaySeconds =
    countSecondsUntil(now, lastSentAt) + LOGIN_RESEND_INTERVAL_SECONDS;
  if (resendDelaySeconds > 0) {
    return { status: 'alreadySent', retryAfterSeconds: resendDelaySeconds };
  }
  if (sentAt.length >= MAX_DAILY_SENDS_PER_ADDRESS) {
    const retryAfterSeconds = countSecondsUntil(now, firstSentAt, DAY_MS);
    return { status: 'rateLimited', retryAfterSeconds };
  }
  return null;
}
