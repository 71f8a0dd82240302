import {
  createEmptyCloses,
  decodeCloses,
  decodeRateSummary,
  encodeCloses,
  encodeRateSummary,
  getHistoryYear,
  groupClosesBySource,
  listCloses,
  mergeCloses,
  RATE_SUMMARY_PATH,
  selectSummaryCloses,
  type Close,
  type ClosesBySource,
  type RateHistoryDocument,
  type RateSummary,
  type RateSummaryDocument,
} from '@morocota/core';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

export type StoredRates = {
  summary: RateSummary;
  /** All closes of the years that were read. */
  history: ClosesBySource;
};

/** Reads the summary and the `rateHistory` documents to which `closes` belong. */
export async function readStoredRates(
  firestore: Firestore,
  transaction: Transaction,
  closes: Close[],
): Promise<StoredRates> {
  const [summaryDocument, ...yearDocuments] = await transaction.getAll(
    firestore.doc(RATE_SUMMARY_PATH),
    ...listYears(closes).map(year => firestore.doc(`rateHistory/${year}`)),
  );
  return {
    summary: summaryDocument?.exists
      ? decodeRateSummary(summaryDocument.data() as RateSummaryDocument)
      : { snapshots: [], closes: createEmptyCloses() },
    history: mergeCloses(
      yearDocuments
        .filter(document => document.exists)
        .map(document => decodeCloses(document.data() as RateHistoryDocument)),
    ),
  };
}

/** Writes `summary` and `history` with `changedCloses` merged into both. */
export function writeStoredRates(
  firestore: Firestore,
  transaction: Transaction,
  { summary, history }: StoredRates,
  changedCloses: Close[],
): void {
  const changes = groupClosesBySource(changedCloses);
  transaction.set(
    firestore.doc(RATE_SUMMARY_PATH),
    encodeRateSummary({
      snapshots: summary.snapshots,
      closes: selectSummaryCloses(mergeCloses([summary.closes, changes])),
    }),
  );
  const allCloses = listCloses(mergeCloses([history, changes]));
  for (const year of listYears(changedCloses)) {
    const yearCloses = allCloses.filter(
      ({ valueDate }) => getHistoryYear(valueDate) === year,
    );
    transaction.set(
      firestore.doc(`rateHistory/${year}`),
      encodeCloses(groupClosesBySource(yearCloses)),
    );
  }
}

/** Returns the elements of `closes` whose value is absent from or different in `history`. */
export function selectChangedCloses(
  closes: Close[],
  history: ClosesBySource,
): Close[] {
  return closes.filter(
    ({ source, valueDate, valueBs }) => history[source][valueDate] !== valueBs,
  );
}

function listYears(closes: Close[]): string[] {
  return [...new Set(closes.map(({ valueDate }) => getHistoryYear(valueDate)))];
}
