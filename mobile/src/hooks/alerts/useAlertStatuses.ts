import {
  getAlertStatus,
  type AlertSetting,
  type AlertState,
  type AlertStatus,
  type RateKey,
} from '@morocota/core';
import { useEffect } from 'react';
import { fetchOwnedDocuments } from '../../api/documents';
import { useCachedQuery } from '../useCachedQuery';
import { useRates } from '../useRates';
import { useRefetchOnMessage } from './useRefetchOnMessage';

// A trigger updates the state some time after its setting, longer on a cold start.
const REFETCH_DELAYS_MS = [1_000, 5_000, 20_000];

/** Returns a getter of each alert's status. A change of `settings` refetches them. */
export function useAlertStatuses(
  settings: AlertSetting[],
): (source: RateKey) => AlertStatus {
  const { summary, now } = useRates();
  const { data: states = [], refetch } = useCachedQuery({
    queryKey: ['alertStates'],
    fetchData: connection =>
      fetchOwnedDocuments<AlertState>(connection, {
        collection: 'alertStates',
      }),
  });

  useRefetchOnMessage(refetch);
  useEffect(() => {
    const timers = REFETCH_DELAYS_MS.map(delayMs =>
      setTimeout(() => refetch({ cancelRefetch: false }), delayMs),
    );
    return () => timers.forEach(clearTimeout);
  }, [settings, refetch]);

  return source =>
    getAlertStatus(
      source,
      states.find(state => state.source === source) ?? null,
      summary?.snapshots ?? [],
      now,
    );
}
