const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
  'standard-navigation',
];

// The tests' fixed time is a Friday noon in this time zone.
process.env.TZ = 'UTC';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/build/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  fakeTimers: { enableGlobally: true },
  clearMocks: true,
  maxWorkers: '100%',
  // V8 retains a finished file's modules for two more major collections (--retain-maps-for-n-gc), so a worker grows to
  // about 1 GB. Its exit time grows with its size, and on a busy machine passes the 500 ms after which Jest reports a
  // leak. A restart at this limit makes that less likely.
  workerIdleMemoryLimit: '512MB',
  // The first render in a file transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
