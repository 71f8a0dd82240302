import { signInWithCustomToken, signOut } from 'firebase/auth';
import { toApiError } from './apiError';
import { fetchDocument } from './documents';
import type { FirebaseClient } from './firebaseClient';
import { runRequest } from './runRequest';
import { createUserConnection } from './userConnection';

/** Resolves the user ID. */
export async function signInToFirebase(
  { auth }: FirebaseClient,
  token: string,
): Promise<string> {
  const { user } = await runRequest(() => signInWithCustomToken(auth, token));
  return user.uid;
}

export function signOutOfFirebase({ auth }: FirebaseClient): Promise<void> {
  return runRequest(() => signOut(auth));
}

/** True only if the server denies the session; false if it is unreachable. */
export async function isSessionRevoked(
  firebase: FirebaseClient,
  userId: string,
): Promise<boolean> {
  // A new ID token rules out expiry as the cause of a denial. If the refresh
  // fails, the read below decides.
  await runRequest(async () =>
    firebase.auth.currentUser?.getIdToken(true),
  ).catch(() => {});
  const connection = createUserConnection({ firebase, userId });
  try {
    await fetchDocument(connection, `users/${userId}`);
    return false;
  } catch (error) {
    const { code } = toApiError(error);
    // Auth drops its user when the server refuses the refresh token.
    const isSignedOut = firebase.auth.currentUser?.uid !== userId;
    return (
      code === 'permission-denied' ||
      (code === 'unauthenticated' && isSignedOut)
    );
  }
}
