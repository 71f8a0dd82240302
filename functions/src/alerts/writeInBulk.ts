import type { BulkWriter, Firestore } from 'firebase-admin/firestore';

/**
 * Runs `writeItem` for each item and settles the results in order. The writes
 * are independent: one failure does not affect the others.
 */
export async function writeInBulk<Item, Result>(
  firestore: Firestore,
  items: Item[],
  writeItem: (writer: BulkWriter, item: Item) => Promise<Result>,
): Promise<PromiseSettledResult<Result>[]> {
  const writer = firestore.bulkWriter();
  const results = Promise.allSettled(
    items.map(item => writeItem(writer, item)),
  );
  await writer.close();
  return results;
}
