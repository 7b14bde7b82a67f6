import type { DatabaseTransaction } from '../../../database/connection.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { assertCallerIsBuyer } from './buyers.ts';
import { COIN_PACKS } from './coinPacks.ts';
import { creditOrder } from './crediting.ts';
import { getOwnTransaction } from './history.ts';
import { failOrderOfPayment, failOwnOrder } from './orders.ts';
import { enqueuePaymentRecheck } from './pendingPayments.ts';
import { getVerifier } from './platforms.ts';
import { lockPayment } from './refunds.ts';
import type { CoinTransaction, PurchaseInput } from './schemas.ts';

/** The columns of an order that its verified receipt decides. */
interface PaymentColumns {
  userId: string;
  packId: string;
  coins: number;
  paymentRef: string;
  isUnpaid: boolean;
}

async function verifyPurchase(
  context: MemberContext,
  { platform, receipt }: PurchaseInput,
): Promise<PaymentColumns & { isPending: boolean; isSandbox: boolean }> {
  const { database, receiptVerifiers, user } = context;
  const payment = await getVerifier(receiptVerifiers, platform).verifyReceipt(receipt);
  const { paymentRef, state, productId, quantity, isUnpaid, isSandbox } = payment;
  const pack = Object.values(COIN_PACKS).find(({ id }) => id === productId);

  if (!pack) {
    throw new ApiError('receipt_invalid', `productId ${productId} is not a coin pack`);
  }
  if (state === 'revoked') {
    await failOrderOfPayment(database, paymentRef);
    throw new ApiError('receipt_invalid', 'The store has cancelled or refunded the payment');
  }
  await assertCallerIsBuyer(context, payment);

  const coins = pack.coins * quantity;
  return { userId: user.id, packId: pack.id, coins, paymentRef, isUnpaid, isSandbox, isPending: state === 'pending' };
}

/** Locks the order that `orderId` names. Without one, the app has lost it, and the newest pending order is taken. */
function findUnassignedOrder(
  transaction: DatabaseTransaction,
  { userId, packId }: PaymentColumns,
  orderId: string | undefined,
): Promise<{ id: string } | undefined> {
  return transaction
    .selectFrom('coinTransactions')
    .select('id')
    .where(eb => eb.and({ userId, packId, type: 'purchase' }))
    .where('paymentRef', 'is', null)
    .where('status', '!=', 'completed')
    .where(eb => (orderId ? eb('id', '=', orderId) : eb('status', '=', 'pending')))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .forUpdate()
    .executeTakeFirst();
}

/** Returns the id of the one transaction that holds the payment, and creates it if no order matches. */
async function assignPayment(
  transaction: DatabaseTransaction,
  payment: PaymentColumns,
  orderId: string | undefined,
  now: Date,
): Promise<string> {
  const assignedOrder = await transaction
    .selectFrom('coinTransactions')
    .select('id')
    .where('paymentRef', '=', payment.paymentRef)
    .executeTakeFirst();
  if (assignedOrder) {
    return assignedOrder.id;
  }

  const order = await findUnassignedOrder(transaction, payment, orderId);
  if (order) {
    await transaction.updateTable('coinTransactions').set(payment).where('id', '=', order.id).execute();
    return order.id;
  }

  const { id } = await transaction
    .insertInto('coinTransactions')
    .values({ ...payment, type: 'purchase', status: 'pending', createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function submitReceipt(context: MemberContext, input: PurchaseInput): Promise<CoinTransaction> {
  const { isPending, isSandbox, ...payment } = await verifyPurchase(context, input).catch(async (error: unknown) => {
    if (input.orderId && error instanceof ApiError && error.code === 'receipt_invalid') {
      await failOwnOrder(context, input.orderId, 'rejected');
    }
    throw error;
  });

  const { userId, paymentRef } = payment;
  const transactionId = await context.database.transaction().execute(async transaction => {
    await lockPayment(transaction, paymentRef);
    const orderId = await assignPayment(transaction, payment, input.orderId, context.now);
    if (!isPending) {
      await creditOrder(transaction, { ...input, orderId, userId, paymentRef, isSandbox }, context.now);
    } else if (input.platform === 'android') {
      await enqueuePaymentRecheck(transaction, { userId, paymentRef, receipt: input.receipt }, context.now);
    }
    return orderId;
  });
  return getOwnTransaction(context, transactionId);
}
