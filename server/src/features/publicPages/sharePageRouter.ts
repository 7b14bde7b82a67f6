import { Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies.ts';
import { createRequestContext, type RequestContext } from '../../http/context.ts';
import { renderTemplate } from '../../templates.ts';
import { toStoreResponse } from '../stores/storeResponse.ts';
import { STORE_COLUMNS } from '../stores/storeRows.ts';
import type { Store } from '../stores/schemas.ts';
import { getPageLocale } from './pageLocale.ts';

async function findPublishedStore(context: RequestContext, storeId: string): Promise<Store | undefined> {
  if (!z.uuid().safeParse(storeId).success) {
    return undefined;
  }
  const store = await context.database
    .selectFrom('stores')
    .select(STORE_COLUMNS)
    .where('id', '=', storeId)
    .where('status', '=', 'published')
    .executeTakeFirst();
  return store && toStoreResponse(context, store);
}

/** Serves the page behind a store's `shareUrl`, for link previews and for people without the app. */
export function createSharePageRouter(dependencies: Dependencies): Router {
  return Router().get('/share/stores/:id', async (request, response) => {
    const store = await findPublishedStore(await createRequestContext(dependencies, request), request.params.id);
    const locale = getPageLocale(request);

    response.vary('Accept-Language');
    if (store) {
      response.send(renderTemplate('storePage', { ...locale, store }));
    } else {
      response.status(404).send(renderTemplate('notFoundPage', locale));
    }
  });
}
