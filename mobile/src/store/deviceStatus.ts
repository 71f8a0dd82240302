import type { AppStatus, Services, Unsubscribe } from '../services/services';
import { createObservable, type Observable } from './observable';

export type DeviceStatus = {
  /** Changes on each clock tick. */
  now: Observable<Date>;
  isOnline: Observable<boolean>;
  appStatus: Observable<AppStatus>;
  /** Follows the services until the returned function is called. */
  start: () => Unsubscribe;
};

export function createDeviceStatus({
  clock,
  connectivity,
  appState,
}: Pick<Services, 'clock' | 'connectivity' | 'appState'>): DeviceStatus {
  const now = createObservable(clock.getNow());
  const isOnline = createObservable(true);
  const appStatus = createObservable(appState.getStatus());
  return {
    now,
    isOnline,
    appStatus,
    start() {
      appStatus.setValue(appState.getStatus());
      const subscriptions = [
        clock.subscribe(() => now.setValue(new Date(clock.getNow()))),
        connectivity.subscribe(isOnline.setValue),
        appState.subscribe(appStatus.setValue),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
