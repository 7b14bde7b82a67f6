import { defineRoute } from '../../../http/route.ts';
import { excludeBlockedStores } from '../../marketplace/blocks/blockQueries.ts';
import { getHomePage } from './homePage.ts';
import { homePageSchema, homeQuerySchema } from './schemas.ts';

export const homeRoutes = [
  defineRoute({
    operationId: 'getHomePage',
    summary: "List the stores as `GET /stores` does, with the other sections of the app's Home screen",
    method: 'get',
    path: '/home',
    access: 'public',
    query: homeQuerySchema,
    response: { status: 200, schema: homePageSchema },
    handleRequest: async (context, { query }) => getHomePage(context, await excludeBlockedStores(context, query)),
  }),
];
