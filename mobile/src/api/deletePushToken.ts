import { deleteDoc, doc } from 'firebase/firestore/lite';
import type { FirebaseClient } from './firebaseClient';
import { getPushTokenId } from './notifications';
import { createUserConnection } from './userConnection';

// Short, because the next sign-in waits for the sign-out that calls this.
const TIMEOUT_MS = 3_000;

export function deletePushToken(
  firebase: FirebaseClient,
  userId: string,
  token: string,
): Promise<void> {
  const connection = createUserConnection({
    firebase,
    userId,
    timeoutMs: TIMEOUT_MS,
  });
  return connection.run(firestore =>
    deleteDoc(doc(firestore, 'pushTokens', getPushTokenId(userId, token))),
  );
}
