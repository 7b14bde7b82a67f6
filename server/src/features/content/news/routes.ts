import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { getPublishedPost, listPublishedPosts } from './newsQueries.ts';
import { newsPostSchema, newsPostSummarySchema, newsQuerySchema } from './schemas.ts';

export const newsRoutes = [
  defineRoute({
    operationId: 'listPublishedPosts',
    summary: 'List the published articles and videos, newest first',
    method: 'get',
    path: '/news',
    access: 'public',
    query: newsQuerySchema,
    response: { status: 200, schema: createPageSchema(newsPostSummarySchema) },
    handleRequest: (context, { query }) => listPublishedPosts(context, query),
  }),
  defineRoute({
    operationId: 'getPublishedPost',
    summary: 'Get a published article or video with its body',
    method: 'get',
    path: '/news/:id',
    access: 'public',
    params: idParamsSchema,
    response: { status: 200, schema: newsPostSchema },
    handleRequest: (context, { params }) => getPublishedPost(context, params.id),
  }),
];
