const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEV = '(^|/)dev(/|$)';
const MOBILE = '(^|/)mobile(/|$)';
const FUNCTIONS = '@morocota/functions|/functions/src';

/** Forbids imports that match `regexes` in the non-test files under `directory`. */
function restrictImports(directory, regexes) {
  const patterns = regexes.map(regex => ({
    regex,
    message: 'See "Import directions" in docs/architecture.md.',
  }));
  const paths = [
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message:
        'Import lucide-react-native/icons/<name>: the barrel adds 1.6 MB.',
    },
    { name: 'firebase/firestore', message: 'Import firebase/firestore/lite.' },
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

function restrictMobileLayer(layer, forbiddenLayers) {
  const layerRegex = `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`;
  return restrictImports(`mobile/src/${layer}`, [DEV, FUNCTIONS, layerRegex]);
}

const UI_LAYERS = ['app', 'navigation', 'screens'];

module.exports = [
  { ignores: ['**/dist', '**/build', 'mobile/android', 'mobile/ios'] },
  // The preset's Flow block does not load under ESLint 9; no file here uses Flow.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    rules: { 'react/react-in-jsx-scope': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  restrictImports('core/src', [DEV, MOBILE, FUNCTIONS, '^(react|firebase)']),
  restrictImports('functions', [DEV, MOBILE]),
  restrictImports('mobile/src', [DEV, FUNCTIONS]),
  restrictMobileLayer('screens', ['app', 'api', 'store']),
  restrictMobileLayer('hooks', UI_LAYERS),
  restrictMobileLayer('store', [...UI_LAYERS, 'hooks', 'components']),
  restrictMobileLayer('api', [...UI_LAYERS, 'hooks', 'components', 'store']),
  restrictMobileLayer('services', [
    ...UI_LAYERS,
    'hooks',
    'components',
    'store',
  ]),
  restrictMobileLayer('components', [
    ...UI_LAYERS,
    'hooks',
    'store',
    'api',
    'services',
  ]),
];
