import type { ConnectivityService } from '../../mobile/src/services/services';
import { createObservable } from './createObservable';

export type FakeConnectivityService = ConnectivityService & {
  /** Changes only what the OS reports; requests are not affected. */
  setIsOnline: (isOnline: boolean) => void;
};

export function createFakeConnectivityService(): FakeConnectivityService {
  const isOnline = createObservable(true);
  return {
    subscribe: listener => {
      listener(isOnline.get());
      return isOnline.subscribe(listener);
    },
    setIsOnline: isOnline.set,
  };
}
