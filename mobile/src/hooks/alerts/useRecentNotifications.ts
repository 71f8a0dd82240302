import type { AlertNotification } from '@morocota/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { fetchRecentNotifications } from '../../api/notifications';
import { useCachedQuery } from '../useCachedQuery';
import { useRefetchOnMessage } from './useRefetchOnMessage';

export function useRecentNotifications(): UseQueryResult<AlertNotification[]> {
  const query = useCachedQuery({
    queryKey: ['recentNotifications'],
    fetchData: fetchRecentNotifications,
  });
  useRefetchOnMessage(query.refetch);
  return query;
}
