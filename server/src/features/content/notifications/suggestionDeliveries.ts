import type { Database } from '../../../database/connection.ts';
import { selectAllowedUserIds } from '../../marketplace/stores/storeAccess.ts';
import type { Delivery } from './deliveries.ts';
import { selectMandatoryRecipients } from './recipients.ts';

const EDIT_KINDS = { accepted: 'edit_accepted', rejected: 'edit_rejected' } as const;
const NEW_STORE_KINDS = { accepted: 'new_store_accepted', rejected: 'new_store_rejected' } as const;

/** No setting disables it, because an administrator can apply an edit that the owner leaves unanswered. */
export async function findSuggestedEditDelivery(
  database: Database,
  suggestionId: string,
): Promise<Delivery | undefined> {
  const suggestion = await database
    .selectFrom('suggestions')
    .innerJoin('stores', 'stores.id', 'suggestions.storeId')
    .select(['userId', 'stores.id as storeId', 'kind'])
    .where('suggestions.id', '=', suggestionId)
    .where('suggestions.status', '=', 'open')
    .executeTakeFirst();
  return (
    suggestion && {
      columns: { kind: 'edit_suggested', actorId: suggestion.userId, storeId: suggestion.storeId },
      recipients: selectMandatoryRecipients(
        database,
        selectAllowedUserIds(suggestion.storeId, suggestion.kind === 'closed' ? 'publish' : 'edit'),
      ),
    }
  );
}

export async function findSuggestionOutcomeDelivery(
  database: Database,
  suggestionId: string,
): Promise<Delivery | undefined> {
  const suggestion = await database
    .selectFrom('suggestions')
    .select(['userId', 'storeId', 'kind', 'status'])
    .where('id', '=', suggestionId)
    .executeTakeFirst();
  if (!suggestion || suggestion.status === 'open') {
    return undefined;
  }

  const { userId, storeId, status } = suggestion;
  const isClosure = suggestion.kind === 'closed' && status === 'accepted';
  const kinds = suggestion.kind === 'new_store' ? NEW_STORE_KINDS : EDIT_KINDS;
  return {
    columns: { kind: isClosure ? 'closure_accepted' : kinds[status], storeId },
    recipients: selectMandatoryRecipients(database, userId),
  };
}
