import { createPageSchema, newestFirstQuerySchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { blockRatingAuthor, blockStore, removeBlock } from './blocking.ts';
import { listBlocks } from './blockQueries.ts';
import { blockInputSchema, blockSchema } from './schemas.ts';

export const blockRoutes = [
  defineRoute({
    operationId: 'listBlocks',
    summary: 'List the users and stores that the caller has blocked, most recently blocked first',
    method: 'get',
    path: '/me/blocks',
    access: 'member',
    query: newestFirstQuerySchema,
    response: { status: 200, schema: createPageSchema(blockSchema) },
    handleRequest: (context, { query }) => listBlocks(context, query),
  }),
  defineRoute({
    operationId: 'blockRatingAuthor',
    summary: "Omit all ratings by the author of a rating from the caller's lists",
    method: 'post',
    path: '/me/blocks',
    access: 'member',
    body: blockInputSchema,
    response: { status: 204 },
    handleRequest: (context, { body }) => blockRatingAuthor(context, body.ratingId),
  }),
  defineRoute({
    operationId: 'blockStore',
    summary: "Omit a store, with its items and offers, from the caller's searches, favourites and notifications",
    method: 'put',
    path: '/stores/:id/block',
    access: 'member',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => blockStore(context, params.id),
  }),
  defineRoute({
    operationId: 'removeBlock',
    summary: "Remove a block, if it is one of the caller's",
    method: 'delete',
    path: '/me/blocks/:id',
    access: 'member',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => removeBlock(context, params.id),
  }),
];
