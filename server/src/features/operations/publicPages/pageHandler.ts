import type { ErrorRequestHandler, Request, RequestHandler } from 'express';
import { z } from 'zod';

import { VISITOR } from '../../../actor.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { createNotFoundError } from '../../../http/apiError.ts';
import { createRequestContext, getBaseUrl, type RequestContext } from '../../../http/context.ts';
import { startErrorResponse } from '../../../http/errorHandler.ts';
import { renderTemplate } from '../../../templates.ts';
import { markTextDirection } from '../../../textDirection.ts';
import { ICONS } from './icons.ts';
import { getPageLocale, type PageLocale } from './pageLocale.ts';

/** Short, because a page says whether a store is open, and hidden content must leave the caches. */
const PAGE_CACHE_CONTROL = 'public, max-age=60';

export type PageContext = RequestContext & PageLocale;

type VariableLoader = (context: PageContext, request: Request) => object | Promise<object>;

/** Throws `not_found` unless the route's `:id` is a UUID. */
export function getIdParameter({ params }: Request): string {
  const id = z.uuid().safeParse(params.id).data;
  if (!id) {
    throw createNotFoundError('Page', String(params.id));
  }
  return id;
}

function renderPage(dependencies: Dependencies, request: Request, templateName: string, variables = {}): string {
  const baseUrl = getBaseUrl(dependencies, request);
  const { appStoreUrl, googlePlayUrl } = dependencies.settings.apps;

  return renderTemplate(templateName, {
    ...getPageLocale(request),
    baseUrl,
    pageUrl: baseUrl + request.path,
    appStoreUrl,
    googlePlayUrl,
    isAppDownloadable: Boolean(appStoreUrl ?? googlePlayUrl),
    icons: ICONS,
    markTextDirection,
    ...variables,
  });
}

/** Renders `templateName` with the locale and the result of `loadVariables`, which always runs as a visitor. */
export function createPageHandler(
  dependencies: Dependencies,
  templateName: string,
  loadVariables: VariableLoader = () => ({}),
): RequestHandler {
  return async (request, response) => {
    const requestContext = await createRequestContext(dependencies, request, 'public');
    const context = { ...requestContext, ...getPageLocale(request), user: null, actor: VISITOR };
    const html = renderPage(dependencies, request, templateName, await loadVariables(context, request));
    response.vary('Accept-Language').set('Cache-Control', PAGE_CACHE_CONTROL).send(html);
  };
}

export function createPageErrorHandler(dependencies: Dependencies): ErrorRequestHandler {
  return (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { code } = startErrorResponse(error, request, response);
    const templateName = code === 'not_found' || code === 'malformed_request' ? 'notFoundPage' : 'errorPage';
    response.set('Cache-Control', 'no-store').send(renderPage(dependencies, request, templateName));
  };
}
