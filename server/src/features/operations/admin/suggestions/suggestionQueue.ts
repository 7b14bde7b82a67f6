import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../../../database/connection.ts';
import type { MemberContext, RequestContext } from '../../../../http/context.ts';
import { fetchNewestFirstPage, mapPage, type Page } from '../../../../http/pagination.ts';
import { findListedStores } from '../../../owner/storeManagement/listedStores.ts';
import type { SuggestionOutcome } from '../../../owner/storeManagement/suggestionOutcomes.ts';
import { decideSuggestion } from '../../../owner/suggestions/decisions.ts';
import { newStoreInputSchema } from '../../../owner/suggestions/schemas.ts';
import {
  buildAwaitingOwnerCondition,
  selectOpenSuggestions,
  selectSuggestions,
  type SuggestionQuery,
  type SuggestionRow,
  toSuggestion,
} from '../../../owner/suggestions/suggestionRows.ts';
import { recordAction } from '../auditLog.ts';
import type { AdminSuggestion, AdminSuggestionQuery } from './schemas.ts';

export function selectSuggestionQueue(
  database: Database,
  queue: AdminSuggestionQuery['queue'],
  now: Date,
): SuggestionQuery {
  switch (queue) {
    case 'administrator':
      return selectOpenSuggestions(database).where(eb => eb.not(buildAwaitingOwnerCondition(now)));
    case 'owner':
      return selectOpenSuggestions(database).where(buildAwaitingOwnerCondition(now));
    case 'decided':
      return selectSuggestions(database).where('entries.status', '<>', 'open');
  }
}

function buildAuthorOutcomeCount(outcome: SuggestionOutcome): RawBuilder<number> {
  return sql`(SELECT count(*) FROM suggestions WHERE user_id = entries.user_id AND status = ${outcome})`;
}

/** Returns, by suggestion id, the name of the published store that each open new store duplicates. */
async function findListedNames(database: Database, rows: SuggestionRow[]): Promise<Map<string, string | undefined>> {
  const newStoreRows = rows.filter(({ kind, status }) => kind === 'new_store' && status === 'open');
  const candidates = newStoreRows.map(({ fields }) => newStoreInputSchema.parse(fields));
  const listedStores = await findListedStores(database, candidates);
  return new Map(newStoreRows.map(({ id }, index) => [id, listedStores[index]?.name]));
}

export async function listSuggestions(
  { database, now }: RequestContext,
  { queue, ...pageQuery }: AdminSuggestionQuery,
): Promise<Page<AdminSuggestion>> {
  const query = selectSuggestionQueue(database, queue, now)
    .innerJoin('users', 'users.id', 'entries.userId')
    .select([
      'users.displayName as authorName',
      'users.email as authorEmail',
      buildAuthorOutcomeCount('accepted').as('authorAcceptedCount'),
      buildAuthorOutcomeCount('rejected').as('authorRejectedCount'),
    ]);
  const page = await fetchNewestFirstPage(query, 'entries', pageQuery);
  const listedNames = await findListedNames(database, page.data);

  return mapPage(page, row => ({
    ...row,
    ...toSuggestion(row),
    isAwaitingOwner: queue === 'owner',
    listedStoreName: listedNames.get(row.id) ?? null,
  }));
}

export function decideAsAdministrator(
  context: MemberContext,
  suggestionId: string,
  outcome: SuggestionOutcome,
): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const isNewDecision = await decideSuggestion(transaction, context, suggestionId, outcome);
    if (isNewDecision) {
      const action = outcome === 'accepted' ? 'approve' : 'reject';
      await recordAction(transaction, context, { action, targetType: 'suggestion', targetId: suggestionId });
    }
  });
}
