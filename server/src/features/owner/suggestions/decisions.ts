import type { DatabaseTransaction } from '../../../database/connection.ts';
import { ApiError, createNotFoundError } from '../../../http/apiError.ts';
import { lockStoreForAction, type StoreRow } from '../../marketplace/stores/storeRows.ts';
import { lockDuplicateChecks, refuseNewDuplicate } from '../storeManagement/duplicateGuard.ts';
import { findListedStores } from '../storeManagement/listedStores.ts';
import { correctSavedListing } from '../storeManagement/savedListing.ts';
import { closeStore } from '../storeManagement/storeClosure.ts';
import {
  applyStoreChanges,
  insertStore,
  type WriteContext,
  writeStoreColumns,
} from '../storeManagement/storeWrites.ts';
import { recordOutcome, type SuggestionOutcome } from '../storeManagement/suggestionOutcomes.ts';
import { type NewStoreInput, newStoreInputSchema } from './schemas.ts';
import { buildSameContentCondition, selectSuggestions, type SuggestionRow } from './suggestionRows.ts';

function getSuggestion(transaction: DatabaseTransaction, suggestionId: string): Promise<SuggestionRow> {
  return selectSuggestions(transaction)
    .where('id', '=', suggestionId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Suggestion', suggestionId));
}

/** Checks access, and serializes the decisions that can affect each other. A new store has no row to return. */
async function lockSubject(
  transaction: DatabaseTransaction,
  { actor }: WriteContext,
  { id, storeId, kind }: SuggestionRow,
): Promise<StoreRow | undefined> {
  if (storeId !== null) {
    return lockStoreForAction(transaction, storeId, actor, kind === 'closed' ? 'publish' : 'edit');
  }
  if (actor.kind !== 'administrator') {
    throw createNotFoundError('Suggestion', id);
  }
  await lockDuplicateChecks(transaction);
  return undefined;
}

async function publishNewStore(
  transaction: DatabaseTransaction,
  context: WriteContext,
  input: NewStoreInput,
): Promise<StoreRow> {
  const draft = await insertStore(transaction, context, { ownerId: null, source: 'member' }, input);
  return writeStoreColumns(transaction, context, draft, { status: 'published' });
}

async function acceptNewStore(
  transaction: DatabaseTransaction,
  context: WriteContext,
  suggestion: SuggestionRow,
): Promise<void> {
  const input = newStoreInputSchema.parse(suggestion.fields);
  const [listedStore] = await findListedStores(transaction, [input]);
  const store = listedStore ?? (await publishNewStore(transaction, context, input));

  // The position is dropped, because the store can be or become a service-area store.
  await transaction
    .updateTable('suggestions')
    .set({ storeId: store.id, fields: { name: input.name, category: input.category } })
    .where(buildSameContentCondition(suggestion))
    .where('status', '=', 'accepted')
    .execute();
}

async function acceptEdit(
  transaction: DatabaseTransaction,
  context: WriteContext,
  { kind, fields }: SuggestionRow,
  store: StoreRow,
): Promise<void> {
  if (kind === 'closed') {
    await closeStore(transaction, context, store);
  } else {
    const updatedStore = await applyStoreChanges(transaction, context, store, fields);
    await refuseNewDuplicate(transaction, store, updatedStore);
    if (context.actor.kind === 'administrator') {
      await correctSavedListing(transaction, store, updatedStore);
    }
  }
}

/** Decides a suggestion and the open ones that equal it. Returns false if it already has `outcome`. */
export async function decideSuggestion(
  transaction: DatabaseTransaction,
  context: WriteContext,
  suggestionId: string,
  outcome: SuggestionOutcome,
): Promise<boolean> {
  const store = await lockSubject(transaction, context, await getSuggestion(transaction, suggestionId));
  // It is read again under the lock, so that concurrent decisions see each other.
  const suggestion = await getSuggestion(transaction, suggestionId);
  const { status, ownerDeadline } = suggestion;
  if (status === outcome) {
    return false;
  }
  if (status !== 'open') {
    throw new ApiError('suggestion_decided', `Suggestion ${suggestionId} is already ${status}`);
  }
  if (context.actor.kind === 'administrator' && ownerDeadline !== null && ownerDeadline > context.now) {
    throw new ApiError('suggestion_awaits_owner', `Only the owner decides until ${ownerDeadline.toISOString()}`);
  }

  await recordOutcome(transaction, buildSameContentCondition(suggestion), outcome, context.now);
  if (outcome === 'accepted' && store) {
    await acceptEdit(transaction, context, suggestion, store);
  } else if (outcome === 'accepted') {
    await acceptNewStore(transaction, context, suggestion);
  }
  return true;
}
