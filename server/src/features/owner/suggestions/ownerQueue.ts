import type { MemberContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, mapPage, type NewestFirstQuery, type Page } from '../../../http/pagination.ts';
import { buildActionCondition } from '../../marketplace/stores/storeAccess.ts';
import type { Suggestion } from './schemas.ts';
import { selectOpenSuggestions, toSuggestion } from './suggestionRows.ts';

export async function listReceivedSuggestions(
  { database, user }: MemberContext,
  pageQuery: NewestFirstQuery,
): Promise<Page<Suggestion>> {
  const storeIds = database.selectFrom('stores').select('id');
  const query = selectOpenSuggestions(database)
    .where('storeId', 'in', storeIds.where(buildActionCondition(user.id, 'edit')))
    .where(eb =>
      eb('kind', '<>', 'closed').or('storeId', 'in', storeIds.where(buildActionCondition(user.id, 'publish'))),
    );
  return mapPage(await fetchNewestFirstPage(query, 'entries', pageQuery), toSuggestion);
}
