import { MINUTE_MS, type VerifyLoginReply } from '@morocota/core';
import type { DocumentReference } from 'firebase-admin/firestore';
import {
  countSecondsUntil,
  EMPTY_CHALLENGE,
  updateChallenge,
} from './loginChallenge';
import { areHashesEqual } from './loginHashes';

const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_MS = 15 * MINUTE_MS;

type Refusal = Exclude<VerifyLoginReply, { status: 'verified' }>;
type Attempt = {
  status: 'reserved';
  expectedHash: string;
  remainingAttemptCount: number;
};

/** Consumes the code if `codeHash` matches. Returns the refusal, or null on success. */
export async function redeemCode(
  challengeReference: DocumentReference,
  codeHash: string,
  now: Date,
): Promise<Refusal | null> {
  const attempt = await reserveAttempt(challengeReference, now);
  if (attempt.status !== 'reserved') {
    return attempt;
  }
  const { expectedHash, remainingAttemptCount } = attempt;
  if (!areHashesEqual(codeHash, expectedHash)) {
    return remainingAttemptCount > 0
      ? { status: 'wrongCode', remainingAttemptCount }
      : { status: 'locked', retryAfterSeconds: LOCKOUT_MS / 1000 };
  }
  // A concurrent call may have consumed or replaced the code.
  return updateChallenge<Refusal | null>(challengeReference, now, ({ code }) =>
    code?.hash === expectedHash
      ? { fields: EMPTY_CHALLENGE, result: null }
      : { fields: null, result: { status: 'expired' } },
  );
}

/** Counts the attempt before the comparison, so concurrent calls share the limit. */
function reserveAttempt(
  challengeReference: DocumentReference,
  now: Date,
): Promise<Attempt | Refusal> {
  const lockoutEnd = new Date(now.getTime() + LOCKOUT_MS).toISOString();
  return updateChallenge<Attempt | Refusal>(
    challengeReference,
    now,
    ({ code, attemptCount, lockedUntil }) => {
      if (lockedUntil !== null) {
        const retryAfterSeconds = countSecondsUntil(now, lockedUntil);
        return {
          fields: null,
          result: { status: 'locked', retryAfterSeconds },
        };
      }
      if (code === null) {
        return { fields: null, result: { status: 'expired' } };
      }
      const remainingAttemptCount = MAX_ATTEMPT_COUNT - attemptCount - 1;
      return {
        fields: {
          attemptCount: attemptCount + 1,
          lockedUntil: remainingAttemptCount > 0 ? null : lockoutEnd,
        },
        result: {
          status: 'reserved',
          expectedHash: code.hash,
          remainingAttemptCount,
        },
      };
    },
  );
}
