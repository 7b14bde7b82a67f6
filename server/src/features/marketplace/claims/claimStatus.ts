import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { ClaimStatus, OpenClaimFilters } from './schemas.ts';

/** The status at `now` of a row of `claims` that is joined with `offers`. */
export function buildClaimStatus(now: Date): RawBuilder<ClaimStatus> {
  return sql`CASE
    WHEN claims.redeemed_at IS NOT NULL THEN 'redeemed' WHEN ${now} < offers.ends_at THEN 'active' ELSE 'expired'
  END`;
}

/** Counts the claims that can still be redeemed. */
export async function countOpenClaims(
  database: Database,
  { storeId, ...filters }: OpenClaimFilters & { storeId: string },
  now: Date,
): Promise<number> {
  const { claimCount } = await database
    .selectFrom('offers')
    .innerJoin('claims', 'claims.offerId', 'offers.id')
    .select(eb => eb.fn.countAll<number>().as('claimCount'))
    .where(eb => eb.and({ 'offers.storeId': storeId, ...filters }))
    .where(buildClaimStatus(now), '=', 'active')
    .executeTakeFirstOrThrow();
  return claimCount;
}
