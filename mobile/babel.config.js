const { devDependencies } = require('../package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without the version, Babel copies its newer helpers into every module.
      { enableBabelRuntime: devDependencies['@babel/runtime'] },
    ],
  ],
  plugins: [
    // The dropdown imports debounce from lodash's root, and Metro does not tree-shake.
    ['transform-imports', { lodash: { transform: 'lodash/${member}' } }],
    'react-native-worklets/plugin',
  ],
};
