import { z } from 'zod';

import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import type { Payment } from '../../../integrations/receipts/receiptVerifiers.ts';
import { ORDER_LIFETIME_MS } from './orders.ts';

/** Between this server's clock and the store's. */
const MAX_CLOCK_SKEW_MS = 60_000;

type Buyer = 'caller' | 'otherUser' | 'deletedUser';

/** Google accepts any text as a buyer id, and one that is not a UUID was never a user's. */
async function isDeletedUser(database: Database, userId: string): Promise<boolean> {
  if (!z.guid().safeParse(userId).success) {
    return false;
  }
  return !(await database.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst());
}

async function classifyBuyerId({ database, user }: MemberContext, buyerId: string): Promise<Buyer> {
  if (buyerId === user.id) {
    return 'caller';
  }
  return (await isDeletedUser(database, buyerId)) ? 'deletedUser' : 'otherUser';
}

/** A failed order counts, because StoreKit can report a payment as cancelled and complete it afterwards. */
async function hasOrderBefore({ database, user }: MemberContext, packId: string, purchasedAt: Date): Promise<boolean> {
  const order = await database
    .selectFrom('coinTransactions')
    .select('id')
    .where(eb => eb.and({ userId: user.id, packId, type: 'purchase' }))
    .where('paymentRef', 'is', null)
    .where('status', '!=', 'completed')
    .where('createdAt', '>=', new Date(purchasedAt.getTime() - ORDER_LIFETIME_MS))
    .where('createdAt', '<=', new Date(purchasedAt.getTime() + MAX_CLOCK_SKEW_MS))
    .executeTakeFirst();
  return order !== undefined;
}

/** For a payment without `buyerId`: the user whom it has credited, or else a caller who ordered its pack before it. */
async function inferBuyer(context: MemberContext, { paymentRef, productId, purchasedAt }: Payment): Promise<Buyer> {
  if (!purchasedAt) {
    throw new ApiError('receipt_invalid', 'The receipt names no buyer');
  }
  // In this order, an order that a concurrent request credits is seen either as open or as credited.
  const hasOrder = await hasOrderBefore(context, productId, purchasedAt);
  const creditedOrder = await context.database
    .selectFrom('coinTransactions')
    .select('userId')
    .where('paymentRef', '=', paymentRef)
    .executeTakeFirst();
  if (creditedOrder) {
    return creditedOrder.userId === null ? 'deletedUser' : classifyBuyerId(context, creditedOrder.userId);
  }
  return hasOrder ? 'caller' : 'otherUser';
}

export async function assertCallerIsBuyer(context: MemberContext, payment: Payment): Promise<void> {
  const { buyerId } = payment;
  const buyer = buyerId === null ? await inferBuyer(context, payment) : await classifyBuyerId(context, buyerId);
  if (buyer === 'deletedUser') {
    throw new ApiError('receipt_buyer_deleted', "The receipt's buyer has no account");
  }
  if (buyer === 'otherUser') {
    throw new ApiError('receipt_buyer_mismatch', "The receipt's buyer is not the caller");
  }
}
