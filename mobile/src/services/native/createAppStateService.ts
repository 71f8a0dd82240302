import { AppState, type AppStateStatus } from 'react-native';
import type { AppStateService, AppStatus } from '../services';

export function createAppStateService(): AppStateService {
  return {
    getStatus: () => toAppStatus(AppState.currentState),
    subscribe: listener => {
      const subscription = AppState.addEventListener('change', state =>
        listener(toAppStatus(state)),
      );
      return () => subscription.remove();
    },
  };
}

function toAppStatus(state: AppStateStatus): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}
