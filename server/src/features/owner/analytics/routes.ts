import { z } from 'zod';

import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { getAnalytics, listTodayCounts } from './analyticsQueries.ts';
import { analyticsQuerySchema, analyticsSchema, todayCountsSchema, visitSchema } from './schemas.ts';
import { recordVisit } from './visits.ts';

export const analyticsRoutes = [
  defineRoute({
    operationId: 'recordVisit',
    summary: 'Count a view, map tap, call, WhatsApp tap or request for directions, once a day for a person',
    method: 'post',
    path: '/stores/:id/visit',
    access: 'public',
    allowsSuspended: true,
    params: idParamsSchema,
    body: visitSchema,
    response: { status: 204 },
    handleRequest: (context, { params, body }) => recordVisit(context, params.id, body),
  }),
  defineRoute({
    operationId: 'getAnalytics',
    summary: "Get the daily counts of the caller's store, their totals and those of the period before",
    method: 'get',
    path: '/stores/:id/analytics',
    access: 'member',
    params: idParamsSchema,
    query: analyticsQuerySchema,
    response: { status: 200, schema: analyticsSchema },
    handleRequest: ({ database, actor, now }, { params, query }) =>
      getAnalytics(database, { storeId: params.id, actor, dayCount: query.days, now }),
  }),
  defineRoute({
    operationId: 'listTodayCounts',
    summary: "List today's counts for each of the caller's stores that has any",
    method: 'get',
    path: '/me/analytics/today',
    access: 'member',
    response: { status: 200, schema: z.object({ data: z.array(todayCountsSchema) }) },
    handleRequest: async context => ({ data: await listTodayCounts(context) }),
  }),
];
