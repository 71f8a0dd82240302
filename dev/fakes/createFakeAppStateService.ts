import type {
  AppStateService,
  AppStatus,
} from '../../mobile/src/services/services';
import { createObservable } from './createObservable';

export type FakeAppStateService = AppStateService & {
  setStatus: (status: AppStatus) => void;
};

export function createFakeAppStateService(): FakeAppStateService {
  const status = createObservable<AppStatus>('active');
  return {
    getStatus: status.get,
    subscribe: status.subscribe,
    setStatus: status.set,
  };
}
