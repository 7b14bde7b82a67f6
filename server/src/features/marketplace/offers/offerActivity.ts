import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

/** Holds for a row of `offers` that an administrator has hidden, or whose item they have hidden. */
export const IS_OFFER_HIDDEN = sql<boolean>`(
  offers.hidden_reason IS NOT NULL OR (offers.item_id IS NOT NULL AND EXISTS (
    SELECT FROM items WHERE items.id = offers.item_id AND items.hidden_reason IS NOT NULL
  ))
)`;

function buildRunningCondition(now: Date): Expression<SqlBool> {
  return sql<SqlBool>`(
    offers.starts_at <= ${now} AND ${now} < offers.ends_at
    AND (offers.max_claims IS NULL OR offers.claim_count < offers.max_claims)
  )`;
}

/** The condition under which a row of `offers` can be claimed at `now`. */
export function buildActiveOfferCondition(now: Date): Expression<SqlBool> {
  return sql<SqlBool>`(${buildRunningCondition(now)} AND NOT ${IS_OFFER_HIDDEN})`;
}

/** The condition under which a row of `stores` has an active offer at `now`. */
export function buildHasOfferCondition(now: Date): Expression<boolean> {
  return sql<boolean>`EXISTS (SELECT FROM offers WHERE offers.store_id = stores.id AND ${buildActiveOfferCondition(now)})`;
}

/** The state of a row of `offers` at `now`. */
export function buildOfferState(now: Date): RawBuilder<'scheduled' | 'active' | 'ended'> {
  return sql`CASE
    WHEN ${buildRunningCondition(now)} THEN 'active' WHEN ${now} < offers.starts_at THEN 'scheduled' ELSE 'ended'
  END`;
}
