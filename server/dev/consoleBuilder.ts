import { exec } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import type { RequestHandler } from 'express';

const PACKAGE_DIRECTORY = path.join(import.meta.dirname, '..');

/** Builds the admin console on the first request for its page, so that the build adds nothing to start-up. */
export function createConsoleBuilder(): RequestHandler {
  let build: Promise<unknown> | undefined;

  return async (_request, _response, next) => {
    build ??= promisify(exec)('npm run build:admin', { cwd: PACKAGE_DIRECTORY });
    try {
      await build;
    } catch (error) {
      build = undefined;
      throw error;
    }
    next();
  };
}
