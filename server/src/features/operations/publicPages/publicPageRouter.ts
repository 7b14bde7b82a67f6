import { createRequire } from 'node:module';
import path from 'node:path';

import express, { type NextFunction, type Request, type Response, Router } from 'express';

import type { Dependencies } from '../../../dependencies.ts';
import { rejectUnknownRoute } from '../../../http/errorHandler.ts';
import { createAppLinkRouter } from './appLinkRouter.ts';
import { CATEGORIES } from './categories.ts';
import { createLegalPageRouter } from './legalPageRouter.ts';
import { createPageErrorHandler, createPageHandler } from './pageHandler.ts';
import { createSharePageRouter } from './sharePageRouter.ts';
import { createSitemapRouter } from './sitemapRouter.ts';

const STATIC_DIRECTORY = path.join(import.meta.dirname, '../../../../public');
const FONT_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('@fontsource/ibm-plex-sans-arabic'));

/** A client that does not prefer HTML continues to the API's JSON error. */
function rejectUnknownPage(request: Request, _response: Response, next: NextFunction): void {
  if (request.accepts('json', 'html') === 'html') {
    rejectUnknownRoute(request);
  }
  next();
}

/** Everything that a browser or a crawler requests, except media files and the console. Mount it after all routes. */
export function createPublicPageRouter(dependencies: Dependencies): Router {
  return Router()
    .use('/static/font', express.static(FONT_DIRECTORY, { maxAge: '30d' }))
    .use('/static', express.static(STATIC_DIRECTORY))
    .get(
      '/',
      createPageHandler(dependencies, 'startPage', () => ({ categories: CATEGORIES })),
    )
    .get('/redeem', createPageHandler(dependencies, 'redeemPage'))
    .use(createSharePageRouter(dependencies))
    .use(createLegalPageRouter(dependencies))
    .use(createSitemapRouter(dependencies))
    .use(createAppLinkRouter(dependencies))
    .use(rejectUnknownPage)
    .use(createPageErrorHandler(dependencies));
}
