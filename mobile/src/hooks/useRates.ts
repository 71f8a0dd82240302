import {
  getCurrentRates,
  type CurrentRates,
  type RateSummary,
} from '@morocota/core';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  RATES_QUERY_KEY,
  type CachedRates,
  type RateRefreshResult,
} from '../store/rateCache';
import { hasLastFetchFailed } from './hasLastFetchFailed';
import { useUserData } from './useAppData';
import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';

type RatesResult = {
  summary: RateSummary | null;
  /** The same object until one of its values changes. */
  rates: CurrentRates;
  now: Date;
  /** No rates are cached, and the first fetch has not finished. */
  isLoading: boolean;
  /** The device reports no connection, or the last fetch failed. */
  isOffline: boolean;
  refresh: () => Promise<RateRefreshResult>;
};

const NO_RATES: CurrentRates = {
  BCV_USD: null,
  BCV_EUR: null,
  P2P_USDT: null,
  AVG: null,
};

export function useRates(): RatesResult {
  const rateCache = useUserData().rates;
  const now = useNow();
  const isOnline = useIsOnline();
  const selectRates = useCallback(
    ({ summary }: CachedRates) => ({
      summary,
      rates: getCurrentRates(summary?.snapshots ?? [], now),
    }),
    [now],
  );
  // Only rateCache.refresh fetches, since it enforces the five-minute minimum.
  const query = useQuery({
    queryKey: RATES_QUERY_KEY,
    queryFn: rateCache.fetchRates,
    enabled: false,
    select: selectRates,
  });
  const { data } = query;
  const hasFailed = hasLastFetchFailed(query);
  return {
    summary: data?.summary ?? null,
    rates: data?.rates ?? NO_RATES,
    now,
    isLoading: data === undefined && !hasFailed,
    isOffline: !isOnline || hasFailed,
    refresh: rateCache.refresh,
  };
}
