import NetInfo from '@react-native-community/netinfo';
import type { AppStateService, ConnectivityService } from '../services';

export function createConnectivityService(
  appState: AppStateService,
): ConnectivityService {
  // The default reachability check polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // A network change that happens in the background is not always delivered.
  appState.subscribe(status => {
    if (status === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    // isConnected is null while unknown, which must not show the offline banner.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
