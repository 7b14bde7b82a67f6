import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { getItem, listStoreItems } from './itemQueries.ts';
import { itemPageQuerySchema, itemSchema } from './schemas.ts';

export const itemRoutes = [
  defineRoute({
    operationId: 'listStoreItems',
    summary: "List a store's items: promoted first, then newest first",
    method: 'get',
    path: '/stores/:id/items',
    access: 'public',
    params: idParamsSchema,
    query: itemPageQuerySchema,
    response: { status: 200, schema: createPageSchema(itemSchema) },
    handleRequest: (context, { params, query }) => listStoreItems(context, params.id, query),
  }),
  defineRoute({
    operationId: 'getItem',
    summary: "Get an item of a published store, or of any store of the caller's",
    method: 'get',
    path: '/items/:id',
    access: 'public',
    params: idParamsSchema,
    response: { status: 200, schema: itemSchema },
    handleRequest: (context, { params }) => getItem(context, params.id),
  }),
];
