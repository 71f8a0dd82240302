import type { AppStatus } from '../services/services';
import { useAppData } from './useAppData';
import { useObservable } from './useObservable';

export function useAppStatus(): AppStatus {
  return useObservable(useAppData().deviceStatus.appStatus);
}
