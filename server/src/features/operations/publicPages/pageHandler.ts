import type { Request, RequestHandler } from 'express';
import { z } from 'zod';

import { VISITOR } from '../../../actor.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../../http/apiError.ts';
import { createRequestContext, type RequestContext } from '../../../http/context.ts';
import { renderTemplate } from '../../../templates.ts';
import { markTextDirection } from '../../../textDirection.ts';
import { ICONS } from './icons.ts';
import { getPageLocale, type PageLocale } from './pageLocale.ts';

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

/**
 * Renders `templateName` with the locale and the result of `loadVariables`, which always runs as a visitor. A
 * `not_found` error gives the 404 page.
 */
export function createPageHandler(
  dependencies: Dependencies,
  templateName: string,
  loadVariables: VariableLoader = () => ({}),
): RequestHandler {
  return async (request, response) => {
    const locale = getPageLocale(request);
    const requestContext = await createRequestContext(dependencies, request, 'public');
    const context = { ...requestContext, ...locale, user: null, actor: VISITOR };
    const { baseUrl } = context;
    const commonVariables = { ...locale, baseUrl, pageUrl: baseUrl + request.path, icons: ICONS, markTextDirection };

    response.vary('Accept-Language');
    try {
      response.send(renderTemplate(templateName, { ...commonVariables, ...(await loadVariables(context, request)) }));
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'not_found')) {
        throw error;
      }
      response.status(404).send(renderTemplate('notFoundPage', commonVariables));
    }
  };
}
