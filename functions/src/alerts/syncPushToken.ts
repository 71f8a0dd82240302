import { FieldValue } from 'firebase-admin/firestore';
import type { ServerDependencies } from '../serverDependencies';

/**
 * Mirrors `pushTokens/{tokenId}` in its user's `pushTokens` array, so that
 * sending costs one read per user and no query.
 */
export async function syncPushToken(
  { firestore }: Pick<ServerDependencies, 'firestore'>,
  tokenId: string,
): Promise<void> {
  const separatorIndex = tokenId.indexOf('_');
  const userReference = firestore.doc(
    `users/${tokenId.slice(0, separatorIndex)}`,
  );
  const token = tokenId.slice(separatorIndex + 1);

  await firestore.runTransaction(async transaction => {
    const [tokenDocument, userDocument] = await transaction.getAll(
      firestore.doc(`pushTokens/${tokenId}`),
      userReference,
    );
    if (userDocument?.exists) {
      transaction.update(userReference, {
        pushTokens: tokenDocument?.exists
          ? FieldValue.arrayUnion(token)
          : FieldValue.arrayRemove(token),
      });
    }
  });
}
