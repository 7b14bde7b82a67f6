import { type RawBuilder, sql, type SqlBool } from 'kysely';

export const CLAIM_STATUSES = ['active', 'redeemed', 'expired', 'cancelled'] as const;

export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

/** The status of a row of `claims` at `now`. */
export function buildClaimStatus(now: Date): RawBuilder<ClaimStatus> {
  return sql`CASE
    WHEN claims.redeemed_at IS NOT NULL THEN 'redeemed'
    WHEN claims.cancelled_at IS NOT NULL THEN 'cancelled'
    WHEN ${now} < claims.ends_at THEN 'active'
    ELSE 'expired'
  END`;
}

/** Holds for the rows of `claims` whose status is active, written as claims_open_index needs it. */
export function buildActiveClaimCondition(now: Date): RawBuilder<SqlBool> {
  return sql`(claims.redeemed_at IS NULL AND claims.cancelled_at IS NULL AND claims.ends_at > ${now})`;
}
