import type { DatabaseTransaction } from '../../../database/connection.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { enqueueNotification } from '../../../jobs/notificationEvents.ts';
import { debitCoins } from '../wallet/ledger.ts';
import { computePeriod, PLANS } from './plans.ts';
import { lockPromotableListing } from './promotableListings.ts';
import type { Promotion, PromotionInput } from './schemas.ts';

interface PromotionRequest extends PromotionInput {
  userId: string;
  now: Date;
  idempotencyKey?: string;
}

/** Debits the plan's price, extends the listing's `promotedUntil` and records the promotion. */
export async function buyPromotion(transaction: DatabaseTransaction, request: PromotionRequest): Promise<Promotion> {
  const { now, ...requestColumns } = request;
  const { userId, targetType, targetId, plan } = request;
  const { coins } = PLANS[plan];
  const { store, item } = await lockPromotableListing(transaction, request, { kind: 'member', userId });
  const { startsAt, endsAt } = computePeriod(plan, (item ?? store).promotedUntil, now);

  const transactionId = await debitCoins(transaction, { userId, coins, now });
  await transaction
    .updateTable(targetType === 'store' ? 'stores' : 'items')
    .set({ promotedUntil: endsAt })
    .where('id', '=', targetId)
    .execute();
  const promotion = await transaction
    .insertInto('promotions')
    .values({
      ...requestColumns,
      transactionId,
      storeId: store.id,
      targetName: item?.title ?? store.name,
      coinsSpent: coins,
      startsAt,
      endsAt,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  await enqueueNotification(transaction, { type: 'promotionBought', promotionId: promotion.id, endsAt });
  return promotion;
}

async function findRepeatedPromotion(
  transaction: DatabaseTransaction,
  { userId, idempotencyKey, targetType, targetId, plan }: PromotionRequest,
): Promise<Promotion | undefined> {
  if (idempotencyKey === undefined) {
    return undefined;
  }

  const promotion = await transaction
    .selectFrom('promotions')
    .selectAll()
    .select(eb => eb.and({ targetType, targetId, plan }).as('hasSameInput'))
    .where(eb => eb.and({ userId, idempotencyKey }))
    .executeTakeFirst();
  if (promotion && !promotion.hasSameInput) {
    throw new ApiError('idempotency_key_reused', 'The Idempotency-Key was used with another targetId or plan');
  }
  return promotion;
}

export function createPromotion(
  { database, user, now }: MemberContext,
  input: PromotionInput,
  idempotencyKey: string | undefined,
): Promise<Promotion> {
  const request = { ...input, userId: user.id, now, idempotencyKey };

  return database.transaction().execute(async transaction => {
    // The lock makes a concurrent request with the same idempotencyKey wait, and then find this promotion.
    await transaction.selectFrom('users').select('id').where('id', '=', user.id).forNoKeyUpdate().execute();
    return (await findRepeatedPromotion(transaction, request)) ?? buyPromotion(transaction, request);
  });
}

export function findPromotionByKey(
  { database, user }: MemberContext,
  idempotencyKey: string,
): Promise<Promotion | undefined> {
  return database
    .selectFrom('promotions')
    .selectAll()
    .where(eb => eb.and({ userId: user.id, idempotencyKey }))
    .executeTakeFirst();
}
