import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { listActiveBanners } from './bannerQueries.ts';
import { bannerQuerySchema, bannerSchema } from './schemas.ts';

export const bannerRoutes = [
  defineRoute({
    operationId: 'listActiveBanners',
    summary: 'List the banners of a placement that are within their period, newest first',
    method: 'get',
    path: '/banners',
    access: 'public',
    query: bannerQuerySchema,
    response: { status: 200, schema: createPageSchema(bannerSchema) },
    handleRequest: (context, { query }) => listActiveBanners(context, query),
  }),
];
