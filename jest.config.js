const reactNativePreset = require('@react-native/jest-preset');

// These packages publish ES modules or Flow source, so Babel must transform them.
const TRANSFORMED_PACKAGES = [
  '(@react-native[^/]*|@react-navigation|@firebase)/',
  '(react-native[^/]*|lucide-react-native|firebase|d3-color)/',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['/dist/', '/build/'].map(
    directory => `<rootDir>/(dev|functions|mobile)(/.*)?${directory}`,
  ),
};

module.exports = {
  testTimeout: 60_000,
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
