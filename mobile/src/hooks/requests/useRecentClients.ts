import { listRecentClients, type Client } from '@morocota/core';
import { useMemo } from 'react';
import { useRecentRequests } from './useRecentRequests';

export function useRecentClients(): Client[] {
  const { requests } = useRecentRequests();
  return useMemo(() => listRecentClients(requests), [requests]);
}
