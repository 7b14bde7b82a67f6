import { creationHeadersSchema } from '../../../http/idempotency.ts';
import { defineRoute } from '../../../http/route.ts';
import { saveFeedback } from './feedbackSubmission.ts';
import { feedbackInputSchema } from './schemas.ts';

export const feedbackRoutes = [
  defineRoute({
    operationId: 'sendFeedback',
    summary: 'Send feedback on the app to the administrators',
    method: 'post',
    path: '/feedback',
    access: 'public',
    allowsSuspended: true,
    headers: creationHeadersSchema,
    body: feedbackInputSchema,
    response: { status: 204 },
    handleRequest: (context, { headers, body }) => saveFeedback(context, body, headers['idempotency-key']),
  }),
];
