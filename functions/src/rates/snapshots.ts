import {
  getCaracasDay,
  listNewestPerValueDate,
  RATE_SOURCES,
  type Close,
  type RateSnapshot,
} from '@morocota/core';

/** The second lets a phone whose clock is behind still find its day's rate. */
const MIN_SUMMARY_SNAPSHOT_COUNT = 2;

/** Returns the snapshot that `reading` confirms, with `fetchedAt` advanced, or a new one. */
export function getSnapshotForReading(
  reading: Close,
  snapshots: RateSnapshot[],
  now: Date,
): RateSnapshot {
  const fetchedAt = now.toISOString();
  const confirmedSnapshot = snapshots.find(
    ({ source, valueDate, valueBs }) =>
      source === reading.source &&
      valueDate === reading.valueDate &&
      valueBs === reading.valueBs,
  );
  // Neither source states a publication time, so it is the time of the first fetch.
  return confirmedSnapshot
    ? { ...confirmedSnapshot, fetchedAt }
    : {
        id: `${reading.source}_${fetchedAt}`,
        ...reading,
        publishedAt: fetchedAt,
        fetchedAt,
      };
}

/** Keeps, per source, the latest value dates and every value date that is not past. */
export function selectSummarySnapshots(
  snapshots: RateSnapshot[],
  now: Date,
): RateSnapshot[] {
  const today = getCaracasDay(now);
  return RATE_SOURCES.flatMap(source =>
    listNewestPerValueDate(
      snapshots.filter(snapshot => snapshot.source === source),
    ).filter(
      ({ valueDate }, index, timeline) =>
        valueDate >= today ||
        index >= timeline.length - MIN_SUMMARY_SNAPSHOT_COUNT,
    ),
  );
}
