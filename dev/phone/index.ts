import { Platform } from 'react-native';
import { isEmulatorSync } from 'react-native-device-info';
import { registerApp } from '../../mobile/src/app/registerApp';
import { createNativeServices } from '../../mobile/src/services/native/createNativeServices';
import { createEmulatorClient } from '../createEmulatorClient';
import { LOOPBACK_HOST } from '../settings';

/** The Android emulator's alias for the computer's loopback interface. */
const ANDROID_EMULATOR_HOST = '10.0.2.2';

// The iOS simulator shares the computer's loopback; an Android phone reaches it through `adb reverse`.
const host =
  Platform.OS === 'android' && isEmulatorSync()
    ? ANDROID_EMULATOR_HOST
    : LOOPBACK_HOST;

registerApp(
  createNativeServices({
    createFirebase: authPersistence =>
      createEmulatorClient({ authPersistence, host }),
    appStoreId: '0',
  }),
);
