import type { RequestContext } from '../../../http/context.ts';
import { createEntityOnce, VISITOR_SCOPE_ID } from '../../../http/idempotency.ts';
import { consumeRateLimit, type RateLimit } from '../../../http/rateLimits.ts';
import type { FeedbackInput } from './schemas.ts';

/** Keyed by a member's id or a visitor's IP address. */
const FEEDBACK_LIMIT: RateLimit = { name: 'feedback', maxCount: 20, windowSeconds: 60 * 60 };

export async function saveFeedback(
  context: RequestContext,
  input: FeedbackInput,
  idempotencyKey: string | undefined,
): Promise<void> {
  const { user, now, clientIp } = context;
  await consumeRateLimit(context, FEEDBACK_LIMIT, user?.id ?? clientIp);

  await createEntityOnce(context, {
    tableName: 'feedback',
    scopeId: user?.id ?? VISITOR_SCOPE_ID,
    idempotencyKey,
    async createEntity({ database }, id) {
      await database
        .insertInto('feedback')
        .values({ ...input, id, userId: user?.id, createdAt: now })
        .execute();
    },
    async updateEntity({ database }, id) {
      await database
        .updateTable('feedback')
        .set({ contactEmail: null, ...input })
        .where('id', '=', id)
        .execute();
    },
  });
}
