const reactNativePreset = require('@react-native/jest-preset');

// These packages publish ES modules or Flow source, so Babel must transform them.
const TRANSFORMED_PACKAGES = [
  '(@react-native[^/]*|@react-navigation|@firebase|@notifee)/',
  '(react-native[^/]*|lucide-react-native|firebase|d3-color|uuid)/',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['/dist/', '/build/'].map(
    directory => `<rootDir>/(dev|functions|mobile)(/.*)?${directory}`,
  ),
};

module.exports = {
  testTimeout: 60_000,
  // Whole-app tests share the rate documents, so files run one at a time.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/browser/'],
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpReactNative.ts'],
      transform: { ...reactNativePreset.transform, '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ],
    },
    {
      ...sharedOptions,
      displayName: 'browser',
      testMatch: ['<rootDir>/tests/browser/**/*.test.ts'],
    },
  ],
};
