import MockNativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore/lite';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

// Firestore logs each failed request, also those that the end of a test cuts off.
setLogLevel('silent');

// A dropdown opens only after its position is measured.
MockNativeMethods.measureInWindow.mockImplementation(callback =>
  callback(16, 100, 358, 48),
);

// Responses from the emulators update the app outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
