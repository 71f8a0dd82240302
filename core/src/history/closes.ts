import { createEmptyCloses } from '../rates/rateDocuments';
import {
  RATE_SOURCES,
  type ClosesBySource,
  type RateSource,
} from '../rates/rateTypes';

export type Close = { source: RateSource; valueDate: string; valueBs: number };

/** Number of closes per source in `rateSummaries/latest`. */
export const SUMMARY_CLOSE_COUNT = 30;

/** A close in a later element of `closesList` replaces one of the same value date. */
export function mergeCloses(closesList: ClosesBySource[]): ClosesBySource {
  const mergedCloses = createEmptyCloses();
  for (const source of RATE_SOURCES) {
    Object.assign(
      mergedCloses[source],
      ...closesList.map(closes => closes[source]),
    );
  }
  return mergedCloses;
}

export function listCloses(closes: ClosesBySource): Close[] {
  return RATE_SOURCES.flatMap(source =>
    Object.entries(closes[source]).map(([valueDate, valueBs]) => ({
      source,
      valueDate,
      valueBs,
    })),
  );
}

export function groupClosesBySource(closes: Close[]): ClosesBySource {
  const closesBySource = createEmptyCloses();
  for (const { source, valueDate, valueBs } of closes) {
    closesBySource[source][valueDate] = valueBs;
  }
  return closesBySource;
}

/** Keeps the SUMMARY_CLOSE_COUNT latest closes of each source. */
export function selectSummaryCloses(closes: ClosesBySource): ClosesBySource {
  const summaryCloses = createEmptyCloses();
  for (const source of RATE_SOURCES) {
    summaryCloses[source] = Object.fromEntries(
      Object.entries(closes[source])
        .sort(([firstDay], [secondDay]) => (firstDay < secondDay ? -1 : 1))
        .slice(-SUMMARY_CLOSE_COUNT),
    );
  }
  return summaryCloses;
}

/** Returns the ID of the `rateHistory` document that holds `day`. */
export function getHistoryYear(day: string): string {
  return day.slice(0, 4);
}
