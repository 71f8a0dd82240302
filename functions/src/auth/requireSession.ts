import type { User } from '@morocota/core';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';

/** Returns the caller's user document, or throws `unauthenticated`. */
export async function requireSession(
  firestore: Firestore,
  caller: CallableRequest['auth'],
): Promise<User> {
  if (caller === undefined) {
    throw new HttpsError('unauthenticated', 'The request has no ID token.');
  }
  const snapshot = await firestore.doc(`users/${caller.uid}`).get();
  const user = snapshot.data() as User | undefined;
  if (
    user === undefined ||
    user.sessionVersion !== caller.token.sessionVersion
  ) {
    throw new HttpsError(
      'unauthenticated',
      `sessionVersion ${caller.token.sessionVersion} is revoked.`,
    );
  }
  return user;
}
