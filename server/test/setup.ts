import { vi } from 'vitest';

// A worker keeps the packages that it has loaded. Each test file evaluates the project's own modules again.
vi.resetModules();
vi.unstubAllEnvs();
vi.useRealTimers();

// A forked reader process inherits execArgv, and runs the TypeScript sources without Vitest's transform.
if (!process.execArgv.includes('tsx')) {
  process.execArgv.push('--import', 'tsx');
}
