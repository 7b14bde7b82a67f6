import { z } from 'zod';

import { createPageSchema, newestFirstQuerySchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema, queryBooleanSchema } from '../../../input/queryParameters.ts';
import { formatLocalDate } from '../../../localTime.ts';
import { holidaySchema, listNextHolidays } from './holidays.ts';
import { storeDetailSchema, storeSchema } from './schemas.ts';
import { getStore, listOwnStores } from './storeQueries.ts';

export const storeRoutes = [
  defineRoute({
    operationId: 'getStore',
    summary: "Get a published store, or any store of the caller's; a merged store's id gives its replacement",
    method: 'get',
    path: '/stores/:id',
    access: 'public',
    params: idParamsSchema,
    response: { status: 200, schema: storeDetailSchema },
    handleRequest: (context, { params }) => getStore(context, params.id),
  }),
  defineRoute({
    operationId: 'listOwnStores',
    summary: 'List the stores that the caller owns, newest first',
    method: 'get',
    path: '/me/stores',
    access: 'member',
    query: newestFirstQuerySchema.extend({
      includeManaged: queryBooleanSchema
        .optional()
        .meta({ description: 'Adds the stores of which the caller is a manager.' }),
    }),
    response: { status: 200, schema: createPageSchema(storeSchema) },
    handleRequest: (context, { query }) => listOwnStores(context, query),
  }),
  defineRoute({
    operationId: 'listHolidays',
    summary: 'List the current or next Ramadan and Eids, as presets for special hours',
    method: 'get',
    path: '/holidays',
    access: 'public',
    response: { status: 200, schema: z.object({ data: z.array(holidaySchema) }) },
    handleRequest: async ({ now }) => ({ data: listNextHolidays(formatLocalDate(now, 'UTC')) }),
  }),
];
