import { Router } from 'express';

import type { Dependencies } from '../../../dependencies.ts';
import { createPageHandler, getIdParameter } from './pageHandler.ts';
import { CONTENT_LOADERS, type SharedContent } from './sharedContent.ts';

/** The text of a link preview: the first paragraph, or else the subtitle. */
function summarizeContent({ description, subtitle }: SharedContent): string | undefined {
  return description ? description.split('\n')[0] : subtitle;
}

/** Serves `/share/<deep link path>`, for link previews and for people without the app. */
export function createSharePageRouter(dependencies: Dependencies): Router {
  const router = Router();

  for (const [pathSegment, loadContent] of Object.entries(CONTENT_LOADERS)) {
    router.get(
      `/share/${pathSegment}/:id`,
      createPageHandler(dependencies, 'sharePage', async (context, request) => {
        const id = getIdParameter(request);
        const content = await loadContent(context, id, context.strings);
        return { content, summary: summarizeContent(content), path: `${pathSegment}/${id}` };
      }),
    );
  }
  return router;
}
