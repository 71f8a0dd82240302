import type { Firestore } from 'firebase/firestore/lite';
import { ApiError, isAccessDenied } from './apiError';
import type { FirebaseClient } from './firebaseClient';
import { runRequest } from './runRequest';

/** Firestore access for one user. */
export type UserConnection = {
  userId: string;
  /** Runs `operation` as `userId`, with a timeout. Rejects with an ApiError. */
  run: <Result>(
    operation: (firestore: Firestore) => Promise<Result>,
  ) => Promise<Result>;
};

type UserConnectionSettings = {
  firebase: FirebaseClient;
  userId: string;
  timeoutMs?: number;
  onAccessDenied?: () => void;
};

export function createUserConnection({
  firebase: { auth, firestore },
  userId,
  timeoutMs,
  onAccessDenied,
}: UserConnectionSettings): UserConnection {
  // Until Auth has restored its user, a call has no ID token and is denied.
  async function waitForUser(): Promise<void> {
    await runRequest(() => auth.authStateReady(), timeoutMs);
    if (auth.currentUser?.uid !== userId) {
      throw new ApiError('unauthenticated', `User ${userId} is signed out.`);
    }
  }

  return {
    userId,
    async run(operation) {
      try {
        await waitForUser();
        return await runRequest(() => operation(firestore), timeoutMs);
      } catch (error) {
        if (isAccessDenied(error)) {
          onAccessDenied?.();
        }
        throw error;
      }
    },
  };
}
