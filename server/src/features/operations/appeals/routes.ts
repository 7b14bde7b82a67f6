import { createPageSchema, newestFirstQuerySchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { listOwnAppeals, submitAppeal } from './appealing.ts';
import { appealInputSchema, appealSchema } from './schemas.ts';

export const appealRoutes = [
  defineRoute({
    operationId: 'submitAppeal',
    summary: "Contest a decision on the caller's content or account",
    method: 'post',
    path: '/me/appeals',
    access: 'member',
    allowsSuspended: true,
    body: appealInputSchema,
    response: { status: 204 },
    handleRequest: (context, { body }) => submitAppeal(context, body),
  }),
  defineRoute({
    operationId: 'listOwnAppeals',
    summary: "List the caller's appeals with their answers, newest first",
    method: 'get',
    path: '/me/appeals',
    access: 'member',
    query: newestFirstQuerySchema,
    response: { status: 200, schema: createPageSchema(appealSchema) },
    handleRequest: (context, { query }) => listOwnAppeals(context, query),
  }),
];
