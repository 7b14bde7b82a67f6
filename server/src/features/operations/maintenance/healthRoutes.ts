import { sql } from 'kysely';

import { defineRoute } from '../../../http/route.ts';

export const healthRoutes = [
  defineRoute({
    operationId: 'checkHealth',
    summary: 'Check that the server and its database answer',
    method: 'get',
    path: '/health',
    access: 'public',
    response: { status: 204 },
    handleRequest: async ({ database }) => {
      await sql`SELECT 1`.execute(database);
    },
  }),
];
