// React Native's URL accepts any text, so Firebase would take the functions' region for a custom domain.
import 'react-native-url-polyfill/auto';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { FirebaseClient } from '../../api/firebaseClient';
import { createKeychainBiometricsService } from '../biometrics/createKeychainBiometricsService';
import { createNativePushService } from '../push/createNativePushService';
import type { Services } from '../services';
import { createAppStateService } from './createAppStateService';
import { createChunkedStorage } from './createChunkedStorage';
import { createConnectivityService } from './createConnectivityService';
import { createDeviceService } from './createDeviceService';
import { createSharingService } from './createSharingService';
import { createSystemClock } from './createSystemClock';

type Settings = {
  createFirebase: (authPersistence: Persistence) => FirebaseClient;
  appStoreId: string;
};

/** Call once, while the entry module loads: the push service registers background tasks. */
export function createNativeServices({
  createFirebase,
  appStoreId,
}: Settings): Services {
  const storage = createChunkedStorage(createAsyncStorage('morocota'));
  const firebase = createFirebase(getReactNativePersistence(storage));
  const appState = createAppStateService();
  const clock = createSystemClock(appState);
  const device = createDeviceService(appStoreId);
  return {
    firebase,
    storage,
    appState,
    clock,
    device,
    connectivity: createConnectivityService(appState),
    sharing: createSharingService(),
    clipboard: { copyText: text => Clipboard.setString(text) },
    biometrics: createKeychainBiometricsService(),
    push: createNativePushService({
      firebase,
      storage,
      clock,
      appState,
      device,
    }),
  };
}
