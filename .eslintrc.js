/** Each layer of src/ and the layers that it must not import. */
const FORBIDDEN_LAYERS = {
  features: ['app', 'platform'],
  core: ['app', 'features', 'platform'],
  store: ['app', 'features', 'core', 'platform'],
  shared: ['app', 'features', 'core', 'store', 'platform'],
  platform: ['app', 'features', 'core', 'store'],
  app: ['platform'],
};

const FEATURE_NAMES = require('node:fs').readdirSync(`${__dirname}/src/features`);

const DEVICE_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@sayem314/*',
  'react-native-background-*',
  'react-native-config',
  'react-native-device-info',
  'react-native-fs',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-sensors',
  'react-native-share',
  'react-native-sound',
  'react-native-view-shot',
  'react-native-vision-camera',
  'react-native-watch-connectivity',
];

const TEST_FILES = ['**/*.test.*', 'test/**'];

const importZones = [
  ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map(forbiddenLayer => `./src/${forbiddenLayer}`),
  })),
  ...FEATURE_NAMES.map(name => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`],
  })),
  { target: ['./src', './index.js'], from: ['./dev', './test'] },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['out/', 'server/', 'src/shared/api/generated/'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
  rules: {
    'react/react-in-jsx-scope': 'off',
    '@typescript-eslint/no-explicit-any': 'error',
  },
  overrides: [
    {
      files: ['src/**', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': ['error', { zones: importZones }],
        'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/platform/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: DEVICE_LIBRARIES }] },
    },
    { files: TEST_FILES, env: { jest: true } },
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
  ],
};
