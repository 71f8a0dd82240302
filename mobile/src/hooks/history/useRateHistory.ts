import {
  createEmptyCloses,
  getCaracasDay,
  getRangeStartDay,
  getRateSeries,
  listRangeYears,
  mergeCloses,
  type ClosesBySource,
  type HistoryRange,
  type RateKey,
  type RatePoint,
} from '@morocota/core';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { fetchYearCloses } from '../../api/rateHistory';
import { hasLastFetchFailed } from '../hasLastFetchFailed';
import { useUserData } from '../useAppData';
import { useCachedQuery } from '../useCachedQuery';
import { useRates } from '../useRates';

export type RateHistory = {
  status: 'loading' | 'failed' | 'loaded';
  /** Empty unless `status` is `loaded`: a partial range would give wrong statistics. */
  series: RatePoint[];
  isStale: boolean;
  isOffline: boolean;
  retry: () => Promise<unknown>;
};

type YearCloses = {
  /** Null when the year is needed and not loaded. */
  closes: ClosesBySource | null;
  hasFailed: boolean;
  retry: () => Promise<unknown>;
};

const NO_CLOSES = createEmptyCloses();
const NO_POINTS: RatePoint[] = [];

/** Combines the summary's recent closes with at most two `rateHistory` documents. */
export function useRateHistory(
  rateKey: RateKey,
  range: HistoryRange,
): RateHistory {
  const { summary, rates, now, isLoading, isOffline, refresh } = useRates();
  const today = getCaracasDay(now);
  const [firstYear = null, secondYear = null] = listRangeYears(range, today);
  const first = useYearCloses(firstYear);
  const second = useYearCloses(secondYear);
  useRestoredYears(today);

  const series = useMemo(() => {
    if (!summary || !first.closes || !second.closes) {
      return null;
    }
    const closes = mergeCloses([first.closes, second.closes, summary.closes]);
    return getRateSeries(
      rateKey,
      closes,
      rates,
      getRangeStartDay(range, today),
    );
  }, [summary, first.closes, second.closes, rates, rateKey, range, today]);

  const hasFailed = first.hasFailed || second.hasFailed;
  const missingStatus =
    hasFailed || (!summary && !isLoading) ? 'failed' : 'loading';
  return {
    status: series ? 'loaded' : missingStatus,
    series: series ?? NO_POINTS,
    isStale: rates[rateKey]?.isStale ?? false,
    isOffline: isOffline || hasFailed,
    retry: () => Promise.all([refresh(), first.retry(), second.retry()]),
  };
}

/** A null `year` is not needed: it has no closes and costs no read. */
function useYearCloses(year: string | null): YearCloses {
  const query = useCachedQuery({
    queryKey: getYearQueryKey(year),
    fetchData: connection => fetchYearCloses(connection, String(year)),
    enabled: year !== null,
  });
  const hasFailed = hasLastFetchFailed(query);
  return {
    closes: year === null ? NO_CLOSES : (query.data ?? null),
    hasFailed,
    retry: async () => hasFailed && query.refetch(),
  };
}

/** Restores the stored years ahead of use, so a long range opens without a placeholder. */
function useRestoredYears(today: string): void {
  const { persister, queryClient } = useUserData();
  useEffect(() => {
    listRangeYears('1Y', today).forEach(async year => {
      const queryKey = getYearQueryKey(year);
      const closes = await persister.retrieveQuery<ClosesBySource>(
        hashKey(queryKey),
      );
      if (queryClient.getQueryData(queryKey) === undefined) {
        // `updatedAt: 0` makes the query refetch when a range first needs it.
        queryClient.setQueryData(queryKey, closes, { updatedAt: 0 });
      }
    });
  }, [persister, queryClient, today]);
}

function getYearQueryKey(year: string | null): (string | null)[] {
  return ['rateHistory', year];
}
