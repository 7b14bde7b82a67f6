import type { RequestContext } from '../../../http/context.ts';
import { consumeRateLimit, type RateLimit } from '../../../http/rateLimits.ts';
import type { FeedbackInput } from './schemas.ts';

/** Keyed by a member's id or a visitor's IP address. */
const FEEDBACK_LIMIT: RateLimit = { name: 'feedback', maxCount: 20, windowSeconds: 60 * 60 };

export async function saveFeedback(context: RequestContext, input: FeedbackInput): Promise<void> {
  const { database, user, now, clientIp } = context;
  await consumeRateLimit(context, FEEDBACK_LIMIT, user?.id ?? clientIp);

  await database
    .insertInto('feedback')
    .values({ ...input, userId: user?.id, createdAt: now })
    .execute();
}
