import type { ClosesBySource, RateSnapshot, RateSummary } from './rateTypes';

export const RATE_SUMMARY_PATH = 'rateSummaries/latest';

// Closes are stored as one JSON string: Firestore's wire format would wrap
// each number in its own object and index each day.

/** `rateHistory/{year}` */
export type RateHistoryDocument = { closesJson: string };
/** `rateSummaries/latest` */
export type RateSummaryDocument = RateHistoryDocument & {
  snapshots: RateSnapshot[];
};

export function createEmptyCloses(): ClosesBySource {
  return { BCV_USD: {}, BCV_EUR: {}, P2P_USDT: {} };
}

export function encodeCloses(closes: ClosesBySource): RateHistoryDocument {
  return { closesJson: JSON.stringify(closes) };
}

export function decodeCloses(document: RateHistoryDocument): ClosesBySource {
  return JSON.parse(document.closesJson);
}

export function encodeRateSummary(summary: RateSummary): RateSummaryDocument {
  return { snapshots: summary.snapshots, ...encodeCloses(summary.closes) };
}

export function decodeRateSummary(document: RateSummaryDocument): RateSummary {
  return { snapshots: document.snapshots, closes: decodeCloses(document) };
}
