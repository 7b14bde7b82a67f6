import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL, USES_RUNNING_SERVERS } from './e2e/support/servers';

const serverOptions = {
  reuseExistingServer: USES_RUNNING_SERVERS,
  timeout: 600_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
} as const;

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      ...serverOptions,
      command: 'node --import tsx dev/temporaryMain.ts',
      cwd: 'server',
      env: { PORT: API_PORT, HOST: '127.0.0.1', SEED_DEMO_DATA: 'true' },
      url: `${API_URL}/health`,
    },
    // Waiting for the bundle's URL builds the bundle before the first test.
    {
      ...serverOptions,
      command: `npx metro serve --config dev/preview/metro.config.js --port ${PREVIEW_PORT}`,
      url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web`,
    },
  ],
});
