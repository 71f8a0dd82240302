import type { Auth } from 'firebase-admin/auth';
import type { CollectionReference } from 'firebase-admin/firestore';
import type { ServerDependencies } from '../serverDependencies';

const BATCH_SIZE = 400;

/**
 * Deletes the Auth record and every document whose `userId` matches.
 * Collections are listed from the database, so a new one needs no change here.
 * The function is idempotent.
 */
export async function purgeUserData(
  { firestore, auth }: Pick<ServerDependencies, 'firestore' | 'auth'>,
  userId: string,
): Promise<void> {
  await deleteAuthRecord(auth, userId);
  for (const collection of await firestore.listCollections()) {
    // The deletion record outlives the purge, so that the sweep can repeat it.
    if (collection.id !== 'accountDeletions') {
      await deleteUserDocuments(collection, userId);
    }
  }
}

async function deleteAuthRecord(auth: Auth, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

async function deleteUserDocuments(
  collection: CollectionReference,
  userId: string,
): Promise<void> {
  const query = collection.where('userId', '==', userId).limit(BATCH_SIZE);
  let page = await query.get();
  while (!page.empty) {
    const batch = collection.firestore.batch();
    page.docs.forEach(document => batch.delete(document.ref));
    await batch.commit();
    page = await query.get();
  }
}
