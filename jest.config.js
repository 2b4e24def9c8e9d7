const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@reduxjs',
  '@shopify',
  'csv-parse',
  'd3-',
  'immer',
  'internmap',
  'react-redux',
  'standard-navigation',
  'toastify-react-native',
];

const BABEL = ['babel-jest', { presets: ['babel-preset-expo'] }];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/', '/\\.venv/'],
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': BABEL },
    },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      transform: { '\\.mjs$': BABEL },
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/native-libraries.ts'],
    },
  ],
};
