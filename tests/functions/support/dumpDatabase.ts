import type { DocumentData, Firestore } from 'firebase-admin/firestore';

/** Returns every document by path, with collections listed from the database. */
export async function dumpDatabase(
  firestore: Firestore,
): Promise<Record<string, DocumentData>> {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(
    collections.map(collection => collection.get()),
  );
  return Object.fromEntries(
    snapshots
      .flatMap(snapshot => snapshot.docs)
      .map(document => [document.ref.path, document.data()]),
  );
}
