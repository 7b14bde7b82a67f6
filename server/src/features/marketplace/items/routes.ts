import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { listItemSections, listStoreItems } from './catalogue.ts';
import { getItem } from './itemQueries.ts';
import { itemDetailSchema, itemPageQuerySchema, itemSchema, itemSectionsSchema } from './schemas.ts';

export const itemRoutes = [
  defineRoute({
    operationId: 'listStoreItems',
    summary: "List or search a store's items, promoted first",
    method: 'get',
    path: '/stores/:id/items',
    access: 'public',
    params: idParamsSchema,
    query: itemPageQuerySchema,
    response: { status: 200, schema: createPageSchema(itemSchema) },
    handleRequest: (context, { params, query }) => listStoreItems(context, params.id, query),
  }),
  defineRoute({
    operationId: 'listItemSections',
    summary: "Count a store's items, and those of its 100 largest sections",
    method: 'get',
    path: '/stores/:id/item-sections',
    access: 'public',
    params: idParamsSchema,
    response: { status: 200, schema: itemSectionsSchema },
    handleRequest: (context, { params }) => listItemSections(context, params.id),
  }),
  defineRoute({
    operationId: 'getItem',
    summary: "Get an item of a published store, or of any store of the caller's",
    method: 'get',
    path: '/items/:id',
    access: 'public',
    params: idParamsSchema,
    response: { status: 200, schema: itemDetailSchema },
    handleRequest: (context, { params }) => getItem(context, params.id),
  }),
];
