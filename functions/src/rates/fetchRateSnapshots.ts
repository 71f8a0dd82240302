import {
  RATE_SUMMARY_PATH,
  type RateSnapshot,
  type RateSummaryDocument,
} from '@morocota/core';
import type { Firestore } from 'firebase-admin/firestore';

export async function fetchRateSnapshots(
  firestore: Firestore,
): Promise<RateSnapshot[]> {
  const document = await firestore.doc(RATE_SUMMARY_PATH).get();
  return (document.data() as RateSummaryDocument | undefined)?.snapshots ?? [];
}
