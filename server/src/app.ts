import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.ts';
import { createConsoleRouter } from './features/operations/admin/consoleRouter.ts';
import { createPublicPageRouter } from './features/operations/publicPages/publicPageRouter.ts';
import { createMediaFileRouter } from './features/platform/media/mediaFileRouter.ts';
import { createRequestContext } from './http/context.ts';
import { handleError, rejectUnknownRoute } from './http/errorHandler.ts';
import { createLoadShedder, createRequestQueue, createRequestRateLimiter } from './http/requestLimits.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { createStallTimeout } from './http/stallTimeout.ts';
import { routes } from './routeList.ts';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.settings.trustedProxies);

  app.use(createRequestLogger(dependencies.logger));
  // Pages load same-origin resources only, and upgrading those would break a server that is reached over HTTP.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(createRequestRateLimiter());
  app.use(createRequestQueue());
  app.use(createLoadShedder(dependencies.pool));
  app.use(createStallTimeout());
  app.use(compression());
  app.use(express.json({ limit: '256kb' }));

  for (const { contract, sendResponse } of routes) {
    app[contract.method](contract.path, async (request, response) => {
      await sendResponse(await createRequestContext(dependencies, request, contract.access), request, response);
    });
  }
  app.use(createMediaFileRouter(dependencies));
  app.use(createConsoleRouter());
  app.use(createPublicPageRouter(dependencies));

  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
