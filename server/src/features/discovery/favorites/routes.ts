import { z } from 'zod';

import { createPageSchema, newestFirstQuerySchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { storeSummarySchema } from '../storeSearch/schemas.ts';
import { addFavorite, listFavoriteStoreIds, listFavoriteStores, removeFavorite } from './favoriteStores.ts';

export const favoriteRoutes = [
  defineRoute({
    operationId: 'listFavoriteStores',
    summary: "List the published stores among the caller's favorites, most recently added first",
    method: 'get',
    path: '/me/favorites',
    access: 'member',
    query: newestFirstQuerySchema,
    response: { status: 200, schema: createPageSchema(storeSummarySchema) },
    handleRequest: (context, { query }) => listFavoriteStores(context, query),
  }),
  defineRoute({
    operationId: 'listFavoriteStoreIds',
    summary: "List the ids of all the caller's favorite stores",
    method: 'get',
    path: '/me/favorite-ids',
    access: 'member',
    response: { status: 200, schema: z.object({ storeIds: z.array(z.uuid()) }).meta({ id: 'FavoriteIds' }) },
    handleRequest: async context => ({ storeIds: await listFavoriteStoreIds(context) }),
  }),
  defineRoute({
    operationId: 'addFavorite',
    summary: "Add a store to the caller's favorites, if it is not one yet",
    method: 'put',
    path: '/stores/:id/favorite',
    access: 'member',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => addFavorite(context, params.id),
  }),
  defineRoute({
    operationId: 'removeFavorite',
    summary: "Remove a store from the caller's favorites, if it is one",
    method: 'delete',
    path: '/stores/:id/favorite',
    access: 'member',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => removeFavorite(context, params.id),
  }),
];
