import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/globalSetup.ts',
    setupFiles: 'test/childProcesses.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
