const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core, dev and the hoisted node_modules are outside this package.
  watchFolders: [path.resolve(__dirname, '..')],
});
