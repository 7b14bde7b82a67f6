import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import type { DB } from '../../database/tables.js';
import type { MemberContext } from '../../http/context.ts';
import { fetchNewestFirstPage, type NewestFirstQuery, type Page } from '../../http/pagination.ts';
import type { Block } from './schemas.ts';

/** The condition that `blockerId` has not blocked `authorId`. */
export function buildNotBlockedCondition(
  blockerId: Expression<string> | string,
  authorId: Expression<string> | string,
): Expression<SqlBool> {
  const eb = expressionBuilder<DB>();
  const blocks = eb.selectFrom('blocks').where('blockerId', '=', blockerId).where('blockedId', '=', authorId);
  return eb.not(eb.exists(blocks.select('blocks.id')));
}

export function listBlocks({ database, user }: MemberContext, pageQuery: NewestFirstQuery): Promise<Page<Block>> {
  const query = database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['blocks.id', 'users.displayName', 'blocks.createdAt'])
    .where('blocks.blockerId', '=', user.id);
  return fetchNewestFirstPage(query, 'blocks', pageQuery);
}
