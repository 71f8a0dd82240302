import {
  decodeRateSummary,
  MINUTE_MS,
  RATE_SUMMARY_PATH,
  type RateSummary,
  type RateSummaryDocument,
} from '@morocota/core';
import { hashKey, type QueryClient } from '@tanstack/react-query';
import { fetchDocument } from '../api/documents';
import type { UserConnection } from '../api/userConnection';
import type { QueryPersister } from './queryCache';

export type CachedRates = {
  /** Null until the server has fetched a rate. */
  summary: RateSummary | null;
  requestedAt: string;
};

export type RateRefreshResult = 'refreshed' | 'upToDate' | 'failed';

export type RateCache = {
  restore: () => Promise<void>;
  /** Fetches unless a fetch has succeeded in the last five minutes. */
  refresh: () => Promise<RateRefreshResult>;
  fetchRates: () => Promise<CachedRates>;
};

type RateCacheSettings = {
  connection: UserConnection;
  queryClient: QueryClient;
  persister: QueryPersister;
  getNow: () => Date;
};

export const RATES_QUERY_KEY = ['rates'];

const MIN_FETCH_INTERVAL_MS = 5 * MINUTE_MS;

export function createRateCache({
  connection,
  queryClient,
  persister,
  getNow,
}: RateCacheSettings): RateCache {
  async function fetchRates(): Promise<CachedRates> {
    // In whole seconds, or timer jitter could make the fifth minute tick too early.
    const requestedAt = new Date(
      Math.floor(getNow().getTime() / 1000) * 1000,
    ).toISOString();
    const document = await fetchDocument<RateSummaryDocument>(
      connection,
      RATE_SUMMARY_PATH,
    );
    return { summary: document && decodeRateSummary(document), requestedAt };
  }

  function isUpToDate(): boolean {
    const cached = queryClient.getQueryData<CachedRates>(RATES_QUERY_KEY);
    if (!cached?.summary) {
      return false;
    }
    // The age is negative after the user sets the clock back.
    const ageMs = getNow().getTime() - Date.parse(cached.requestedAt);
    return ageMs >= 0 && ageMs < MIN_FETCH_INTERVAL_MS;
  }

  return {
    fetchRates,

    async restore() {
      const cached = await persister.retrieveQuery<CachedRates>(
        hashKey(RATES_QUERY_KEY),
      );
      queryClient.setQueryData(RATES_QUERY_KEY, cached);
    },

    async refresh() {
      if (isUpToDate()) {
        return 'upToDate';
      }
      try {
        await queryClient.fetchQuery({
          queryKey: RATES_QUERY_KEY,
          queryFn: fetchRates,
          staleTime: 0,
        });
      } catch {
        return 'failed';
      }
      await persister.persistQueryByKey(RATES_QUERY_KEY, queryClient);
      return 'refreshed';
    },
  };
}
