import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/globalSetup.ts',
    setupFiles: 'test/setup.ts',
    // A new process for each file would load the server's packages again, which takes longer than most files' tests.
    isolate: false,
    maxWorkers: '100%',
    expect: { poll: { timeout: 10_000 } },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
