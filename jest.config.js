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
  // A worker's heap grows with each file, and Jest kills a worker that takes over 500 ms to exit.
  workerIdleMemoryLimit: '512MB',
  // The first render in a file transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
