import type { Nullable, SelectQueryBuilder } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { DB } from '../../../database/tables.js';
import { createNotFoundError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, type Page } from '../../../http/pagination.ts';
import type { CoinTransaction, HistoryQuery } from './schemas.ts';

type TransactionRow = CoinTransaction & { isUnpaid: boolean };

type TransactionQuery = SelectQueryBuilder<
  Omit<DB, 'promotions'> & { promotions: Nullable<DB['promotions']> },
  'coinTransactions' | 'promotions',
  TransactionRow
>;

const TYPES_BY_FILTER: Record<HistoryQuery['filter'], CoinTransaction['type'][]> = {
  all: ['purchase', 'refund', 'spend', 'promotion_refund', 'adjustment'],
  purchases: ['purchase', 'refund'],
  promotions: ['spend', 'promotion_refund'],
};

function selectTransactions(database: Database, userId: string): TransactionQuery {
  return database
    .selectFrom('coinTransactions')
    .leftJoin('promotions', join =>
      join.on(eb =>
        eb('coinTransactions.id', 'in', [eb.ref('promotions.transactionId'), eb.ref('promotions.refundTransactionId')]),
      ),
    )
    .selectAll('coinTransactions')
    .select(['promotions.plan as promotionPlan', 'promotions.targetName as promotionTargetName'])
    .where('coinTransactions.userId', '=', userId);
}

export function getTransaction(database: Database, userId: string, transactionId: string): Promise<CoinTransaction> {
  return selectTransactions(database, userId)
    .where('coinTransactions.id', '=', transactionId)
    .executeTakeFirstOrThrow(() => createNotFoundError('CoinTransaction', transactionId));
}

export function getOwnTransaction({ database, user }: MemberContext, transactionId: string): Promise<CoinTransaction> {
  return getTransaction(database, user.id, transactionId);
}

export function listTransactions(
  database: Database,
  userId: string,
  { filter, ...pageQuery }: HistoryQuery,
): Promise<Page<TransactionRow>> {
  const query = selectTransactions(database, userId).where('coinTransactions.type', 'in', TYPES_BY_FILTER[filter]);
  return fetchNewestFirstPage(query, 'coinTransactions', pageQuery);
}
