import { sql } from 'kysely';

import { compileOnce } from '../../../database/compiledQueries.ts';
import type { MemberContext, RequestContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, type NewestFirstQuery, type Page } from '../../../http/pagination.ts';
import type { Block, BlockedStoreFilter } from './schemas.ts';

export function listBlocks({ database, user }: MemberContext, pageQuery: NewestFirstQuery): Promise<Page<Block>> {
  const query = database
    .selectFrom('blocks')
    .leftJoin('users', 'users.id', 'blocks.blockedId')
    .select(['blocks.id', 'blockedStoreId as storeId', 'blocks.createdAt'])
    .select(sql<string>`coalesce(users.display_name, blocks.store_name)`.as('displayName'))
    .where('blocks.blockerId', '=', user.id);
  return fetchNewestFirstPage(query, 'blocks', pageQuery);
}

const findBlockedStoreIds = compileOnce((database, { userId }: { userId: string }) =>
  database
    .selectFrom('blocks')
    .select(sql<string[] | null>`array_agg(blocked_store_id)`.as('storeIds'))
    .where('blockerId', '=', userId)
    .where('blockedStoreId', 'is not', null),
);

/** Adds the stores that the caller has blocked to the filters of `search`. */
export async function excludeBlockedStores<Search extends object>(
  { database, user }: RequestContext,
  search: Search,
): Promise<Search & BlockedStoreFilter> {
  if (!user) {
    return search;
  }

  const [blocks] = await findBlockedStoreIds(database, { userId: user.id });
  return { ...search, blockedStoreIds: blocks?.storeIds ?? undefined };
}
