import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { recordBannerEvent } from './bannerEvents.ts';
import { listActiveBanners } from './bannerQueries.ts';
import { bannerEventSchema, bannerQuerySchema, bannerSchema } from './schemas.ts';

export const bannerRoutes = [
  defineRoute({
    operationId: 'listActiveBanners',
    summary: 'List the banners of a placement that are within their period and area, newest first',
    method: 'get',
    path: '/banners',
    access: 'public',
    query: bannerQuerySchema,
    response: { status: 200, schema: createPageSchema(bannerSchema) },
    handleRequest: (context, { query }) => listActiveBanners(context, query),
  }),
  defineRoute({
    operationId: 'recordBannerEvent',
    summary: 'Count a view of an active banner or a tap on it, once a day for a device',
    method: 'post',
    path: '/banners/:id/events',
    access: 'public',
    params: idParamsSchema,
    body: bannerEventSchema,
    response: { status: 204 },
    handleRequest: (context, { params, body }) => recordBannerEvent(context, params.id, body),
  }),
];
