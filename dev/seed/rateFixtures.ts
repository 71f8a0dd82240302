import {
  createEmptyCloses,
  encodeCloses,
  encodeRateSummary,
  getCaracasDay,
  getHistoryYear,
  groupClosesBySource,
  listCloses,
  mergeCloses,
  RATE_SOURCES,
  selectSummaryCloses,
  type ClosesBySource,
  type Instant,
  type RateSnapshot,
  type RateSource,
} from '@morocota/core';
import type { DocumentsByPath } from '../network/firestoreJson';

export type RateValues = Partial<Record<RateSource, number>>;
/** The server's rates. `history` need not repeat the snapshots' values. */
export type RateFixture = {
  snapshots: RateSnapshot[];
  history?: ClosesBySource;
};

/** Returns one snapshot for each source in `values`. */
export function createSnapshots(
  values: RateValues,
  fetchedAt: Instant,
  valueDate = getCaracasDay(fetchedAt),
): RateSnapshot[] {
  const instant = new Date(fetchedAt).toISOString();
  return RATE_SOURCES.flatMap(source => {
    const valueBs = values[source];
    const id = `${source}_${valueDate}_${valueBs}`;
    return valueBs === undefined
      ? []
      : {
          id,
          source,
          valueBs,
          valueDate,
          publishedAt: instant,
          fetchedAt: instant,
        };
  });
}

/** Returns the summary and the history of `now`'s year and of the year before. */
export function createRateDocuments(
  { snapshots, history = createEmptyCloses() }: RateFixture,
  now: Date,
): DocumentsByPath {
  const closes = mergeCloses([history, groupClosesBySource(snapshots)]);
  const documents: DocumentsByPath = {
    'rateSummaries/latest':
      snapshots.length === 0
        ? null
        : encodeRateSummary({ snapshots, closes: selectSummaryCloses(closes) }),
  };
  const currentYear = Number(getHistoryYear(getCaracasDay(now)));
  for (const year of [currentYear - 1, currentYear].map(String)) {
    const yearCloses = listCloses(closes).filter(
      ({ valueDate }) => getHistoryYear(valueDate) === year,
    );
    documents[`rateHistory/${year}`] =
      yearCloses.length === 0
        ? null
        : encodeCloses(groupClosesBySource(yearCloses));
  }
  return documents;
}
