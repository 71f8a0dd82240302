import { getCaracasDay, type Close } from '@morocota/core';
import { logger } from 'firebase-functions';
import type { ServerDependencies } from '../serverDependencies';
import { fetchBcvRates } from './fetchBcvRates';
import { fetchP2pRate } from './fetchP2pRate';
import { getRejectionReason } from './plausibility';
import {
  readStoredRates,
  selectChangedCloses,
  writeStoredRates,
} from './rateStorage';
import { getSnapshotForReading, selectSummarySnapshots } from './snapshots';

type IngestionDependencies = Pick<
  ServerDependencies,
  'firestore' | 'getNow' | 'getRateSourceSettings'
>;

/** Fetches both sources and stores their plausible values. A failed source is logged and keeps its last snapshot. */
export async function ingestRates(
  dependencies: IngestionDependencies,
): Promise<void> {
  const readingsBySource = await Promise.all([
    fetchBcvReadings(dependencies).catch(error => logFailure('BCV', error)),
    fetchP2pReadings(dependencies).catch(error => logFailure('P2P', error)),
  ]);
  await storeReadings(dependencies, readingsBySource.flat());
}

async function fetchBcvReadings({
  getRateSourceSettings,
}: IngestionDependencies): Promise<Close[]> {
  const { valueDate, usdBs, eurBs } = await fetchBcvRates(
    getRateSourceSettings(),
  );
  return [
    { source: 'BCV_USD', valueDate, valueBs: usdBs },
    { source: 'BCV_EUR', valueDate, valueBs: eurBs },
  ];
}

async function fetchP2pReadings({
  getRateSourceSettings,
  getNow,
}: IngestionDependencies): Promise<Close[]> {
  const valueBs = await fetchP2pRate(getRateSourceSettings().p2pUrl);
  return [{ source: 'P2P_USDT', valueDate: getCaracasDay(getNow()), valueBs }];
}

function logFailure(sourceName: string, error: Error): Close[] {
  logger.error(`${sourceName} fetch failed: ${describeError(error)}`);
  return [];
}

/** `fetch` reports every network error as "fetch failed", with the reason in `cause`. */
function describeError(error: Error): string {
  return error.cause
    ? `${error.message} Cause: ${describeError(error.cause as Error)}`
    : error.message;
}

/** Runs in one transaction, so a concurrent run sees the result and only confirms it. */
function storeReadings(
  { firestore, getNow }: IngestionDependencies,
  readings: Close[],
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const { summary, history } = await readStoredRates(
      firestore,
      transaction,
      readings,
    );
    const now = getNow();
    const acceptedReadings = readings.filter(reading => {
      const reason = getRejectionReason(reading, summary.snapshots, now);
      if (reason !== null) {
        logger.error(`${reading.source} value rejected: ${reason}`);
      }
      return reason === null;
    });
    if (acceptedReadings.length === 0) {
      return;
    }
    const fetchedSnapshots = acceptedReadings.map(reading =>
      getSnapshotForReading(reading, summary.snapshots, now),
    );
    for (const snapshot of fetchedSnapshots) {
      transaction.set(firestore.doc(`rateSnapshots/${snapshot.id}`), snapshot);
    }
    const snapshots = selectSummarySnapshots(
      [...summary.snapshots, ...fetchedSnapshots],
      now,
    );
    writeStoredRates(
      firestore,
      transaction,
      { summary: { ...summary, snapshots }, history },
      selectChangedCloses(acceptedReadings, history),
    );
  });
}
