import { MINUTE_MS, type User } from '@morocota/core';
import * as logger from 'firebase-functions/logger';
import { getChallengeReference } from '../auth/loginChallenge';
import { hashEmail } from '../auth/loginHashes';
import type { ServerDependencies } from '../serverDependencies';
import { purgeUserData } from './purgeUserData';

type Dependencies = Pick<
  ServerDependencies,
  'firestore' | 'auth' | 'getNow' | 'getLoginHashKey'
>;

/** `accountDeletions/{userId}` */
type AccountDeletion = {
  userId: string;
  emailHash: string;
  requestedAt: string;
};

// A call or trigger that began before the deletion can write after the purge.
// This exceeds the 9-minute maximum timeout of an event function.
const IN_FLIGHT_WRITE_WINDOW_MS = 10 * MINUTE_MS;

/** Ends access, then purges. The sweep repeats a purge that fails. */
export async function deleteAccount(
  dependencies: Dependencies,
  { userId, email }: User,
): Promise<void> {
  const { firestore, getNow, getLoginHashKey } = dependencies;
  const deletion: AccountDeletion = {
    userId,
    emailHash: hashEmail(getLoginHashKey(), email),
    requestedAt: getNow().toISOString(),
  };
  // Documents keyed by e-mail are deleted only here: later, the address may
  // belong to a new account.
  await firestore
    .batch()
    .set(firestore.doc(`accountDeletions/${userId}`), deletion)
    .delete(firestore.doc(`users/${userId}`))
    .delete(getChallengeReference(firestore, deletion.emailHash))
    .commit();
  await finishDeletion(dependencies, deletion);
}

/** Finishes the deletions of earlier accounts with this address. */
export async function finishDeletionsForEmail(
  dependencies: Dependencies,
  emailHash: string,
): Promise<void> {
  const deletions = await dependencies.firestore
    .collection('accountDeletions')
    .where('emailHash', '==', emailHash)
    .get();
  for (const document of deletions.docs) {
    await finishDeletion(dependencies, document.data() as AccountDeletion);
  }
}

export async function sweepAccountDeletions(
  dependencies: Dependencies,
): Promise<void> {
  const deletions = await dependencies.firestore
    .collection('accountDeletions')
    .get();
  for (const document of deletions.docs) {
    await finishDeletion(dependencies, document.data() as AccountDeletion);
  }
}

/** On failure, logs the cause and keeps the record for the next sweep. */
async function finishDeletion(
  dependencies: Dependencies,
  { userId, requestedAt }: AccountDeletion,
): Promise<void> {
  const { firestore, getNow } = dependencies;
  const ageMs = getNow().getTime() - Date.parse(requestedAt);
  try {
    await purgeUserData(dependencies, userId);
    if (ageMs >= IN_FLIGHT_WRITE_WINDOW_MS) {
      await firestore.doc(`accountDeletions/${userId}`).delete();
    }
  } catch (error) {
    logger.error(`The purge of userId ${userId} failed.`, error);
  }
}
