import { httpsCallable } from 'firebase/functions';
import { NativeModules } from 'react-native';
import { createFirebaseClient } from '../../api/firebaseClient';

jest.mock('@notifee/react-native', () => ({
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
  cancelDisplayedNotifications: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-background-fetch', () => ({
  registerHeadlessTask: jest.fn(),
  stop: async () => true,
}));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-keychain', () => ({
  BIOMETRY_TYPE: {},
  ERROR_CODE: {},
}));
NativeModules.SettingsManager = { getConstants: () => ({ settings: {} }) };
// The system clock's timer would outlive the test.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

test("a callable is sent to its region under React Native's URL class", async () => {
  // eslint-disable-next-line @react-native/no-deep-imports -- URL has no top-level export.
  globalThis.URL = require('react-native/Libraries/Blob/URL').URL;
  const fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(Response.json({ result: null }));
  const { firebase } = require('./createNativeServices').createNativeServices({
    createFirebase: authPersistence =>
      createFirebaseClient({
        options: { projectId: 'demo-url', apiKey: 'key' },
        functionsRegion: 'us-east1',
        authPersistence,
      }),
    appStoreId: '1',
  });

  await httpsCallable(firebase.functions, 'requestLogin')();

  expect(fetchMock.mock.calls[0][0]).toBe(
    'https://us-east1-demo-url.cloudfunctions.net/requestLogin',
  );
});
