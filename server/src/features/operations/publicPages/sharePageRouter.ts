import { Router } from 'express';
import { z } from 'zod';

import { VISITOR } from '../../../actor.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/apiError.ts';
import { createRequestContext, type RequestContext } from '../../../http/context.ts';
import { renderTemplate } from '../../../templates.ts';
import { markTextDirection } from '../../../textDirection.ts';
import { getPageLocale, type PageStrings } from './pageLocale.ts';
import { CONTENT_LOADERS, type ContentLoader, type SharedContent } from './sharedContent.ts';

async function findPublicContent(
  context: RequestContext,
  loadContent: ContentLoader,
  id: string,
  strings: PageStrings,
): Promise<SharedContent | undefined> {
  if (!z.uuid().safeParse(id).success) {
    return undefined;
  }
  try {
    return await loadContent({ ...context, user: null, actor: VISITOR }, id, strings);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_found') {
      return undefined;
    }
    throw error;
  }
}

/** The text of a link preview: the first paragraph, or else the subtitle. */
function summarizeContent({ description, subtitle }: SharedContent): string | undefined {
  return description ? description.split('\n')[0] : subtitle;
}

/** Serves `/share/<deep link path>`, for link previews and for people without the app. */
export function createSharePageRouter(dependencies: Dependencies): Router {
  const router = Router();

  for (const [pathSegment, loadContent] of Object.entries(CONTENT_LOADERS)) {
    router.get(`/share/${pathSegment}/:id`, async (request, response) => {
      const context = await createRequestContext(dependencies, request, 'public');
      const locale = getPageLocale(request);
      const content = await findPublicContent(context, loadContent, request.params.id, locale.strings);

      response.vary('Accept-Language');
      if (!content) {
        response.status(404).send(renderTemplate('notFoundPage', locale));
        return;
      }
      const path = `${pathSegment}/${request.params.id}`;
      const url = `${context.baseUrl}/share/${path}`;
      response.send(
        renderTemplate('sharePage', {
          ...locale,
          content,
          summary: summarizeContent(content),
          path,
          url,
          markTextDirection,
        }),
      );
    });
  }
  return router;
}
