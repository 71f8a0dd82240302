import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '../api/apiError';
import type { UserConnection } from '../api/userConnection';
import { useUserData } from './useAppData';

type CachedQueryOptions<Data> = {
  queryKey: QueryKey;
  /** Must resolve to JSON, and never to undefined. */
  fetchData: (connection: UserConnection) => Promise<Data>;
  enabled?: boolean;
};

/**
 * A persisted read of data that the phone never writes. After a failed refetch
 * `data` keeps its cached value.
 */
export function useCachedQuery<Data>({
  queryKey,
  fetchData,
  enabled = true,
}: CachedQueryOptions<Data>): UseQueryResult<Data, ApiError> {
  const { connection, persister } = useUserData();
  return useQuery<Data, ApiError>({
    queryKey,
    queryFn: () => fetchData(connection),
    persister: persister.persisterFn,
    enabled,
  });
}
