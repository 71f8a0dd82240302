import { DAY_MS } from '@morocota/core';
import {
  Timestamp,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import {
  updateWithPrecondition,
  type Transition,
} from '../updateWithPrecondition';

/** `loginChallenges/{emailHash}`. It is the same with and without an account. */
export type LoginChallenge = {
  code: { hash: string; validUntil: string } | null;
  /** Code comparisons since the last sign-in or lockout. */
  attemptCount: number;
  lockedUntil: string | null;
  /** Instants of the sends since the last sign-in, oldest first. */
  sentAt: string[];
};

type StoredLoginChallenge = LoginChallenge & { expiresAt: Timestamp };

export const EMPTY_CHALLENGE: LoginChallenge = {
  code: null,
  attemptCount: 0,
  lockedUntil: null,
  sentAt: [],
};

const CHALLENGE_LIFETIME_MS = DAY_MS;

export function getChallengeReference(
  firestore: Firestore,
  emailHash: string,
): DocumentReference {
  return firestore.doc(`loginChallenges/${emailHash}`);
}

/**
 * Applies `getTransition` atomically. The challenge that it receives has no
 * expired code and no elapsed lockout.
 */
export function updateChallenge<Result>(
  reference: DocumentReference,
  now: Date,
  getTransition: (
    challenge: LoginChallenge,
  ) => Transition<LoginChallenge, Result>,
): Promise<Result> {
  const expiresAt = Timestamp.fromMillis(now.getTime() + CHALLENGE_LIFETIME_MS);
  return updateWithPrecondition<StoredLoginChallenge, Result>(
    reference,
    storedChallenge => {
      const challenge = removeExpiredState(storedChallenge, now);
      const { fields, result } = getTransition(challenge);
      return {
        fields: fields && { ...challenge, ...fields, expiresAt },
        result,
      };
    },
  );
}

/** Returns the whole seconds from `now` to `instant` + `offsetMs`, rounded up. */
export function countSecondsUntil(
  now: Date,
  instant: string,
  offsetMs: number = 0,
): number {
  return Math.ceil((Date.parse(instant) + offsetMs - now.getTime()) / 1000);
}

function removeExpiredState(
  stored: StoredLoginChallenge | null,
  now: Date,
): LoginChallenge {
  // TTL deletion can lag by a day.
  if (stored === null || stored.expiresAt.toDate() <= now) {
    return EMPTY_CHALLENGE;
  }
  const { code, attemptCount, lockedUntil, sentAt } = stored;
  if (lockedUntil !== null && new Date(lockedUntil) <= now) {
    return { ...EMPTY_CHALLENGE, sentAt };
  }
  const isCodeValid = code !== null && new Date(code.validUntil) > now;
  return { code: isCodeValid ? code : null, attemptCount, lockedUntil, sentAt };
}
