// An order is a purchase transaction that has not been credited.
import type { UpdateQueryBuilder, UpdateResult } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { DB, PurchaseFailureReason } from '../../../database/tables.js';
import type { MemberContext } from '../../../http/context.ts';
import { MS_PER_DAY } from '../../../localTime.ts';
import { COIN_PACKS } from './coinPacks.ts';
import { getOwnTransaction } from './history.ts';
import { assertPurchasesAvailable } from './platforms.ts';
import type { CoinTransaction, OrderInput } from './schemas.ts';

export const ORDER_LIFETIME_MS = MS_PER_DAY;

/** For an order whose payment the store reports as pending, such as cash that is paid at a shop days later. */
export const PENDING_PAYMENT_LIFETIME_MS = 30 * ORDER_LIFETIME_MS;

export async function createOrder(
  context: MemberContext,
  { packId, platform, price }: OrderInput,
): Promise<CoinTransaction> {
  assertPurchasesAvailable(context.receiptVerifiers, platform);

  const { id } = await context.database
    .insertInto('coinTransactions')
    .values({
      userId: context.user.id,
      type: 'purchase',
      status: 'pending',
      coins: COIN_PACKS[packId].coins,
      packId,
      priceAmount: price?.amount,
      currency: price?.currency,
      createdAt: context.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getOwnTransaction(context, id);
}

function buildFailureUpdate(
  database: Database,
  failureReason: PurchaseFailureReason,
): UpdateQueryBuilder<DB, 'coinTransactions', 'coinTransactions', UpdateResult> {
  return database
    .updateTable('coinTransactions')
    .set({ status: 'failed', failureReason })
    .where('status', '=', 'pending');
}

/** Changes nothing unless `orderId` is a pending order of the caller's. */
export async function failOwnOrder(
  { database, user }: MemberContext,
  orderId: string,
  failureReason: PurchaseFailureReason,
): Promise<void> {
  await buildFailureUpdate(database, failureReason).where('id', '=', orderId).where('userId', '=', user.id).execute();
}

export async function failOrderOfPayment(database: Database, paymentRef: string): Promise<void> {
  await buildFailureUpdate(database, 'rejected').where('paymentRef', '=', paymentRef).execute();
}

export async function expireOrders(database: Database, now: Date): Promise<void> {
  await buildFailureUpdate(database, 'expired')
    .where('createdAt', '<=', new Date(now.getTime() - ORDER_LIFETIME_MS))
    .where(eb =>
      eb('paymentRef', 'is', null).or('createdAt', '<=', new Date(now.getTime() - PENDING_PAYMENT_LIFETIME_MS)),
    )
    .execute();
}
