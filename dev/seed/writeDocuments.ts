import type { Firestore } from 'firebase-admin/firestore';
import type { DocumentsByPath } from '../network/firestoreJson';

const BATCH_SIZE = 500;

/** Sets each document, or deletes it if its value is null. */
export async function writeDocuments(
  firestore: Firestore,
  documents: DocumentsByPath,
): Promise<void> {
  const entries = Object.entries(documents);
  for (let index = 0; index < entries.length; index += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const [path, fields] of entries.slice(index, index + BATCH_SIZE)) {
      if (fields === null) {
        batch.delete(firestore.doc(path));
      } else {
        batch.set(firestore.doc(path), fields);
      }
    }
    await batch.commit();
  }
}
