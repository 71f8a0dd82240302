import type { RateSnapshot, RateSummaryDocument } from '@morocota/core';
import type { Firestore } from 'firebase-admin/firestore';

export async function fetchRateSnapshots(
  firestore: Firestore,
): Promise<RateSnapshot[]> {
  const document = await firestore.doc('rateSummaries/latest').get();
  return (document.data() as RateSummaryDocument | undefined)?.snapshots ?? [];
}
