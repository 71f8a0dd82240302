import { QueryObserver } from '@tanstack/react-query';
import type { Unsubscribe } from '../services/services';
import type { DeviceStatus } from './deviceStatus';
import { createDocumentQuery } from './documents/documentQueries';
import type { UserData } from './userData';

/** Keeps `userData` current until the returned function is called. */
export function startSynchronization(
  userData: UserData,
  { now, isOnline, appStatus }: DeviceStatus,
): Unsubscribe {
  const { userId, queryClient, outbox, rates } = userData;
  const isActive = (): boolean => appStatus.getValue() === 'active';

  function refreshRatesAndDrain(): void {
    outbox.drain();
    if (isActive()) {
      rates.refresh();
    }
  }

  function refreshAll(): void {
    refreshRatesAndDrain();
    if (isActive()) {
      queryClient.invalidateQueries();
    }
  }

  function handleTick(): void {
    refreshRatesAndDrain();
    if (isActive()) {
      queryClient.refetchQueries(
        { type: 'active', predicate: query => query.state.status === 'error' },
        { cancelRefetch: false },
      );
    }
  }

  // Every refresh reads the user document, which also detects a revocation.
  const userObserver = new QueryObserver(
    queryClient,
    createDocumentQuery(userData, 'users', userId),
  );
  const subscriptions = [
    userObserver.subscribe(() => {}),
    now.subscribe(handleTick),
    isOnline.subscribe(() => isOnline.getValue() && refreshAll()),
    appStatus.subscribe(() => isActive() && refreshAll()),
  ];
  refreshRatesAndDrain();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
