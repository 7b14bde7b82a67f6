import type { MemberContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, type NewestFirstQuery, type Page } from '../../../http/pagination.ts';
import type { Block } from './schemas.ts';

export function listBlocks({ database, user }: MemberContext, pageQuery: NewestFirstQuery): Promise<Page<Block>> {
  const query = database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['blocks.id', 'users.displayName', 'blocks.createdAt'])
    .where('blocks.blockerId', '=', user.id);
  return fetchNewestFirstPage(query, 'blocks', pageQuery);
}
