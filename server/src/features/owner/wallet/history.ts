import type { Nullable, SelectQueryBuilder } from 'kysely';

import type { DB } from '../../../database/tables.js';
import { createNotFoundError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, type Page } from '../../../http/pagination.ts';
import type { CoinTransaction, HistoryQuery } from './schemas.ts';

type TransactionQuery = SelectQueryBuilder<
  Omit<DB, 'promotions'> & { promotions: Nullable<DB['promotions']> },
  'coinTransactions' | 'promotions',
  CoinTransaction
>;

const TYPES_BY_FILTER: Record<HistoryQuery['filter'], CoinTransaction['type'][]> = {
  all: ['purchase', 'refund', 'spend', 'promotion_refund'],
  purchases: ['purchase', 'refund'],
  promotions: ['spend', 'promotion_refund'],
};

function selectOwnTransactions({ database, user }: MemberContext): TransactionQuery {
  return database
    .selectFrom('coinTransactions')
    .leftJoin('promotions', join =>
      join.on(eb =>
        eb('coinTransactions.id', 'in', [eb.ref('promotions.transactionId'), eb.ref('promotions.refundTransactionId')]),
      ),
    )
    .selectAll('coinTransactions')
    .select(['promotions.plan as promotionPlan', 'promotions.targetName as promotionTargetName'])
    .where('coinTransactions.userId', '=', user.id);
}

export function getOwnTransaction(context: MemberContext, transactionId: string): Promise<CoinTransaction> {
  return selectOwnTransactions(context)
    .where('coinTransactions.id', '=', transactionId)
    .executeTakeFirstOrThrow(() => createNotFoundError('CoinTransaction', transactionId));
}

export function listOwnTransactions(
  context: MemberContext,
  { filter, ...pageQuery }: HistoryQuery,
): Promise<Page<CoinTransaction>> {
  const query = selectOwnTransactions(context).where('coinTransactions.type', 'in', TYPES_BY_FILTER[filter]);
  return fetchNewestFirstPage(query, 'coinTransactions', pageQuery);
}
