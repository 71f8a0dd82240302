import { listRecentClients, type Client } from '@morocota/core';
import { useDeferredValue, useMemo } from 'react';
import { useRecentRequests } from './useRecentRequests';

export function useRecentClients(): Client[] {
  const recent = useRecentRequests({ isCacheSufficient: true });
  // Suggestions can wait, so a save does not sort every request before it finishes.
  const requests = useDeferredValue(recent.requests);
  return useMemo(() => listRecentClients(requests), [requests]);
}
