import { MINUTE_MS } from '@morocota/core';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import type { KeyValueStorage } from '../services/services';

export type QueryPersister = ReturnType<
  typeof experimental_createQueryPersister<string>
>;

const QUERY_FORMAT_VERSION = '1';

// React Query's focus and online managers are global, and the connectivity
// service can report offline wrongly. startSynchronization refetches instead.
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: false,
        staleTime: 5 * MINUTE_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

/** Stores each query under its own key, and restores it on first use. */
export function createQueryPersister(storage: KeyValueStorage): QueryPersister {
  return experimental_createQueryPersister<string>({
    prefix: 'query',
    buster: QUERY_FORMAT_VERSION,
    maxAge: Infinity,
    // The persister does not handle storage failures; the server has the data.
    storage: {
      getItem: key => storage.getItem(key).catch(() => null),
      setItem: (key, value) => storage.setItem(key, value).catch(() => {}),
      removeItem: key => storage.removeItem(key).catch(() => {}),
    },
  });
}
