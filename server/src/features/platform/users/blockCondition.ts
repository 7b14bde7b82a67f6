import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import type { DB } from '../../../database/tables.js';

/** The condition that `blockerId` has not blocked `authorId`. */
export function buildNotBlockedCondition(
  blockerId: Expression<string> | string,
  authorId: Expression<string> | string,
): Expression<SqlBool> {
  const eb = expressionBuilder<DB>();
  const blocks = eb.selectFrom('blocks').where('blockerId', '=', blockerId).where('blockedId', '=', authorId);
  return eb.not(eb.exists(blocks.select('blocks.id')));
}
