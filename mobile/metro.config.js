const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core, dev and the hoisted node_modules are outside this package.
  watchFolders: [path.resolve(__dirname, '..')],
  resolver: {
    // A package that is both imported and required would be bundled twice, as
    // ESM and as CommonJS. This selects its CommonJS build, as Jest does.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, isESMImport: false },
        moduleName,
        platform,
      ),
  },
});
