import { FieldValue } from 'firebase-admin/firestore';
import type { ServerDependencies } from '../serverDependencies';

type Dependencies = Pick<ServerDependencies, 'firestore' | 'auth' | 'getNow'>;

/** Ends every session of `userId`, the caller's included. */
export async function signOutAllDevices(
  { firestore, auth, getNow }: Dependencies,
  userId: string,
): Promise<void> {
  // sessionVersion changes last: after that, the caller cannot retry a failure.
  await auth.revokeRefreshTokens(userId);
  await firestore.runTransaction(async transaction => {
    const pushTokens = await transaction.get(
      firestore.collection('pushTokens').where('userId', '==', userId),
    );
    pushTokens.docs.forEach(pushToken => transaction.delete(pushToken.ref));
    transaction.update(firestore.doc(`users/${userId}`), {
      sessionVersion: FieldValue.increment(1),
      sessionsRevokedAt: getNow().toISOString(),
    });
  });
}
