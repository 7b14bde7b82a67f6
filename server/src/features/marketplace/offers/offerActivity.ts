import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

/** The condition under which a row of `offers` can be claimed at `now`. */
export function buildActiveOfferCondition(now: Date): Expression<SqlBool> {
  return sql<SqlBool>`(
    offers.starts_at <= ${now} AND ${now} < offers.ends_at
    AND (offers.max_claims IS NULL OR offers.claim_count < offers.max_claims)
  )`;
}

/** The condition under which a row of `stores` has an active offer at `now`. */
export function buildHasOfferCondition(now: Date): Expression<boolean> {
  return sql<boolean>`EXISTS (SELECT FROM offers WHERE offers.store_id = stores.id AND ${buildActiveOfferCondition(now)})`;
}

/** The state of a row of `offers` at `now`. */
export function buildOfferState(now: Date): RawBuilder<'scheduled' | 'active' | 'ended'> {
  return sql`CASE
    WHEN ${buildActiveOfferCondition(now)} THEN 'active' WHEN ${now} < offers.starts_at THEN 'scheduled' ELSE 'ended'
  END`;
}
