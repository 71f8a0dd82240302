import { listCloses, type Close, type ClosesBySource } from '@morocota/core';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
  readStoredRates,
  selectChangedCloses,
  writeStoredRates,
} from './rateStorage';

export type ImportResult = {
  addedCount: number;
  /** Closes from an earlier import that had another value. */
  correctedCount: number;
  unchangedCount: number;
  /** Closes that were not written because the server fetched another value. */
  skippedCloses: Close[];
};

/** Atomically adds `closes` to `rateHistory` and the summary. A fetched close is never replaced. */
export function importRateHistory(
  firestore: Firestore,
  closes: ClosesBySource,
): Promise<ImportResult> {
  const importedCloses = listCloses(closes);
  return firestore.runTransaction(async transaction => {
    const stored = await readStoredRates(
      firestore,
      transaction,
      importedCloses,
    );
    const changedCloses = selectChangedCloses(importedCloses, stored.history);
    const conflictingCloses = changedCloses.filter(
      ({ source, valueDate }) => valueDate in stored.history[source],
    );
    const isFetchedByIndex = await Promise.all(
      conflictingCloses.map(close =>
        hasSnapshot(firestore, transaction, close),
      ),
    );
    const skippedCloses = conflictingCloses.filter(
      (_, index) => isFetchedByIndex[index],
    );
    const closesToWrite = changedCloses.filter(
      close => !skippedCloses.includes(close),
    );
    if (closesToWrite.length > 0) {
      writeStoredRates(firestore, transaction, stored, closesToWrite);
    }
    return {
      addedCount: changedCloses.length - conflictingCloses.length,
      correctedCount: conflictingCloses.length - skippedCloses.length,
      unchangedCount: importedCloses.length - changedCloses.length,
      skippedCloses,
    };
  });
}

async function hasSnapshot(
  firestore: Firestore,
  transaction: Transaction,
  { source, valueDate }: Close,
): Promise<boolean> {
  const snapshots = await transaction.get(
    firestore
      .collection('rateSnapshots')
      .where('source', '==', source)
      .where('valueDate', '==', valueDate)
      .limit(1),
  );
  return !snapshots.empty;
}
