import { createRequire } from 'node:module';
import path from 'node:path';

import express, { Router } from 'express';

import type { Dependencies } from '../../../dependencies.ts';
import { createLegalPageRouter } from './legalPageRouter.ts';
import { createSharePageRouter } from './sharePageRouter.ts';

const STATIC_DIRECTORY = path.join(import.meta.dirname, '../../../../public');
const FONT_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('@fontsource/ibm-plex-sans-arabic'));

/** Everything that a browser or a crawler requests, except media files and the console. */
export function createPublicPageRouter(dependencies: Dependencies): Router {
  return Router()
    .use('/static/font', express.static(FONT_DIRECTORY, { maxAge: '30d' }))
    .use('/static', express.static(STATIC_DIRECTORY))
    .use(createSharePageRouter(dependencies))
    .use(createLegalPageRouter(dependencies));
}
