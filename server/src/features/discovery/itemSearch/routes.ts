import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { excludeBlockedStores } from '../../marketplace/blocks/blockQueries.ts';
import { searchItems, searchRelatedItems, searchSameProduct } from './itemSearch.ts';
import { itemPageSchema, itemSearchSchema, nearbyItemSchema, sameProductSearchSchema } from './schemas.ts';

export const itemSearchRoutes = [
  defineRoute({
    operationId: 'searchItems',
    summary: 'List the available items that match `q` within a radius: promoted first, then by `sort`',
    method: 'get',
    path: '/items',
    access: 'public',
    query: itemSearchSchema,
    response: { status: 200, schema: itemPageSchema },
    handleRequest: async (context, { query }) => searchItems(context, await excludeBlockedStores(context, query)),
  }),
  defineRoute({
    operationId: 'searchRelatedItems',
    summary: 'List the items that `GET /items` omits, because they seem to have `q` only as an ingredient',
    method: 'get',
    path: '/related-items',
    access: 'public',
    query: itemSearchSchema,
    response: { status: 200, schema: createPageSchema(nearbyItemSchema) },
    handleRequest: async (context, { query }) =>
      searchRelatedItems(context, await excludeBlockedStores(context, query)),
  }),
  defineRoute({
    operationId: 'searchSameProduct',
    summary:
      "List other stores' items with the barcode, or the words and size, of an item: promoted first, then by price",
    method: 'get',
    path: '/items/:id/same-product',
    access: 'public',
    params: idParamsSchema,
    query: sameProductSearchSchema,
    response: { status: 200, schema: createPageSchema(nearbyItemSchema) },
    handleRequest: async (context, { params, query }) =>
      searchSameProduct(context, params.id, await excludeBlockedStores(context, query)),
  }),
];
