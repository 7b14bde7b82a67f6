import type { MemberContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, mapPage, type NewestFirstQuery, type Page } from '../../../http/pagination.ts';
import { buildOwnerCondition } from '../../marketplace/stores/storeAccess.ts';
import type { Suggestion } from './schemas.ts';
import { selectSuggestions, toSuggestion } from './suggestionRows.ts';

export async function listReceivedSuggestions(
  { database, user }: MemberContext,
  pageQuery: NewestFirstQuery,
): Promise<Page<Suggestion>> {
  const query = selectSuggestions(database)
    .where('storeId', 'in', database.selectFrom('stores').select('id').where(buildOwnerCondition(user.id)))
    .where('status', '=', 'open')
    .where('isRepetition', '=', false);
  return mapPage(await fetchNewestFirstPage(query, 'entries', pageQuery), toSuggestion);
}
