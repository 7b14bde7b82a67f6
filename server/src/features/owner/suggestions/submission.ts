import { isDeepStrictEqual } from 'node:util';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { consumeRateLimit, type RateLimit } from '../../../http/rateLimits.ts';
import { enqueueNotification } from '../../../jobs/notificationEvents.ts';
import { MS_PER_DAY, SECONDS_PER_DAY } from '../../../localTime.ts';
import { lockStoreForAction } from '../../marketplace/stores/storeRows.ts';
import { findListedStores } from '../storeManagement/listedStores.ts';
import type { EditInput, NewStoreInput, SubmittedSuggestion } from './schemas.ts';
import { normalizeFields, pickFields } from './suggestedFields.ts';
import { buildSameContentCondition, type SuggestionContent } from './suggestionRows.ts';

const MEMBER_LIMIT: RateLimit = { name: 'suggestionsByMember', maxCount: 40, windowSeconds: SECONDS_PER_DAY };
const ADDRESS_LIMIT: RateLimit = { name: 'suggestionsByAddress', maxCount: 120, windowSeconds: SECONDS_PER_DAY };
const REJECTION_COOLDOWN_MS = 30 * MS_PER_DAY;
export const MAX_OPEN_SUGGESTIONS = 20;

async function runSubmission(
  context: MemberContext,
  writeSuggestion: (transaction: DatabaseTransaction) => Promise<SubmittedSuggestion>,
): Promise<SubmittedSuggestion> {
  await consumeRateLimit(context, MEMBER_LIMIT, context.user.id);
  await consumeRateLimit(context, ADDRESS_LIMIT, context.clientIp);

  return context.database.transaction().execute(async transaction => {
    // The member's row is locked so that their concurrent requests see each other's suggestions.
    await transaction.selectFrom('users').select('id').where('id', '=', context.user.id).forNoKeyUpdate().execute();
    return writeSuggestion(transaction);
  });
}

/** Returns the member's open suggestion of `content`, as after a lost response. Throws if it was recently rejected. */
async function findRepeatedSuggestion(
  transaction: DatabaseTransaction,
  { user, now }: MemberContext,
  content: SuggestionContent,
): Promise<SubmittedSuggestion | undefined> {
  const cooldownStart = new Date(now.getTime() - REJECTION_COOLDOWN_MS);
  const suggestions = await transaction
    .selectFrom('suggestions')
    .select(['id', 'status'])
    .where('userId', '=', user.id)
    .where(buildSameContentCondition(content))
    .where(eb => eb('status', '=', 'open').or('decidedAt', '>', cooldownStart))
    .execute();

  if (suggestions.some(({ status }) => status === 'rejected')) {
    throw new ApiError('suggestion_repeated', `An equal suggestion was rejected after ${cooldownStart.toISOString()}`);
  }
  return suggestions.find(({ status }) => status === 'open');
}

async function insertSuggestion(
  transaction: DatabaseTransaction,
  { user, now }: MemberContext,
  content: SuggestionContent,
): Promise<SubmittedSuggestion> {
  const openSuggestions = await transaction
    .selectFrom('suggestions')
    .select('id')
    .where(eb => eb.and({ userId: user.id, status: 'open' }))
    .execute();
  if (openSuggestions.length >= MAX_OPEN_SUGGESTIONS) {
    throw new ApiError('suggestion_limit_reached', `A member can have ${MAX_OPEN_SUGGESTIONS} open suggestions`);
  }

  return transaction
    .insertInto('suggestions')
    .values({ ...content, userId: user.id, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function suggestNewStore(context: MemberContext, input: NewStoreInput): Promise<SubmittedSuggestion> {
  const content: SuggestionContent = { storeId: null, kind: 'new_store', fields: normalizeFields(input) };

  return runSubmission(context, async transaction => {
    const [listedStore] = await findListedStores(transaction, [input]);
    if (listedStore) {
      throw new ApiError('store_duplicate', `name, lat and lng match store ${listedStore.id}`, {
        duplicateStoreId: listedStore.id,
      });
    }
    const repeatedSuggestion = await findRepeatedSuggestion(transaction, context, content);
    return repeatedSuggestion ?? insertSuggestion(transaction, context, content);
  });
}

/** The replacement has a new id, so that nobody accepts values other than those that they have read. */
async function replaceOpenEdit(
  transaction: DatabaseTransaction,
  context: MemberContext,
  content: SuggestionContent,
): Promise<SubmittedSuggestion> {
  await transaction
    .deleteFrom('suggestions')
    .where(eb => eb.and({ userId: context.user.id, storeId: content.storeId, kind: content.kind, status: 'open' }))
    .execute();
  const equalSuggestion = await transaction
    .selectFrom('suggestions')
    .select('id')
    .where(buildSameContentCondition(content))
    .where('status', '=', 'open')
    .limit(1)
    .executeTakeFirst();

  const suggestion = await insertSuggestion(transaction, context, content);
  if (!equalSuggestion) {
    await enqueueNotification(transaction, { type: 'editSuggested', suggestionId: suggestion.id });
  }
  return suggestion;
}

export function suggestEdit(
  context: MemberContext,
  storeId: string,
  { kind, ...changes }: EditInput,
): Promise<SubmittedSuggestion> {
  return runSubmission(context, async transaction => {
    const store = await lockStoreForAction(transaction, storeId, context.actor, 'suggestEdit');
    if (kind === 'position' && store.serviceRadiusKm !== null) {
      throw new ApiError('forbidden', `Store ${storeId} has a serviceRadiusKm, so only its owner sets its position`);
    }

    const fields = normalizeFields(changes, store);
    if (kind !== 'closed' && isDeepStrictEqual(fields, pickFields(store, fields))) {
      throw new ApiError('suggestion_unchanged', `Store ${storeId} already has the suggested ${kind}`);
    }
    const content: SuggestionContent = { storeId, kind, fields };
    const repeatedSuggestion = await findRepeatedSuggestion(transaction, context, content);
    return repeatedSuggestion ?? replaceOpenEdit(transaction, context, content);
  });
}
