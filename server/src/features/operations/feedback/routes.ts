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
    body: feedbackInputSchema,
    response: { status: 204 },
    handleRequest: (context, { body }) => saveFeedback(context, body),
  }),
];
