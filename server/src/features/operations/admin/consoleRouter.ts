import path from 'node:path';

import express, { Router } from 'express';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../../../admin/dist');

/** Serves the output of `npm run build:admin`. The console routes by URL fragment, so it needs no fallback route. */
export function createConsoleRouter(): Router {
  return Router()
    .use('/admin/assets', express.static(path.join(BUILD_DIRECTORY, 'assets'), { immutable: true, maxAge: '1y' }))
    .use('/admin', express.static(BUILD_DIRECTORY));
}
