import path from 'node:path';

import { type Request, type Response, Router } from 'express';

import type { Dependencies } from '../../../dependencies.ts';
import { createNotFoundError } from '../../../http/apiError.ts';
import { getBaseUrl } from '../../../http/context.ts';
import { createRequestRateLimiter } from '../../../http/requestLimits.ts';
import { renderTemplate } from '../../../templates.ts';
import { isIdPrefix, listIdPrefixes, listPagePaths } from './sitemapQueries.ts';

/** Enough for a crawler to read every file once. */
const SITEMAP_RATE_LIMIT = { name: 'sitemaps', maxCount: 300, windowSeconds: 600 };

/** A sitemap may list only the URLs below its own directory, so every file is at the root. */
export function createSitemapRouter(dependencies: Dependencies): Router {
  const { database, getCurrentTime } = dependencies;
  const limitRate = createRequestRateLimiter(SITEMAP_RATE_LIMIT);
  const router = Router();

  function sendFile(request: Request, response: Response, templateName: string, paths: string[] = []): void {
    const body = renderTemplate(templateName, { baseUrl: getBaseUrl(dependencies, request), paths });
    response.type(path.extname(request.path)).set('Cache-Control', 'public, max-age=3600').send(body);
  }

  router.get('/robots.txt', (request, response) => sendFile(request, response, 'robots'));

  router.get('/sitemap.xml', limitRate, async (request, response) => {
    const idPrefixes = await listIdPrefixes(database, getCurrentTime());
    const filePaths = ['start', ...idPrefixes].map(name => `/sitemap-${name}.xml`);
    sendFile(request, response, 'sitemapIndex', filePaths);
  });

  router.get('/sitemap-start.xml', (request, response) => sendFile(request, response, 'sitemap', ['/']));

  router.get('/sitemap-:idPrefix.xml', limitRate, async (request, response) => {
    const idPrefix = String(request.params.idPrefix);
    if (!isIdPrefix(idPrefix)) {
      throw createNotFoundError('Sitemap', idPrefix);
    }
    sendFile(request, response, 'sitemap', await listPagePaths(database, idPrefix, getCurrentTime()));
  });

  return router;
}
