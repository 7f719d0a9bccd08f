const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@exodus/bytes',
  '@sayem314',
  '@notifee',
  'd3-',
  'encoding-sniffer',
  'geodesy',
  'internmap',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.js'],
  testTimeout: 120_000,
  transform: {
    '^(?!.*(/node_modules/|\\.test\\.)).*/src/.*\\.tsx?$':
      '<rootDir>/test/inlineRequiresTransformer.js',
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};
