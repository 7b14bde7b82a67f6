import { creationHeadersSchema } from '../../../http/idempotency.ts';
import { defineRoute } from '../../../http/route.ts';
import { submitReport } from './reporting.ts';
import { reportInputSchema } from './schemas.ts';

export const reportRoutes = [
  defineRoute({
    operationId: 'submitReport',
    summary: 'Report content or a member to the administrators',
    method: 'post',
    path: '/reports',
    access: 'public',
    headers: creationHeadersSchema,
    body: reportInputSchema,
    response: { status: 204 },
    handleRequest: (context, { headers, body }) => submitReport(context, body, headers['idempotency-key']),
  }),
];
