import { type RawBuilder, sql } from 'kysely';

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
